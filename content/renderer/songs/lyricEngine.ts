import type { PreparedWord } from '@cuebird/scorer/text/preparedText';

import type { TimeSegment } from '../voices/praat';
import type { Voice } from '../voices/voice';
import type { SungLine } from './timeMelody';

/** Speech, and the time mapping that puts each of its vowels on a note. */
export interface TimedLyrics {
  samples: Float32Array;
  segments: TimeSegment[];
}

/** The part of singing that depends on the language. */
export interface LyricEngine {
  /** Returns how many tokens of the melody word takes. */
  countSyllables(word: PreparedWord): number;
  speakLyrics(words: PreparedWord[], line: SungLine, voice: Voice): Promise<TimedLyrics>;
}
