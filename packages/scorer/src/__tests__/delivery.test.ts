import { describe, expect, it } from 'vitest';

import {
  createSilence,
  getAssessment,
  getWordRange,
  insertSilence,
  loadTake,
  replaceRange,
  SAMPLES_PER_MS,
  scorer,
  THINK_TEXT,
} from './takes';

const take = await loadTake('think-other-voice');
const fluent = await getAssessment(take);
const reference = await scorer.analyzeReference(await loadTake('think-original'));

function cutAfter(word: string) {
  return take.samples.slice(0, getWordRange(fluent, word).endMs * SAMPLES_PER_MS);
}

describe('completeness', () => {
  it('scores every phoneme of an omitted word 0', async () => {
    const samples = replaceRange(take.samples, getWordRange(fluent, 'before'), createSilence(30));

    const { wordScores } = await getAssessment(take, { samples });

    expect(wordScores.filter(({ timeRange }) => timeRange === null)).toMatchObject([
      { text: 'before', score: 0 },
    ]);
  });

  it('counts only the words that were said', async () => {
    const { completeness } = await getAssessment(take, { samples: cutAfter('leave') });

    expect(completeness).toBe(Math.round((100 * 6) / 9));
  });

  it('does not also lower accuracy for an unfinished line', async () => {
    const { accuracy } = await getAssessment(take, { samples: cutAfter('leave') });

    expect(accuracy).toBeGreaterThanOrEqual(80);
  });

  it('gives a failing overall score for two words of nine', async () => {
    const { overall } = await getAssessment(take, { samples: cutAfter('think') });

    expect(overall).toBeLessThan(60);
  });

  it("is 0 with less than 30% of the original's speech", async () => {
    const { completeness } = await getAssessment(take, { samples: cutAfter('think'), reference });

    expect(completeness).toBe(0);
  });
});

describe('fluency', () => {
  const samples = insertSilence(take.samples, getWordRange(fluent, 'leave').endMs, 800);

  it('lists a hesitation after the word that precedes it', async () => {
    const { pauses } = await getAssessment(take, { samples });

    expect(pauses).toEqual([{ afterWordIndex: 5, durationMs: expect.closeTo(800, -2.5) }]);
  });

  it('is lower with a hesitation', async () => {
    const { fluency } = await getAssessment(take, { samples });

    expect(fluency).toBeLessThanOrEqual(fluent.fluency - 8);
  });

  it('does not list a pause at punctuation', async () => {
    const punctuated = await loadTake('think-other-voice', THINK_TEXT.replace('leave', 'leave,'));

    expect((await getAssessment(punctuated, { samples })).pauses).toEqual([]);
  });

  it('does not list a pause that the original also makes', async () => {
    const pausedReference = await scorer.analyzeReference({ ...take, samples });

    expect((await getAssessment(take, { samples, reference: pausedReference })).pauses).toEqual([]);
  });
});

describe('intonation', () => {
  it("is high for the original's melody in a higher voice", async () => {
    const { intonation } = await getAssessment(await loadTake('think-higher-voice'), { reference });

    expect(intonation?.score).toBeGreaterThanOrEqual(90);
  });

  it('is low for a flat reading', async () => {
    const { intonation } = await getAssessment(await loadTake('think-flat'), { reference });

    expect(intonation?.score).toBeLessThan(60);
  });

  it('is null when fewer than half of the words were said', async () => {
    const samples = cutAfter('ship');

    expect((await getAssessment(take, { samples, reference })).intonation).toBeNull();
  });

  it('is null without an original', () => {
    expect(fluent.intonation).toBeNull();
  });
});

describe('a song', async () => {
  const lyrics = 'Jingle bells, jingle bells, jingle all the way!';
  const song = await loadTake('song', lyrics, 'en-US', 'song');
  song.reference = await scorer.analyzeReference(song);
  const onTime = await getAssessment(song);

  it('loses nothing for held notes', () => {
    expect(onTime.overall).toBeGreaterThanOrEqual(90);
  });

  it('has lower fluency when the singer falls behind the original', async () => {
    const samples = insertSilence(song.samples, getWordRange(onTime, 'bells').endMs, 1000);

    expect((await getAssessment(song, { samples })).fluency).toBeLessThan(80);
  });

  it('scores 30 or less against other lyrics', async () => {
    const otherSong = await loadTake(
      'song',
      'Mary had a little lamb, white as snow.',
      'en-US',
      'song',
    );

    expect((await getAssessment(otherSong)).overall).toBeLessThanOrEqual(30);
  });

  it('gives no credit for the backing track alone', async () => {
    const result = await scorer.scoreTake({
      ...song,
      samples: (await loadTake('backing')).samples,
    });

    expect(result).toEqual({ status: 'noSpeech' });
  });

  it('gives no verdict on Mandarin tones', async () => {
    const { wordScores } = await getAssessment(await loadTake('ma1', '马', 'zh', 'song'));

    expect(wordScores[0].phonemeScores.filter(({ tone }) => tone)).toEqual([]);
  });
});
