import type { TimeRange, WordScore } from '@cuebird/domain/scoring/assessment';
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

/** Returns how much later each word starts in the take than in the original. */
export function listWordDelaysMs(
  wordScores: WordScore[],
  originalTimings: OriginalTimings,
): number[] {
  return wordScores.flatMap(({ timeRange }, index) => {
    const original = originalTimings[index];
    return timeRange && original ? timeRange.startMs - original.startMs : [];
  });
}

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

/** Durations of the words, without pauses, relative to a typical native reading. */
export interface Stretch {
  actual: number;
  /** The part of actual that is no fault, because the original is slow or the text is short. */
  excused: number;
}

export function measureStretch(take: AlignedTake, originalTimings: OriginalTimings): Stretch {
  const { getTypicalDurationMs } = LANGUAGE_PROFILES[take.language];
  const phonemes = take.words.flatMap((word) => getPronunciation(take, word));
  const typicalMs = sumBy(phonemes, ({ phoneme }) => getTypicalDurationMs(phoneme));
  const actualMs = FRAME_MS * sumBy(take.words, countFrames);
  const originalRanges = take.words.flatMap(({ wordIndex }) => originalTimings[wordIndex] ?? []);
  const allowedMs = Math.max(typicalMs, sumBy(originalRanges, getDurationMs), CITATION_DURATION_MS);
  return {
    actual: actualMs / typicalMs,
    excused: clamp(actualMs, typicalMs, allowedMs) / typicalMs,
  };
}

/** Returns the part of the pause between two words that neither punctuation nor the original has. */
export function measureHesitationMs(
  { words }: PreparedText,
  originalTimings: OriginalTimings,
  [word, nextWord]: AlignedWord[],
): number {
  const original = originalTimings[word.wordIndex];
  const nextOriginal = originalTimings[nextWord.wordIndex];
  const allowedMs = Math.max(
    words[word.wordIndex].endsPhrase ? PHRASE_PAUSE_MS : 0,
    original && nextOriginal ? nextOriginal.startMs - original.endMs : 0,
  );
  return Math.max(FRAME_MS * (nextWord.startFrame - word.endFrame) - allowedMs, 0);
}
