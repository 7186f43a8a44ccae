import type { Assessment, TimeRange, WordScore } from '@cuebird/domain/scoring/assessment';
import { calculateOverall } from '@cuebird/domain/scoring/scoreRules';
import { median } from 'es-toolkit';

import { getDurationMs } from '../evidence/timing';
import type { LineReference } from '../lineReference';
import type { ScoringRequest } from '../scorerTypes';
import { detectCopy } from './copyDetection';
import { listPauses } from './fluency';
import { compareIntonation } from './intonation';
import { resamplePitch } from './referenceFrames';
import { calculateSubScores } from './subScores';
import { listWordDelaysMs, type TakeAnalysis } from './takeAnalysis';
import { averagePhonemeScores, scoreWords } from './wordScores';

/** Stored with every score. Change it whenever a model or a scoring rule changes. */
const SCORER_VERSION = '2.0.0';
/** A take with less than this share of the original's speech is incomplete, whatever matched. */
const MIN_DURATION_SHARE = 0.3;

function isTooShort(speechRange: TimeRange, reference: LineReference | null): boolean {
  const originalMs = reference ? getDurationMs(reference.speechRange) : 0;
  return getDurationMs(speechRange) < MIN_DURATION_SHARE * originalMs;
}

function compareWithOriginal(
  { samples, reference }: ScoringRequest,
  analysis: TakeAnalysis,
  wordScores: WordScore[],
): Pick<Assessment, 'intonation' | 'isCopyOfOriginal'> {
  const { take, pitch, originalTimings } = analysis;
  const delaysMs = listWordDelaysMs(analysis);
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
  const { take, saidWords, speechRange } = analysis;
  const wordScores = scoreWords(take, saidWords);
  const subScores = calculateSubScores(analysis, wordScores);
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
