import type { Pause } from '@cuebird/domain/scoring/assessment';
import { clamp, meanBy, median, sumBy, windowed } from 'es-toolkit';

import { FILLER_STATE } from '../alignment/alignWords';
import { SILENCE_STATE } from '../alignment/states';
import { getAllowedPauseMs, measureStretch } from '../evidence/timing';
import { FRAME_MS } from '../features/frames';
import { getFluencyRating } from './expertRatings';
import { applyScale, type Scale } from './scales';
import { listWordDelaysMs, type TakeAnalysis } from './takeAnalysis';

/** The mean distance of sung words from their time in the original. */
const SONG_TIMING_SCALE_MS: Scale = [700, 80];

const MIN_HESITATION_MS = 250;
const HESITATION_UNIT_MS = 700;
/** The share of fluency lost for each log unit of hesitation, and of slowness. */
const HESITATION_COST = 0.22;
const SLOWNESS_COST = 0.4;

interface Hesitation extends Pause {
  /** The part of durationMs that neither punctuation nor the original explains. */
  excessMs: number;
}

function findHesitations({ take, saidWords, originalTimings }: TakeAnalysis): Hesitation[] {
  return windowed(saidWords, 2).flatMap(([word, nextWord]) => {
    // Frames of an unrecognised word between the two are not a pause.
    const pauseFrames = take.frameStates
      .subarray(word.endFrame, nextWord.startFrame)
      .filter((state) => state === SILENCE_STATE || state === FILLER_STATE);
    const durationMs = FRAME_MS * pauseFrames.length;
    const excessMs = durationMs - getAllowedPauseMs(take, originalTimings, word, nextWord);
    return excessMs >= MIN_HESITATION_MS
      ? { afterWordIndex: word.wordIndex, durationMs, excessMs }
      : [];
  });
}

export function listPauses(analysis: TakeAnalysis): Pause[] {
  return findHesitations(analysis).map(({ excessMs, ...pause }) => pause);
}

/**
 * The highest fluency that the pauses and the pace allow. Clear speakers rarely hesitate in the
 * training data, so the head alone would overlook it when they do.
 */
function calculateFluencyLimit(analysis: TakeAnalysis): number {
  const hesitationMs = sumBy(findHesitations(analysis), ({ excessMs }) => excessMs);
  const { actual, excused } = measureStretch(analysis.take, analysis.originalTimings);
  const loss =
    HESITATION_COST * Math.log1p(hesitationMs / HESITATION_UNIT_MS) +
    SLOWNESS_COST * Math.max(Math.log(actual / excused), 0);
  return clamp(1 - loss, 0, 1);
}

/** A late start costs nothing, since the mix aligns the take by its onset. */
function rateSongTiming(analysis: TakeAnalysis): number {
  const delaysMs = listWordDelaysMs(analysis);
  if (delaysMs.length === 0) return calculateFluencyLimit(analysis);
  const typicalDelayMs = median(delaysMs);
  const errorMs = meanBy(delaysMs, (delayMs) => Math.abs(delayMs - typicalDelayMs));
  return applyScale(errorMs, SONG_TIMING_SCALE_MS);
}

/** Returns the fluency of the words that were said, from 0 to 1. */
export function rateFluency(analysis: TakeAnalysis): number {
  if (analysis.take.mode === 'song') return rateSongTiming(analysis);
  const rating = getFluencyRating(analysis.saidWords[0].judgedPhonemes[0]);
  return Math.min(rating, calculateFluencyLimit(analysis));
}
