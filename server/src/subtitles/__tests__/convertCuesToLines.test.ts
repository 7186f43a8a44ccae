import { validLineSchema } from '@cuebird/domain/subtitles/subtitleLine';
import { describe, expect, it } from 'vitest';

import { createAss, createSrt, previewText } from './subtitleFiles';

async function readLines(fileText, lang) {
  return (await previewText(fileText, lang)).lines;
}

describe('sound descriptions', () => {
  it.each([
    '(sighs) The ferry is late.',
    'The ferry [horn blows] is late.',
    '[gulls crying\nin the distance] The ferry is late.',
    '♪ The ferry is late. ♪',
  ])('are removed from %j', async (text) => {
    expect(await readLines(createSrt(text))).toMatchObject([{ text: 'The ferry is late.' }]);
  });

  it('are listed when a cue holds nothing else', async () => {
    const { lines, droppedCues } = await previewText(createSrt('[HORN BLOWS]'));

    expect(lines).toEqual([]);
    expect(droppedCues).toEqual([{ startMs: 1000, text: '[HORN BLOWS]', reason: 'noSpeech' }]);
  });
});

describe('speakers', () => {
  it.each([
    ["DR. O'NEIL: Sit down.", "Dr. O'Neil"],
    ['Mia: Sit down.', 'Mia'],
    ['MAN 2 (V.O.):\nSit down.', 'Man 2'],
    ['>> Speaker 1: Sit down.', 'Speaker 1'],
  ])('reads the label in %j', async (text, speaker) => {
    expect(await readLines(createSrt(text))).toMatchObject([{ speaker, text: 'Sit down.' }]);
  });

  it.each(['Remember: Boats leave early.', 'Tomorrow: dry and windy', 'AT 11:40 WE LEAVE'])(
    'reads no label in %j',
    async (text) => {
      expect(await readLines(createSrt(text))).toMatchObject([{ speaker: '', text }]);
    },
  );

  it('reads Chinese labels', async () => {
    const lines = await readLines(createSrt('小明：你好！', '老师：请坐。'), 'zh');

    expect(lines.map((line) => line.speaker)).toEqual(['小明', '老师']);
  });

  it('tells a Japanese name in parentheses from a sound', async () => {
    const lines = await readLines(createSrt('（田中）おはよう。', '（ため息）もう朝か。'), 'ja');

    expect(lines.map((line) => line.speaker)).toEqual(['田中', '']);
  });

  it('makes a line for each dash and divides the time between them', async () => {
    expect(await readLines(createSrt('- Tea?\n- Yes.'))).toMatchObject([
      { startMs: 1000, endMs: 2000, text: 'Tea?' },
      { startMs: 2000, endMs: 3000, text: 'Yes.' },
    ]);
  });
});

describe('bilingual cues', () => {
  it.each([
    ['en-US', 'Is Tom here?\nTom在吗？', 'Is Tom here?', 'Tom在吗？'],
    ['en-GB', '船晚点了。\nThe ferry\nis late.', 'The ferry is late.', '船晚点了。'],
    ['zh', '船晚点了。\nThe ferry is late.', '船晚点了。', 'The ferry is late.'],
    ['ja', '船が遅れています。\n船晚点了。', '船が遅れています。', '船晚点了。'],
    ['ja', '船晚点了。\n船が遅れています。', '船が遅れています。', '船晚点了。'],
    ['ja', 'おはよう。\nGood morning.', 'おはよう。', 'Good morning.'],
  ])('in %s, takes the other language of %j as the translation', async (lang, cue, text, other) => {
    expect(await readLines(createSrt(cue), lang)).toMatchObject([{ text, translation: other }]);
  });

  it('separates two languages that share the Latin script', async () => {
    const lines = await readLines(
      createSrt(
        'Where is the nearest train station?\n¿Dónde está la estación de tren más cercana?',
        'It is behind the old market.\nEstá detrás del mercado viejo.',
      ),
    );

    expect(lines[1]).toMatchObject({
      text: 'It is behind the old market.',
      translation: 'Está detrás del mercado viejo.',
    });
  });

  it('pairs two ASS events with the same times', async () => {
    const fileText = createAss(
      'Dialogue: 0,0:00:01.00,0:00:03.00,CN,,0,0,0,,早上好。',
      'Dialogue: 0,0:00:01.00,0:00:03.00,JP,,0,0,0,,おはよう。',
    );

    expect(await readLines(fileText, 'ja')).toMatchObject([
      { text: 'おはよう。', translation: '早上好。' },
    ]);
  });

  it('joins the rows of a monolingual cue', async () => {
    expect(await readLines(createSrt('Hello there,\nMaria Gonzalez.'))).toMatchObject([
      { text: 'Hello there, Maria Gonzalez.', translation: '' },
    ]);
  });

  it('lists the cues of a file in another language', async () => {
    const { droppedCues } = await previewText(createSrt('船晚点了。'), 'en-US');

    expect(droppedCues).toMatchObject([{ reason: 'otherLanguage' }]);
  });
});

describe('timing', () => {
  it('removes the repeated rows of rolling captions', async () => {
    const fileText = [
      'WEBVTT',
      '00:00.000 --> 00:02.000\n \nwelcome back',
      '00:02.000 --> 00:02.010\nwelcome back',
      '00:02.010 --> 00:04.000\nwelcome back\nto the harbour',
    ].join('\n\n');

    const lines = await readLines(fileText);

    expect(lines.map((line) => line.text)).toEqual(['welcome back', 'to the harbour']);
  });

  it('keeps a lyric that is sung twice in a row', async () => {
    expect(await readLines('[00:01]Row on\n[00:03]Row on')).toHaveLength(2);
  });

  it('ends a line where an overlapping one starts', async () => {
    const fileText = createSrt('Hello.', 'Hi.').replace('00:00:03,000', '00:00:04,500');

    expect((await readLines(fileText))[0].endMs).toBe(4000);
  });

  it('splits a long cue into valid lines and loses no word', async () => {
    const text = 'The ferry leaves the harbour at noon, and it never waits. '.repeat(12).trim();
    const lines = await readLines(`00:00:01,000 --> 00:00:50,000\n${text}`);

    expect(lines.map((line) => validLineSchema.parse(line).text).join(' ')).toBe(text);
  });

  it('shortens a lyric that is followed by a long instrumental', async () => {
    const lines = await readLines('[00:01]Row on\n[01:00]Home');

    expect(lines[0]).toMatchObject({ text: 'Row on', endMs: 16_000 });
  });
});

it('lists signs and song credits as on-screen text', async () => {
  const sign = await previewText(createAss('Dialogue: 0,0:00:01.00,0:00:03.00,Sign,,0,0,0,,EXIT'));
  const credit = await previewText('[00:00]作词：林海', 'zh');

  expect([...sign.droppedCues, ...credit.droppedCues]).toMatchObject([
    { text: 'EXIT', reason: 'onScreenText' },
    { text: '作词：林海', reason: 'onScreenText' },
  ]);
});
