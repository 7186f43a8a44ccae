import type { StudyLanguage } from '@cuebird/domain/languages';
import { isVowel } from '@cuebird/domain/sounds/inventories';

/** What the scoring rules need to know about a language. The rest is in the models. */
interface LanguageProfile {
  /** The duration of a phoneme when a native speaker reads aloud. */
  getTypicalDurationMs(phoneme: string): number;
  /** From this log likelihood ratio on, a usual confusion of a consonant is always marked. */
  minUsualErrorRatio: number;
  /** Pairs that the model confuses too often to say that one was heard in place of the other. */
  uncertainPairs: [string, string][];
}

export const LANGUAGE_PROFILES: Record<StudyLanguage, LanguageProfile> = {
  en: {
    getTypicalDurationMs: (phoneme) => (isVowel('en', phoneme) ? 95 : 85),
    minUsualErrorRatio: 15,
    uncertainPairs: [
      ['AE', 'EH'],
      ['AA', 'AO'],
      ['AH', 'IH'],
      ['N', 'NG'],
    ],
  },
  ja: {
    getTypicalDurationMs: (phoneme) => (phoneme.endsWith(':') ? 140 : 72),
    minUsualErrorRatio: 15,
    uncertainPairs: [
      ['N', 'n'],
      ['N', 'm'],
      ['w', 'n'],
    ],
  },
  zh: {
    getTypicalDurationMs: (phoneme) => (isVowel('zh', phoneme) ? 135 : 105),
    minUsualErrorRatio: 32,
    uncertainPairs: [
      ['in', 'ing'],
      ['en', 'eng'],
      ['ii', 'iii'],
    ],
  },
};
