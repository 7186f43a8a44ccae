import { median, sumBy } from 'es-toolkit';
import { assert, expect, it } from 'vitest';

import { SCORER_SAMPLE_RATE_HZ } from '../../scorerTypes';
import { extractFeatures } from '../extractFeatures';
import { trackPitch } from '../pitch';

function trackHarmonics(pitchHz: number, harmonics: number[]) {
  const samples = new Float32Array(SCORER_SAMPLE_RATE_HZ / 2).map((_, index, { length }) => {
    const phase = (2 * Math.PI * pitchHz * index) / SCORER_SAMPLE_RATE_HZ;
    const envelope = 0.2 * Math.sin((Math.PI * index) / length);
    return sumBy(harmonics, (harmonic) => (envelope * Math.sin(harmonic * phase)) / harmonic);
  });
  const features = extractFeatures(samples);
  assert(features);
  return median(trackPitch(features).pitchHz.filter((hz) => hz > 0));
}

it.each([75, 130, 240, 520])('tracks a voice at %i Hz to within 1%%', (pitchHz) => {
  expect(Math.abs(trackHarmonics(pitchHz, [1, 2, 3, 4]) / pitchHz - 1)).toBeLessThan(0.01);
});

it('finds a fundamental that the microphone has filtered out', () => {
  expect(trackHarmonics(100, [2, 3, 4, 5])).toBeCloseTo(100, 0);
});
