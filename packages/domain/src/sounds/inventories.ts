import type { StudyLanguage } from '../languages';

/**
 * English is ARPAbet without stress. Mandarin vowels are whole pinyin finals: `v` is ü, `ii`
 * follows z, c and s, and `iii` follows zh, ch, sh and r. A Japanese `:` marks a long vowel.
 */
export const VOWELS: Record<StudyLanguage, string[]> = {
  en: 'AA AE AH AO AW AY EH ER EY IH IY OW OY UH UW'.split(' '),
  zh: [
    ...'a ai an ang ao e ei en eng er ong ou i ii iii ia ian iang iao ie in ing iong'.split(' '),
    ...'iu u ua uai uan uang ui un uo v van ve vn'.split(' '),
  ],
  ja: 'a i u e o a: i: u: e: o:'.split(' '),
};

/** In Japanese, `N` is the moraic nasal ん and `Q` is the first half of a doubled consonant, っ. */
export const CONSONANTS: Record<StudyLanguage, string[]> = {
  en: 'B CH D DH F G HH JH K L M N NG P R S SH T TH V W Y Z ZH'.split(' '),
  zh: 'b p m f d t n l g k h j q x zh ch sh r z c s y w'.split(' '),
  ja: 'k g s z sh j t d ch ts n h f b p m y r w N Q'.split(' '),
};

/** The phonemes that the acoustic model distinguishes. Its outputs depend on this order. */
export const PHONEMES: Record<StudyLanguage, string[]> = {
  en: [...VOWELS.en, ...CONSONANTS.en],
  zh: [...VOWELS.zh, ...CONSONANTS.zh],
  ja: [...VOWELS.ja, ...CONSONANTS.ja],
};

export function isVowel(language: StudyLanguage, phoneme: string): boolean {
  return VOWELS[language].includes(phoneme);
}
