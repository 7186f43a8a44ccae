import { createSilence, SAMPLE_RATE_HZ } from '../samples';

export function createTone(frequencyHz: number, durationMs: number, amplitude = 0.2) {
  return createSilence(durationMs).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
  );
}
