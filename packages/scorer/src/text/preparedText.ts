import type { LearningLanguage } from '@cuebird/domain/languages';

export interface ExpectedPhoneme {
  /** The id of the sound in its language's phoneme inventory. */
  phoneme: string;
  /** The sound guide's id where it is finer than the phoneme: AX is schwa, OH is British /ɒ/. */
  soundId?: string;
  /** The letters that spell it: UTF-16 offsets into the word's reading, or its text in English. */
  startOffset: number;
  endOffset: number;
  /** On an English vowel: 0 unstressed, 1 primary, 2 secondary. */
  stress?: number;
  /** On a Mandarin final: the tones that are correct after sandhi, preferred first; 5 is neutral. */
  tones?: number[];
}

export interface PreparedWord {
  text: string;
  /** UTF-16 offsets into the line's text. */
  startOffset: number;
  endOffset: number;
  /** Kana or tone-marked pinyin; null in English. */
  reading: string | null;
  baseForm: string;
  /** True when punctuation follows, so that a pause is natural. */
  endsPhrase: boolean;
  /** Every accepted pronunciation, preferred first. */
  pronunciations: ExpectedPhoneme[][];
}

/** A line as the scorer needs it. It is plain JSON, computed once and stored with the line. */
export interface PreparedText {
  lang: LearningLanguage;
  text: string;
  /** Empty when the line has nothing to pronounce. */
  words: PreparedWord[];
}

export function formatPronunciation(pronunciation: ExpectedPhoneme[]): string {
  return pronunciation.map(({ phoneme }) => phoneme).join(' ');
}
