import type { Example, Sense } from '@cuebird/domain/dictionary/word';

/** A word as its source describes it, before it is stored. */
export interface DictionaryEntry extends Sense {
  id: string;
  /** In English, the American spelling. */
  headword: string;
  phonetic: string;
  /** The British values, where they differ from headword and phonetic. */
  britishHeadword?: string;
  britishPhonetic?: string;
  secondSense?: Sense;
  example?: Example;
  /** 1 is the commonest word. */
  frequencyRank?: number;
  /** Other texts that denote this word: inflections, other spellings, traditional characters. */
  forms: string[];
}

/** Ends the id of a second spelling that a book lists beside the first. Search leaves these out. */
export const VARIANT_ID_SUFFIX = '#2';
