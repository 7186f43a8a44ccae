import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { previewSubtitles } from '../previewSubtitles';
import { createAss, createSrt, previewText } from './subtitleFiles';

const CLEAN_SRT = createSrt('Is the ferry late?', 'It left at noon.');
const EXPECTED_CUES = [
  { startMs: 1000, endMs: 3000, text: 'Is the ferry late?', speaker: '' },
  { startMs: 4000, endMs: 6000, text: 'It left at noon.', speaker: '' },
];

async function readCueTexts(fileText) {
  return (await previewText(fileText)).cues.map((cue) => cue.text);
}

describe('encodings', () => {
  it.each([
    ['utf8', 'The train to the station and the café in the morning.'],
    ['utf16le', 'Café “Noël” is open.'],
    ['utf16be', 'Café “Noël” is open.'],
    ['windows-1252', 'Le café “Noël” est fermé à midi.'],
    ['gbk', '这班公共汽车去机场吗？我们是不是来得太晚了？'],
    ['big5', '這班公共汽車去機場嗎？我們是不是來得太晚了？'],
    ['shift_jis', 'ソフトを表示します。予定は十時です。'],
  ])('decodes %s', async (encoding, text) => {
    const { cues } = await previewSubtitles(iconv.encode(createSrt(text), encoding), 'en-US');

    expect(cues[0].text).toBe(text);
  });
});

describe('SRT', () => {
  it.each([
    ['a byte order mark', `\ufeff${CLEAN_SRT}`],
    ['CRLF line endings', CLEAN_SRT.replaceAll('\n', '\r\n')],
    ['CR line endings', CLEAN_SRT.replaceAll('\n', '\r')],
    ['a blank row after every row', CLEAN_SRT.replaceAll('\n', '\n\n')],
    ['no blank row between cues', CLEAN_SRT.replaceAll('\n\n', '\n')],
    ['no cue numbers', CLEAN_SRT.replace(/^\d\n/gm, '')],
    ['trailing spaces', CLEAN_SRT.replaceAll('\n', ' \t\n')],
    ['a title above the first cue', `Harbour, episode 1\n\n${CLEAN_SRT}`],
    ['full stops in timestamps', CLEAN_SRT.replaceAll(',000', '.000')],
    ['no milliseconds', CLEAN_SRT.replaceAll(',000', '')],
    ['one-digit fields', CLEAN_SRT.replaceAll('00:00:0', '0:0:')],
    ['full-width delimiters', CLEAN_SRT.replaceAll(':', '：').replaceAll(',', '，')],
    ['no spaces around the arrow', CLEAN_SRT.replaceAll(' --> ', '-->')],
    ['an autocorrected arrow', CLEAN_SRT.replaceAll('-->', '—>')],
    ['coordinates after the times', CLEAN_SRT.replace(/(--> .*)/g, '$1 X1:40 X2:600')],
  ])('reads a file with %s like a clean one', async (_description, fileText) => {
    expect((await previewText(fileText)).cues).toEqual(EXPECTED_CUES);
  });

  it('keeps the text after a blank row inside a cue', async () => {
    expect(await readCueTexts(createSrt('Wait.\n\nCome back.', 'No.'))).toEqual([
      'Wait.\nCome back.',
      'No.',
    ]);
  });

  it('keeps a cue whose text is a number', async () => {
    expect(await readCueTexts(createSrt('42', '7'))).toEqual(['42', '7']);
  });

  it('strips known tags and keeps other angle brackets', async () => {
    const fileText = createSrt('{\\an8}<i>Mind</i> the <font color="red">gap</font> <to the left>');

    expect(await readCueTexts(fileText)).toEqual(['Mind the gap <to the left>']);
  });

  it('sorts cues by time', async () => {
    const reversedText = CLEAN_SRT.split('\n\n').reverse().join('\n\n');

    expect((await previewText(reversedText)).cues).toEqual(EXPECTED_CUES);
  });

  it.each(['00:00:0l,000', '00:00:09,000'])('lists a cue that starts at %s', async (timestamp) => {
    const { droppedCues } = await previewText(CLEAN_SRT.replace('00:00:01,000', timestamp));

    expect(droppedCues).toEqual([
      {
        startMs: null,
        text: `${timestamp} --> 00:00:03,000\nIs the ferry late?`,
        reason: 'invalidTime',
      },
    ]);
  });
});

