import { describe, expect, it } from 'vitest';

import { addNoise } from '../../training/degradations';
import { createRandom } from '../../training/random';
import { slicePadded } from '../features/frames';
import { lineReferenceSchema } from '../lineReference';
import {
  createSilence,
  getAssessment,
  insertSilence,
  loadTake,
  SAMPLES_PER_MS,
  scorer,
  THINK_TEXT,
} from './takes';

const ROOM_TONE_MS = 1000;

const take = await loadTake('think-original');
const clean = await getAssessment(take);
const reference = lineReferenceSchema.parse(await scorer.analyzeReference(take));

function createNoise(durationMs: number) {
  const random = createRandom('noise');
  return createSilence(durationMs).map(() => random.drawNumber(-0.3, 0.3));
}

/** Surrounds samples with room tone, and adds the click of a finger on the screen. */
function simulatePhoneTake(samples: Float32Array) {
  const margin = ROOM_TONE_MS * SAMPLES_PER_MS;
  const padded = slicePadded(samples, -margin, samples.length + margin);
  padded.set(createNoise(8), 100 * SAMPLES_PER_MS);
  return addNoise(padded, { snrDb: 25, smoothing: 0.8 }, createRandom('room'));
}

describe('a take without speech', () => {
  it.each([
    ['no samples', createSilence(0)],
    ['a few samples', createNoise(5)],
    ['digital silence', createSilence(3000)],
    ['white noise', createNoise(3000)],
    ['a burst of noise', simulatePhoneTake(createNoise(400))],
    ['a steady tone', createSilence(3000).map((_, index) => 0.3 * Math.sin(index / 8))],
    ['samples that are not numbers', createSilence(1000).fill(NaN)],
  ])('gets no score for %s', async (_, samples) => {
    expect(await scorer.scoreTake({ ...take, samples })).toEqual({ status: 'noSpeech' });
  });
});

describe('the scores', () => {
  it('are the same for the same audio', async () => {
    expect(await getAssessment(take)).toEqual(clean);
  });

  it('do not depend on loudness', async () => {
    const samples = take.samples.map((sample) => sample / 10);

    expect(await getAssessment(take, { samples })).toEqual(clean);
  });

  it('do not depend on a late start', async () => {
    const late = await getAssessment(take, { samples: insertSilence(take.samples, 0, 300) });

    expect([late.score, late.overall]).toEqual([clean.score, clean.overall]);
  });

  it('move by 5 or less with noise at 15 dB', async () => {
    const samples = addNoise(take.samples, { snrDb: 15, smoothing: 0 }, createRandom('white'));

    expect((await getAssessment(take, { samples })).score).toBeGreaterThanOrEqual(clean.score - 5);
  });

  it('move by 5 or less when backing music leaks in', async () => {
    const backing = (await loadTake('backing')).samples;
    const samples = take.samples.map((sample, index) => sample + backing[index] / 2);

    expect((await getAssessment(take, { samples })).score).toBeGreaterThanOrEqual(clean.score - 5);
  });
});

describe('the speech range', async () => {
  const { speechRange } = await getAssessment(take, { samples: simulatePhoneTake(take.samples) });

  it('starts within 20 ms of the onset, after room tone and a click', () => {
    const expectedMs = ROOM_TONE_MS + reference.speechRange.startMs;

    expect(Math.abs(speechRange.startMs - expectedMs)).toBeLessThanOrEqual(20);
  });

  it('ends within 100 ms of the end of speech', () => {
    const expectedMs = ROOM_TONE_MS + reference.speechRange.endMs;

    expect(Math.abs(speechRange.endMs - expectedMs)).toBeLessThanOrEqual(100);
  });
});

describe('copy detection', () => {
  it("recognises the original's own audio under ambience", async () => {
    const samples = simulatePhoneTake(take.samples).subarray(77);

    expect((await getAssessment(take, { samples, reference })).isCopyOfOriginal).toBe(true);
  });

  it.each(['think-faster', 'think-higher-voice', 'think-other-voice', 'think-flat'])(
    'accepts %s as an imitation',
    async (audioName) => {
      const imitation = await getAssessment(await loadTake(audioName), { reference });

      expect(imitation.isCopyOfOriginal).toBe(false);
    },
  );
});

describe('analyzeReference', () => {
  it('times every word of the line', () => {
    const words = reference.wordTimings.map(({ startOffset, endOffset }) =>
      THINK_TEXT.slice(startOffset, endOffset),
    );

    expect(`${words.join(' ')}.`).toBe(THINK_TEXT);
  });

  it('returns null for silence', async () => {
    expect(await scorer.analyzeReference({ ...take, samples: createSilence(2000) })).toBeNull();
  });
});
