import type { PreparedWord } from '@cuebird/scorer/text/preparedText';

import type { Voice } from '../voices/voice';

export interface Phone {
  durationMs: number;
  /** True for the part of a syllable that carries its note. */
  isNucleus: boolean;
}

/** Lyrics at the pace of speech. The phones cover samples without gaps. */
export interface SpokenLyrics {
  samples: Float32Array;
  phones: Phone[];
}

/** The part of singing that depends on the language. */
export interface LyricEngine {
  /** Returns how many tokens of the melody word takes. */
  countSyllables(word: PreparedWord): number;
  speakLyrics(words: PreparedWord[], voice: Voice): Promise<SpokenLyrics>;
}
