import type { LearningLanguage } from '@cuebird/domain/languages';

import type { PreparedText } from '../text/preparedText';

/**
 * A higher threshold catches more errors, and marks more correct sounds. Training prints both rates
 * for a range of values. Mandarin's are low because its tones also mark words.
 */
const IDENTITY_THRESHOLDS: Record<LearningLanguage, { sentence: number; singleWord: number }> = {
  'en-US': { sentence: 0.7, singleWord: 0.3 },
  'en-GB': { sentence: 0.25, singleWord: 0 },
  ja: { sentence: 0.1, singleWord: 0.1 },
  zh: { sentence: -1.3, singleWord: -0.5 },
};

/** Returns the identity logit under which a phoneme of the text is marked as wrong. */
export function getIdentityThreshold({ lang, words }: PreparedText): number {
  return IDENTITY_THRESHOLDS[lang][words.length === 1 ? 'singleWord' : 'sentence'];
}
