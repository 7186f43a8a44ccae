import { mean, range } from 'es-toolkit';
import FFT from 'fft.js';

import { SCORER_SAMPLE_RATE_HZ } from '../scorerTypes';
import { type FrameMatrix, SAMPLES_PER_FRAME, slicePadded } from './frames';

export const MEL_BAND_COUNT = 48;

const MIN_FREQUENCY_HZ = 60;
const MAX_FREQUENCY_HZ = 7600;
const MEL_CORNER_HZ = 700;
const FFT_SIZE = 512;
const WINDOW_SIZE = 400;
const PRE_EMPHASIS = 0.97;
/** Energy 40 dB under the average of speech is treated as silence. */
const ENERGY_FLOOR = 1e-4;
/** With this many loud frames, half of the mean spectrum is attributed to the microphone. */
const MEAN_SPECTRUM_PRIOR_FRAME_COUNT = 80;

interface MelFilter {
  firstBin: number;
  weights: Float32Array;
}

function createMelFilters(): MelFilter[] {
  const ratio = (MEL_CORNER_HZ + MAX_FREQUENCY_HZ) / (MEL_CORNER_HZ + MIN_FREQUENCY_HZ);
  const edgeBins = range(MEL_BAND_COUNT + 2).map((index) => {
    const frequencyHz =
      (MEL_CORNER_HZ + MIN_FREQUENCY_HZ) * ratio ** (index / (MEL_BAND_COUNT + 1)) - MEL_CORNER_HZ;
    return (frequencyHz * FFT_SIZE) / SCORER_SAMPLE_RATE_HZ;
  });
  return range(MEL_BAND_COUNT).map((band) => {
    const [low, centre, high] = edgeBins.slice(band, band + 3);
    const bins = range(Math.ceil(low), Math.ceil(high));
    const weights = Float32Array.from(bins, (bin) =>
      Math.min((bin - low) / (centre - low), (high - bin) / (high - centre)),
    );
    return { firstBin: bins[0], weights };
  });
}

const MEL_FILTERS = createMelFilters();
const HANN_WINDOW = Float32Array.from(
  range(WINDOW_SIZE),
  (index) => Math.sin((Math.PI * (index + 0.5)) / WINDOW_SIZE) ** 2,
);
const fft = new FFT(FFT_SIZE);

function computeMelEnergies(samples: Float32Array, frameCount: number): Float32Array {
  // Centres each window on its frame; the extra sample is for the pre-emphasis filter.
  const padding = (WINDOW_SIZE - SAMPLES_PER_FRAME) / 2 + 1;
  const padded = slicePadded(samples, -padding, samples.length + padding);
  const windowed = new Float32Array(FFT_SIZE);
  const spectrum = new Float32Array(2 * FFT_SIZE);
  const energies = new Float32Array(frameCount * MEL_BAND_COUNT);
  for (let frame = 0; frame < frameCount; frame++) {
    const start = frame * SAMPLES_PER_FRAME;
    for (let index = 0; index < WINDOW_SIZE; index++) {
      const emphasized = padded[start + index + 1] - PRE_EMPHASIS * padded[start + index];
      windowed[index] = HANN_WINDOW[index] * emphasized;
    }
    fft.realTransform(spectrum, windowed);
    for (let band = 0; band < MEL_BAND_COUNT; band++) {
      energies[frame * MEL_BAND_COUNT + band] = applyMelFilter(MEL_FILTERS[band], spectrum);
    }
  }
  return energies;
}

function applyMelFilter({ firstBin, weights }: MelFilter, spectrum: Float32Array): number {
  let energy = Number.EPSILON;
  for (let index = 0; index < weights.length; index++) {
    const real = spectrum[2 * (firstBin + index)];
    const imaginary = spectrum[2 * (firstBin + index) + 1];
    energy += weights[index] * (real * real + imaginary * imaginary);
  }
  return energy;
}

/**
 * Returns the gain of each band that cancels the recording level and the microphone's response.
 * A single word keeps most of its mean spectrum, because there the mean is the vowel itself.
 */
function estimateBandGains(energies: Float32Array, loudFrames: number[]): number[] {
  const bandMeans = range(MEL_BAND_COUNT).map((band) => {
    let sum = 0;
    for (const frame of loudFrames) sum += Math.log(energies[frame * MEL_BAND_COUNT + band]);
    return sum / loudFrames.length;
  });
  const overallMean = mean(bandMeans);
  const weight = loudFrames.length / (loudFrames.length + MEAN_SPECTRUM_PRIOR_FRAME_COUNT);
  return bandMeans.map((bandMean) => Math.exp(-overallMean - weight * (bandMean - overallMean)));
}

/** Returns the log-mel spectrogram of samples, normalized by the frames listed in loudFrames. */
export function computeLogMel(samples: Float32Array, loudFrames: number[]): FrameMatrix {
  const frameCount = Math.floor(samples.length / SAMPLES_PER_FRAME);
  const values = computeMelEnergies(samples, frameCount);
  const gains = estimateBandGains(values, loudFrames);
  for (let offset = 0; offset < values.length; offset += gains.length) {
    for (let band = 0; band < gains.length; band++) {
      values[offset + band] = Math.log(values[offset + band] * gains[band] + ENERGY_FLOOR);
    }
  }
  return { values, frameCount, columnCount: MEL_BAND_COUNT };
}
