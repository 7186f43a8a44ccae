import { SAMPLE_RATE_HZ } from './samples';

/** A second-order Butterworth section, from Robert Bristow-Johnson's Audio EQ Cookbook. */
function applyBiquad(
  samples: Float32Array,
  kind: 'lowPass' | 'highPass',
  cutoffHz: number,
): Float32Array {
  const angle = (2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ;
  const alpha = Math.sin(angle) * Math.SQRT1_2;
  const sign = kind === 'lowPass' ? 1 : -1;
  const b0 = (1 - sign * Math.cos(angle)) / 2 / (1 + alpha);
  const b1 = 2 * sign * b0;
  const a1 = (-2 * Math.cos(angle)) / (1 + alpha);
  const a2 = (1 - alpha) / (1 + alpha);

  const output = new Float32Array(samples.length);
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < samples.length; index++) {
    const value = b0 * samples[index] + state1;
    state1 = b1 * samples[index] - a1 * value + state2;
    state2 = b0 * samples[index] - a2 * value;
    output[index] = value;
  }
  return output;
}

export type FrequencyBand = readonly [lowHz: number, highHz: number];

export function applyBandPass(samples: Float32Array, [lowHz, highHz]: FrequencyBand): Float32Array {
  return applyBiquad(applyBiquad(samples, 'highPass', lowHz), 'lowPass', highHz);
}
