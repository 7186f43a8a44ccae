import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import { clamp, sumBy } from 'es-toolkit';

import { type AlignedTake, getPronunciation } from '../alignment/alignTake';
import type { AlignedWord } from '../alignment/alignWords';
import { countFrames, FRAME_MS } from '../features/frames';
import { LANGUAGE_PROFILES } from '../languageProfiles';
import type { LineReference } from '../lineReference';
import type { PreparedText } from '../text/preparedText';

const PHRASE_PAUSE_MS = 700;
/** A word on its own is said slowly, so a short text may always take this long. */
const CITATION_DURATION_MS = 1000;

/** Where each word of the text lies in the original voice; null where that is unknown. */
export type OriginalTimings = (TimeRange | null)[];

export function getOriginalTimings(
  { words }: PreparedText,
  reference: LineReference | null,
): OriginalTimings {
  return words.map((word) => {
    const timings = (reference?.wordTimings ?? []).filter(
      ({ startOffset, endOffset }) => startOffset < word.endOffset && endOffset > word.startOffset,
    );
    if (timings.length === 0) return null;
    return { startMs: timings[0].startMs, endMs: timings[timings.length - 1].endMs };
  });
}

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

/** Durations of the words, without pauses, relative to a typical native reading. */
export interface Stretch {
  actual: number;
  /** The part of actual that is no fault, in a song, a short text, or after a slow original. */
  excused: number;
}

export function measureStretch(take: AlignedTake, originalTimings: OriginalTimings): Stretch {
  const { getTypicalDurationMs } = LANGUAGE_PROFILES[take.language];
  const phonemes = take.words.flatMap((word) => getPronunciation(take, word));
  const typicalMs = sumBy(phonemes, ({ phoneme }) => getTypicalDurationMs(phoneme));
  const actualMs = FRAME_MS * sumBy(take.words, countFrames);
  const originalRanges = take.words.flatMap(({ wordIndex }) => originalTimings[wordIndex] ?? []);
  const allowedMs =
    take.mode === 'song'
      ? Infinity
      : Math.max(typicalMs, sumBy(originalRanges, getDurationMs), CITATION_DURATION_MS);
  return {
    actual: actualMs / typicalMs,
    excused: clamp(actualMs, typicalMs, allowedMs) / typicalMs,
  };
}

/** Returns the pause between two words that punctuation or the original voice calls for. */
export function getAllowedPauseMs(
  { preparedText }: AlignedTake,
  originalTimings: OriginalTimings,
  word: AlignedWord,
  nextWord: AlignedWord,
): number {
  const original = originalTimings[word.wordIndex];
  const nextOriginal = originalTimings[nextWord.wordIndex];
  return Math.max(
    preparedText.words[word.wordIndex].endsPhrase ? PHRASE_PAUSE_MS : 0,
    original && nextOriginal ? nextOriginal.startMs - original.endMs : 0,
  );
}
