import type { StudyLanguage } from '@cuebird/domain/languages';
import { isVowel } from '@cuebird/domain/sounds/inventories';

/** What the scoring rules need to know about a language. The rest is in the models. */
interface LanguageProfile {
  /** The duration of a phoneme when a native speaker reads aloud. */
  getTypicalDurationMs(phoneme: string): number;
  /** Added to the identity logit. It trades missed errors against false marks on native speech. */
  identityOffset: number;
  /** Pairs that the model confuses too often to say that one was heard in place of the other. */
  uncertainPairs: [string, string][];
  /** Pairs that differ only in length, which a melody overrides. */
  lengthPairs: [string, string][];
}

export const LANGUAGE_PROFILES: Record<StudyLanguage, LanguageProfile> = {
  en: {
    getTypicalDurationMs: (phoneme) => (isVowel('en', phoneme) ? 95 : 85),
    identityOffset: 1,
    uncertainPairs: [
      ['AE', 'EH'],
      ['AA', 'AO'],
      ['AH', 'IH'],
      ['N', 'NG'],
    ],
    lengthPairs: [],
  },
  ja: {
    getTypicalDurationMs: (phoneme) => (phoneme.endsWith(':') ? 150 : 75),
    identityOffset: 1,
    uncertainPairs: [
      ['N', 'n'],
      ['N', 'm'],
    ],
    lengthPairs: ['a', 'i', 'u', 'e', 'o'].map((vowel) => [vowel, `${vowel}:`]),
  },
  zh: {
    getTypicalDurationMs: (phoneme) => (isVowel('zh', phoneme) ? 170 : 95),
    identityOffset: 1,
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
