import { meanBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { getAssessment, listWeakPhonemes, loadTake, scorer, THINK_TEXT } from './takes';

const HARBOUR_TEXT = 'The car is near the harbour.';
const JAPANESE_TEXT = 'おばさんは今日も元気です。';
const MANDARIN_TEXT = '我想买书，他想喝茶。';

describe.each([
  ['en-US', 'think-other-voice', THINK_TEXT, 'Could you pass me a glass of water?'],
  ['en-GB', 'harbour', HARBOUR_TEXT, 'Please bring some milk with you.'],
  ['ja', 'obasan', JAPANESE_TEXT, '駅まで歩いて五分かかります。'],
  ['zh', 'mai-shu', MANDARIN_TEXT, '今天的天气非常冷。'],
] as const)('a line in %s', (lang, audioName, text, otherText) => {
  it('scores 80 or more against its own text', async () => {
    const { score, overall } = await getAssessment(await loadTake(audioName, text, lang));

    expect(Math.min(score, overall)).toBeGreaterThanOrEqual(80);
  });

  it('scores 30 or less against a different sentence', async () => {
    const { score, overall } = await getAssessment(await loadTake(audioName, otherText, lang));

    expect(Math.max(score, overall)).toBeLessThanOrEqual(30);
  });
});

describe('a wrong sound', () => {
  it('marks only the letters "th" when "sink" is said for "think", and names the S', async () => {
    const assessment = await getAssessment(await loadTake('sink'));

    expect(listWeakPhonemes(assessment)).toMatchObject([
      { word: 'think', phoneme: 'TH', startOffset: 0, endOffset: 2, heardAs: 'S' },
    ]);
  });

  it('marks nothing when the same voice says the line correctly', async () => {
    expect(listWeakPhonemes(await getAssessment(await loadTake('think-other-voice')))).toEqual([]);
  });

  it('marks the vowel when "ship" is said for "sheep"', async () => {
    const take = await loadTake('think-original', THINK_TEXT.replace('ship', 'sheep'));

    expect(listWeakPhonemes(await getAssessment(take))).toMatchObject([{ phoneme: 'IY' }]);
  });

  it('takes nothing from a British "harbour" for its missing r', async () => {
    const take = await loadTake('harbour', HARBOUR_TEXT, 'en-GB');

    expect(listWeakPhonemes(await getAssessment(take))).toEqual([]);
  });

  it('marks a short Japanese vowel where the text has a long one', async () => {
    const take = await loadTake('obasan', JAPANESE_TEXT.replace('おばさん', 'おばあさん'), 'ja');

    const weakPhonemes = listWeakPhonemes(await getAssessment(take));

    expect(weakPhonemes.filter(({ word }) => word === 'おばあさん')).toMatchObject([
      { phoneme: 'a:', heardAs: 'a' },
    ]);
  });

  it('lowers the final of a Mandarin syllable that has the wrong tone', async () => {
    const take = await loadTake('mai-shu', MANDARIN_TEXT.replace('买', '卖'), 'zh');

    // 想 is wrong too: it has the second tone that only a following third tone causes.
    expect(listWeakPhonemes(await getAssessment(take))).toMatchObject([
      { phoneme: 'iang', tone: { expected: 3 } },
      { phoneme: 'ai', tone: { expected: 4 } },
    ]);
  });
});

describe('a single word', () => {
  it.each([
    ['light', 'light', 'en-US'],
    ['ma1', '妈', 'zh'],
  ] as const)('scores 80 or more when %s is said correctly', async (audioName, text, lang) => {
    const { score, overall } = await getAssessment(await loadTake(audioName, text, lang));

    expect(Math.min(score, overall)).toBeGreaterThanOrEqual(80);
  });

  it('marks the vowel when "light" is said for "late"', async () => {
    const assessment = await getAssessment(await loadTake('light', 'late'));

    expect(listWeakPhonemes(assessment)).toMatchObject([{ phoneme: 'EY' }]);
  });

  it('marks the R when "light" is said for "right"', async () => {
    const assessment = await getAssessment(await loadTake('light', 'right'));

    expect(listWeakPhonemes(assessment)).toMatchObject([{ phoneme: 'R' }]);
  });

  it('names the first tone when mā is said for mǎ', async () => {
    const assessment = await getAssessment(await loadTake('ma1', '马', 'zh'));

    expect(listWeakPhonemes(assessment)).toMatchObject([{ tone: { expected: 3, heardAs: 1 } }]);
  });
});

it('scores a line as the mean of its phoneme scores', async () => {
  const { score, wordScores } = await getAssessment(
    await loadTake('sink', `${THINK_TEXT} Goodbye!`),
  );

  const phonemeScores = wordScores.flatMap((word) => word.phonemeScores);
  expect(score).toBe(Math.round(meanBy(phonemeScores, (phoneme) => phoneme.score)));
});

it('refuses a text with nothing to pronounce', async () => {
  await expect(scorer.scoreTake(await loadTake('light', '…'))).rejects.toThrow(RangeError);
});
