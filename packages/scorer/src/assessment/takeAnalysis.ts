import type { TimeRange } from '@cuebird/domain/scoring/assessment';

import type { AlignedTake } from '../alignment/alignTake';
import type { OriginalTimings } from '../evidence/timing';
import { toTimeRange } from '../features/extractFeatures';
import type { PitchTrack } from '../features/pitch';
import type { SaidWord } from './saidWords';

/** Everything measured in a take, before the scoring rules are applied. */
export interface TakeAnalysis {
  take: AlignedTake;
  pitch: PitchTrack;
  saidWords: SaidWord[];
  speechRange: TimeRange;
  originalTimings: OriginalTimings;
}

/** Returns how much later each said word starts in the take than in the original. */
export function listWordDelaysMs({ take, saidWords, originalTimings }: TakeAnalysis): number[] {
  return saidWords.flatMap((word) => {
    const original = originalTimings[word.wordIndex];
    return original ? toTimeRange(take.features, word).startMs - original.startMs : [];
  });
}
