import { clamp, maxBy, median } from 'es-toolkit';
import { Autocorrelator } from 'pitchy';

import { SCORER_SAMPLE_RATE_HZ } from '../scorerTypes';
import type { AudioFeatures } from './extractFeatures';
import { SAMPLES_PER_FRAME } from './frames';

const DECIMATION = 4;
const RATE_HZ = SCORER_SAMPLE_RATE_HZ / DECIMATION;
const HOP_SIZE = SAMPLES_PER_FRAME / DECIMATION;
const WINDOW_SIZE = 128;
const LOW_PASS_COEFFICIENT = 0.3;
const RUMBLE_COEFFICIENT = 0.025;
const MIN_LAG = Math.floor(RATE_HZ / 750);
const MAX_LAG = Math.ceil(RATE_HZ / 62);
/** How far under the speech level a frame can be voiced depends on the noise level. */
const MIN_VOICED_RANGE_DB = 12;
const MAX_VOICED_RANGE_DB = 35;
const NOISE_MARGIN_DB = 4;

// The path search follows Boersma (1993). All costs are in units of correlation.
const MIN_CANDIDATE_CLARITY = 0.3;
const VOICING_THRESHOLD = 0.42;
const VOICING_CHANGE_COST = 0.25;
const JUMP_COST_PER_OCTAVE = 1.2;
/** A signal also repeats at twice its period, so the shorter lag is preferred. */
const LAG_COST_PER_OCTAVE = 0.05;
const OUTLIER_COST_PER_OCTAVE = 0.6;
const VOCAL_RANGE_OCTAVES = 0.7;

export interface PitchTrack {
  /** The fundamental frequency of each frame; 0 when unvoiced. */
  pitchHz: number[];
  /** How periodic each frame is, from 0 to 1. */
  clarities: number[];
}

interface Candidate {
  /** The base-2 logarithm of the frequency; 0 when unvoiced. */
  octave: number;
  clarity: number;
  strength: number;
}

const UNVOICED: Candidate = { octave: 0, clarity: 0, strength: VOICING_THRESHOLD };
const autocorrelator = Autocorrelator.forFloat32Array(WINDOW_SIZE);
const correlations = new Float32Array(WINDOW_SIZE);

export function toSemitones(pitchHz: number): number {
  return 12 * Math.log2(pitchHz);
}

/**
 * Returns the band from about 60 to 1000 Hz at RATE_HZ, padded so that window n is centred on
 * frame n. Rumble would correlate at every lag, and formants at the wrong ones.
 */
function filterVoiceBand(samples: Float32Array): Float32Array {
  const padding = (WINDOW_SIZE - HOP_SIZE) / 2;
  const signal = new Float32Array(samples.length / DECIMATION + 2 * padding);
  let smoothed = 0;
  let lowBand = 0;
  let rumble = 0;
  for (let index = 0; index < samples.length; index++) {
    smoothed += LOW_PASS_COEFFICIENT * (samples[index] - smoothed);
    lowBand += LOW_PASS_COEFFICIENT * (smoothed - lowBand);
    rumble += RUMBLE_COEFFICIENT * (lowBand - rumble);
    if (index % DECIMATION === 0) signal[padding + index / DECIMATION] = lowBand - rumble;
  }
  return signal;
}

/** Returns the peaks of the normalized square difference function (McLeod and Wyvill, 2005). */
function findCandidates(window: Float32Array): Candidate[] {
  autocorrelator.autocorrelate(window, correlations);
  let energy = correlations[0];
  for (let lag = 0; lag <= MAX_LAG + 1; lag++) {
    correlations[lag] /= energy;
    const first = window[lag];
    const last = window[WINDOW_SIZE - 1 - lag];
    energy -= (first * first + last * last) / 2;
  }
  const candidates = [UNVOICED];
  for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
    const rise = correlations[lag] - correlations[lag - 1];
    const fall = correlations[lag] - correlations[lag + 1];
    if (!(rise > 0 && fall >= 0 && correlations[lag] >= MIN_CANDIDATE_CLARITY)) continue;
    // The vertex of the parabola through the peak and its two neighbours.
    const shift = (rise - fall) / (2 * (rise + fall));
    const clarity = correlations[lag] + ((rise - fall) * shift) / 4;
    const strength = clarity - LAG_COST_PER_OCTAVE * Math.log2(lag / MIN_LAG);
    candidates.push({ octave: Math.log2(RATE_HZ / (lag + shift)), clarity, strength });
  }
  return candidates;
}

function getTransitionCost(from: Candidate, to: Candidate): number {
  if ((from === UNVOICED) !== (to === UNVOICED)) return VOICING_CHANGE_COST;
  return JUMP_COST_PER_OCTAVE * Math.abs(from.octave - to.octave);
}

interface PathNode {
  candidate: Candidate;
  score: number;
  previous?: PathNode;
}

/** Picks the candidate of each frame that gives the strongest smooth contour. */
function selectCandidates(frames: Candidate[][]): Candidate[] {
  const strongest = frames.map((frame) => maxBy(frame, ({ strength }) => strength) ?? UNVOICED);
  const medianOctave = median(strongest.map(({ octave }) => octave).filter((octave) => octave > 0));
  if (Number.isNaN(medianOctave)) return strongest;

  let paths: PathNode[] = [{ candidate: UNVOICED, score: 0, previous: undefined }];
  for (const candidates of frames) {
    const previousPaths = paths;
    paths = candidates.map((candidate) => {
      const distance = candidate === UNVOICED ? 0 : Math.abs(candidate.octave - medianOctave);
      const outlierCost = OUTLIER_COST_PER_OCTAVE * Math.max(distance - VOCAL_RANGE_OCTAVES, 0);
      const best: PathNode = { candidate, score: -Infinity, previous: undefined };
      for (const previous of previousPaths) {
        const score = previous.score - getTransitionCost(previous.candidate, candidate);
        if (score <= best.score) continue;
        best.score = score;
        best.previous = previous;
      }
      best.score += candidate.strength - outlierCost;
      return best;
    });
  }
  const selected: Candidate[] = [];
  for (let node = maxBy(paths, ({ score }) => score); node?.previous; node = node.previous) {
    selected.push(node.candidate);
  }
  return selected.reverse();
}

export function trackPitch(features: AudioFeatures): PitchTrack {
  const { samples, levelsDb, speechLevelDb, noiseLevelDb } = features;
  const signal = filterVoiceBand(samples);
  const minLevelDb = clamp(
    noiseLevelDb + NOISE_MARGIN_DB,
    speechLevelDb - MAX_VOICED_RANGE_DB,
    speechLevelDb - MIN_VOICED_RANGE_DB,
  );
  const selected = selectCandidates(
    Array.from(levelsDb, (levelDb, frame) =>
      levelDb < minLevelDb
        ? [UNVOICED]
        : findCandidates(signal.subarray(frame * HOP_SIZE, frame * HOP_SIZE + WINDOW_SIZE)),
    ),
  );
  return {
    pitchHz: selected.map((candidate) => (candidate === UNVOICED ? 0 : 2 ** candidate.octave)),
    clarities: selected.map(({ clarity }) => clarity),
  };
}