describe('WebVTT', () => {
  it('ignores the header, notes, styles, cue identifiers and settings', async () => {
    const fileText = [
      'WEBVTT - Harbour\nKind: captions',
      'STYLE\n::cue { color: red }',
      'opening\n00:01.000 --> 00:03.000 align:start\nIs the ferry late?',
      'NOTE check this\nwith the timetable',
      'reply\n00:04.000 --> 00:06.000\nIt left at noon.',
    ].join('\n\n');

    expect((await previewText(fileText)).cues).toEqual(EXPECTED_CUES);
  });

  it('reads the speaker from a voice tag', async () => {
    const { cues } = await previewText('WEBVTT\n\n00:01.000 --> 00:03.000\n<v.loud Mia>Hello.</v>');

    expect(cues[0]).toMatchObject({ speaker: 'Mia', text: 'Hello.' });
  });

  it('leaves ruby annotations out of the text', async () => {
    expect(await readCueTexts(createSrt('<ruby>港<rt>みなと</rt></ruby>へ'))).toEqual(['港へ']);
  });

  it('decodes entities after it strips tags', async () => {
    expect(await readCueTexts(createSrt('Type &lt;i&gt; &amp; wait'))).toEqual(['Type <i> & wait']);
  });
});

describe('ASS', () => {
  it('reads times, names and text without override tags', async () => {
    const { cues } = await previewText(
      createAss('Dialogue: 0,0:00:01.50,0:00:03.00,Default,Mia,0,0,0,,{\\i1}1,000{\\i0}\\Nboats'),
    );

    expect(cues).toEqual([{ startMs: 1500, endMs: 3000, text: '1,000\nboats', speaker: 'Mia' }]);
  });

  it('ignores comments and drawings', async () => {
    const fileText = createAss(
      'Dialogue: 0,0:00:01.00,0:00:03.00,Default,,0,0,0,,Hello.',
      'Comment: 0,0:00:01.00,0:00:03.00,Default,,0,0,0,,Check this',
      'Dialogue: 0,0:00:01.00,0:00:03.00,Default,,0,0,0,,{\\p1}m 0 0 l 9 9{\\p0}',
    );

    expect(await readCueTexts(fileText)).toEqual(['Hello.']);
  });

  it('lists a truncated last event', async () => {
    const { droppedCues } = await previewText(createAss('Dialogue: 0,0:00:01.00'));

    expect(droppedCues).toMatchObject([{ reason: 'invalidTime' }]);
  });
});

describe('LRC', () => {
  it('repeats a lyric at each of its timestamps', async () => {
    const { cues } = await previewText('[00:01.00][00:09.00]Row on\n[00:04.50]Home\n[00:07]');

    expect(cues).toMatchObject([
      { startMs: 1000, endMs: 4500, text: 'Row on' },
      { startMs: 4500, endMs: 7000, text: 'Home' },
      { startMs: 9000, text: 'Row on' },
    ]);
  });

  it('applies the offset tag', async () => {
    const { cues } = await previewText('[offset:+200]\n[00:03.20]Row on');

    expect(cues[0].startMs).toBe(3000);
  });

  it('removes word timestamps', async () => {
    expect(await readCueTexts('[00:00.00]<00:00.00> Row <00:00.60> on')).toEqual(['Row on']);
  });
});

it('finds no cue in text without times', async () => {
  expect(await readCueTexts('Is the ferry late?\nIt left at noon.')).toEqual([]);
});
