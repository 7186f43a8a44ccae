import type { StudyLanguage } from '@cuebird/domain/languages';
import { isVowel } from '@cuebird/domain/sounds/inventories';

/** What the scoring rules need to know about a language. The rest is in the models. */
interface LanguageProfile {
  /** The duration of a phoneme when a native speaker reads aloud. */
  getTypicalDurationMs(phoneme: string): number;
  /** A higher threshold on the identity logit catches more errors, and marks more correct sounds. */
  identityThreshold: number;
  /** Pairs that the model confuses too often to say that one was heard in place of the other. */
  uncertainPairs: [string, string][];
  /** Pairs that differ only in length, which a melody overrides. */
  lengthPairs: [string, string][];
}

export const LANGUAGE_PROFILES: Record<StudyLanguage, LanguageProfile> = {
  en: {
    getTypicalDurationMs: (phoneme) => (isVowel('en', phoneme) ? 95 : 85),
    identityThreshold: 1.35,
    uncertainPairs: [
      ['AE', 'EH'],
      ['AA', 'AO'],
      ['AH', 'IH'],
      ['N', 'NG'],
    ],
    lengthPairs: [],
  },
  ja: {
    getTypicalDurationMs: (phoneme) => (phoneme.endsWith(':') ? 140 : 72),
    identityThreshold: 0.6,
    uncertainPairs: [
      ['N', 'n'],
      ['N', 'm'],
      ['w', 'n'],
    ],
    lengthPairs: ['a', 'i', 'u', 'e', 'o'].map((vowel) => [vowel, `${vowel}:`]),
  },
  zh: {
    getTypicalDurationMs: (phoneme) => (isVowel('zh', phoneme) ? 135 : 105),
    identityThreshold: -0.4,
    uncertainPairs: [
      ['in', 'ing'],
      ['en', 'eng'],
      ['ii', 'iii'],
    ],
    lengthPairs: [],
  },
};

export function hasPair(pairs: [string, string][], first: string, second: string): boolean {
  return pairs.some((pair) => pair.includes(first) && pair.includes(second));
}
