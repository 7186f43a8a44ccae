import type { Random } from './random';

function measureRms(samples: Float32Array): number {
  let squareSum = 0;
  for (let index = 0; index < samples.length; index++) squareSum += samples[index] * samples[index];
  return Math.sqrt(squareSum / samples.length);
}

export function addBackground(
  samples: Float32Array,
  background: Float32Array,
  snrDb: number,
): Float32Array {
  const gain = (measureRms(samples) / measureRms(background)) * 10 ** (-snrDb / 20);
  return samples.map((sample, index) => sample + gain * background[index]);
}

interface NoiseOptions {
  /** The ratio of the whole recording's power to that of the noise. */
  snrDb: number;
  /** 0 gives white noise, and values near 1 a rumble. */
  smoothing: number;
}

export function addNoise(
  samples: Float32Array,
  { snrDb, smoothing }: NoiseOptions,
  random: Random,
): Float32Array {
  let previous = 0;
  const noise = samples.map(() => (previous = smoothing * previous + random.drawNumber(-1, 1)));
  return addBackground(samples, noise, snrDb);
}

/** Changes tempo, pitch and formants together, which sounds like another speaker. */
export function changeSpeed(samples: Float32Array, speed: number): Float32Array {
  return new Float32Array(Math.floor((samples.length - 1) / speed)).map((_, index) => {
    const source = Math.floor(index * speed);
    return samples[source] + (index * speed - source) * (samples[source + 1] - samples[source]);
  });
}
