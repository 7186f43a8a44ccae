import type { AlignedTake } from '../alignment/alignTake';
import type { PhonemeJudgement } from '../models/headModel';
import { applyScale, type Scale, toProbability } from './scales';

// The predicted ratings are stretched, so that 9 of 10 is excellent and 5 of 10 fails.
const ACCURACY_SCALE: Scale = [0.35, 0.92];
const FLUENCY_SCALE: Scale = [0.38, 0.92];

/** Returns null where no rating applies: the experts rated spoken English only. */
export function getAccuracyRating(
  take: AlignedTake,
  { accuracyLogit }: PhonemeJudgement,
): number | null {
  if (take.language !== 'en' || take.mode === 'song') return null;
  return applyScale(toProbability(accuracyLogit), ACCURACY_SCALE);
}

export function getFluencyRating({ fluencyLogit }: PhonemeJudgement): number {
  return applyScale(toProbability(fluencyLogit), FLUENCY_SCALE);
}
