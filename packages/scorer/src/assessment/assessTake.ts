import type { Assessment, Pause, TimeRange, WordScore } from '@cuebird/domain/scoring/assessment';
import { calculateOverall } from '@cuebird/domain/scoring/scoreRules';
import { median, windowed } from 'es-toolkit';

import type { AlignedTake } from '../alignment/alignTake';
import { FILLER_STATE } from '../alignment/alignWords';
import { SILENCE_STATE } from '../alignment/states';
import {
  getDurationMs,
  listWordDelaysMs,
  measureHesitationMs,
  type OriginalTimings,
} from '../evidence/timing';
import { FRAME_MS } from '../features/frames';
import type { PitchTrack } from '../features/pitch';
import type { LineReference } from '../lineReference';
import type { ScoringRequest } from '../scorerTypes';
import { detectCopy } from './copyDetection';
import { compareIntonation } from './intonation';
import { resamplePitch } from './referenceFrames';
import { calculateSubScores } from './subScores';
import { averagePhonemeScores, type SaidWord, scoreWords } from './wordScores';

/** Stored with every score. Change it whenever a model or a scoring rule changes. */
const SCORER_VERSION = '1.0.0';
const MIN_HESITATION_MS = 250;
/** A take with less than this share of the original's speech is incomplete, whatever matched. */
const MIN_SPEECH_SHARE = 0.3;

export interface TakeAnalysis {
  take: AlignedTake;
  pitch: PitchTrack;
  saidWords: SaidWord[];
  speechRange: TimeRange;
  originalTimings: OriginalTimings;
}

function listPauses({ take, saidWords, originalTimings }: TakeAnalysis): Pause[] {
  return windowed(saidWords, 2)
    .filter(
      (pair) => measureHesitationMs(take.preparedText, originalTimings, pair) >= MIN_HESITATION_MS,
    )
    .map(([word, nextWord]) => {
      const gap = take.frameStates.subarray(word.endFrame, nextWord.startFrame);
      const silentFrames = gap.filter((state) => state === SILENCE_STATE || state === FILLER_STATE);
      return { afterWordIndex: word.wordIndex, durationMs: FRAME_MS * silentFrames.length };
    })
    .filter(({ durationMs }) => durationMs >= MIN_HESITATION_MS);
}

function isTooShort(speechRange: TimeRange, reference: LineReference | null): boolean {
  const originalMs = reference ? getDurationMs(reference.speechRange) : 0;
  return getDurationMs(speechRange) < MIN_SPEECH_SHARE * originalMs;
}

function compareWithOriginal(
  { samples, reference }: ScoringRequest,
  { take, pitch, originalTimings }: TakeAnalysis,
  wordScores: WordScore[],
): Pick<Assessment, 'intonation' | 'isCopyOfOriginal'> {
  const delaysMs = listWordDelaysMs(wordScores, originalTimings);
  if (!reference || delaysMs.length === 0) return { intonation: null, isCopyOfOriginal: false };
  const pitchHz = resamplePitch(take.features, pitch);
  return {
    intonation: compareIntonation(
      { pitchHz, wordRanges: wordScores.map(({ timeRange }) => timeRange) },
      { pitchHz: reference.pitchHz, wordRanges: originalTimings },
    ),
    isCopyOfOriginal: detectCopy({ samples, pitchHz, delayMs: median(delaysMs) }, reference),
  };
}

export function assessTake(request: ScoringRequest, analysis: TakeAnalysis): Assessment {
  const { take, saidWords, speechRange, originalTimings } = analysis;
  const wordScores = scoreWords(take, saidWords);
  const subScores = calculateSubScores(take, saidWords, wordScores, originalTimings);
  if (isTooShort(speechRange, request.reference)) subScores.completeness = 0;
  return {
    scorerVersion: SCORER_VERSION,
    score: Math.round(averagePhonemeScores(wordScores)),
    ...subScores,
    overall: calculateOverall(subScores),
    wordScores,
    pauses: listPauses(analysis),
    speechRange,
    ...compareWithOriginal(request, analysis, wordScores),
  };
}
