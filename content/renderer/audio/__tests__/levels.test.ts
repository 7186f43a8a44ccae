import { describe, expect, it } from 'vitest';

import { limitPeaks, measureLevelDb, normalizeLoudness, trimSilence } from '../levels';
import { concatenateAudio, createSilence, getDurationMs, sliceAudio } from '../samples';
import { createTone } from './createTone';

describe('levels', () => {
  it('ignores pauses when it sets the loudness', () => {
    const audio = concatenateAudio([createTone(400, 200, 0.01), createSilence(2000)]);

    expect(measureLevelDb(sliceAudio(normalizeLoudness(audio, -18), 0, 200))).toBeCloseTo(-18, 1);
  });

  it('trims the silence around speech but not inside it', () => {
    const [tone, silence] = [createTone(400, 100), createSilence(300)];

    const trimmed = trimSilence(concatenateAudio([silence, tone, silence, tone, silence]), 40);

    expect(getDurationMs(trimmed)).toBe(500);
  });

  it('keeps an overloaded mix below full scale', () => {
    expect(Math.max(...limitPeaks(createTone(400, 20, 3)))).toBeLessThan(0.9);
  });
});
