import {
  type Intonation,
  PITCH_POINTS_PER_WORD,
  type TimeRange,
} from '@cuebird/domain/scoring/assessment';
import { mean, meanBy, median, range, round } from 'es-toolkit';

import { toSemitones } from '../features/pitch';
import { REFERENCE_FRAME_MS } from '../lineReference';
import { applyScale, type Scale, toScore } from './scales';

const MIN_POINT_COUNT = 3;
const MIN_SAID_WORD_SHARE = 0.5;
/** Differences of about a semitone are ignored, so a level original can be matched too. */
const VARIANCE_TOLERANCE = 1;
/** A flat reading has a concordance near 0, and an inverted one near -1. */
const CONCORDANCE_SCALE: Scale = [-0.35, 0.88];

interface Melody {
  /** One value for every REFERENCE_FRAME_MS from time 0; 0 when unvoiced. */
  pitchHz: number[];
  /** One for each word of the text; null when the word is missing. */
  wordRanges: (TimeRange | null)[];
}

function findMedianSemitones(pitchHz: number[]): number | null {
  const voiced = pitchHz.filter((hz) => hz > 0);
  return voiced.length > 0 ? toSemitones(median(voiced)) : null;
}

function sampleCurve({ pitchHz, wordRanges }: Melody): (number | null)[] {
  const centre = findMedianSemitones(pitchHz) ?? 0;
  return wordRanges.flatMap((word) =>
    range(PITCH_POINTS_PER_WORD).map((point) => {
      if (word === null) return null;
      const stepMs = (word.endMs - word.startMs) / PITCH_POINTS_PER_WORD;
      const startFrame = Math.floor((word.startMs + point * stepMs) / REFERENCE_FRAME_MS);
      const endFrame = Math.ceil((word.startMs + (point + 1) * stepMs) / REFERENCE_FRAME_MS);
      const semitones = findMedianSemitones(pitchHz.slice(startFrame, endFrame));
      return semitones === null ? null : round(semitones - centre, 1);
    }),
  );
}

function calculateVariance(values: number[]): number {
  const average = mean(values);
  return meanBy(values, (value) => (value - average) ** 2);
}

/**
 * Compares two melodies word by word with Lin's concordance coefficient, which rewards the same
 * rises and falls at the same size, whatever the height of the voice or the tempo.
 */
export function compareIntonation(take: Melody, original: Melody): Intonation | null {
  if (meanBy(take.wordRanges, (word) => Number(word !== null)) < MIN_SAID_WORD_SHARE) return null;

  const takeCurve = sampleCurve(take);
  const originalCurve = sampleCurve(original);
  const pairs = takeCurve.flatMap((takeValue, index) => {
    const originalValue = originalCurve[index];
    return takeValue === null || originalValue === null ? [] : { takeValue, originalValue };
  });
  if (pairs.length < MIN_POINT_COUNT) return null;

  const difference = calculateVariance(pairs.map((pair) => pair.takeValue - pair.originalValue));
  const spread =
    calculateVariance(pairs.map((pair) => pair.takeValue)) +
    calculateVariance(pairs.map((pair) => pair.originalValue));
  const concordance = 1 - difference / (spread + VARIANCE_TOLERANCE);
  return { score: toScore(applyScale(concordance, CONCORDANCE_SCALE)), originalCurve, takeCurve };
}
