import type { Assessment } from '@cuebird/domain/scoring/assessment';

import type { LineReference } from './lineReference';
import type { PreparedText } from './text/preparedText';

export const SCORER_SAMPLE_RATE_HZ = 16_000;

export type DeliveryMode = 'speech' | 'song';

export interface SpokenText {
  /** Mono PCM at SCORER_SAMPLE_RATE_HZ, from -1 to 1. */
  samples: Float32Array;
  preparedText: PreparedText;
  mode: DeliveryMode;
}

export interface ScoringRequest extends SpokenText {
  /** Null when the text has no original voice, as on a word card. */
  reference: LineReference | null;
}

export type ScoringResult = { status: 'scored'; assessment: Assessment } | { status: 'noSpeech' };

export interface Scorer {
  scoreTake(request: ScoringRequest): Promise<ScoringResult>;
  /** Measures a line's original voice. Resolves to null when samples contain no speech. */
  analyzeReference(original: SpokenText): Promise<LineReference | null>;
}
