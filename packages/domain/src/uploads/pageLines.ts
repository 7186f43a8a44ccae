import { clamp } from 'es-toolkit';

import type { LearningLanguage } from '../languages';
import { MAX_LINE_DURATION_MS, type SubtitleLine } from '../subtitles/subtitleLine';

/** A learner's unhurried reading pace. */
const READING_MS_PER_CHARACTER: Record<LearningLanguage, number> = {
  'en-US': 80,
  'en-GB': 80,
  ja: 200,
  zh: 300,
};
const MIN_READING_MS = 2000;
/** The time that a page is shown before its line, and again after it. */
export const PAGE_MARGIN_MS = 500;

type PageText = Pick<SubtitleLine, 'text' | 'translation'>;

/** Lays the pages of a picture book on a timeline. Each page lasts a whole number of seconds. */
export function createPageLines(pages: PageText[], lang: LearningLanguage): SubtitleLine[] {
  let pageStartMs = 0;
  return pages.map(({ text, translation }) => {
    const readingMs = Math.ceil((text.length * READING_MS_PER_CHARACTER[lang]) / 1000) * 1000;
    const startMs = pageStartMs + PAGE_MARGIN_MS;
    const endMs = startMs + clamp(readingMs, MIN_READING_MS, MAX_LINE_DURATION_MS);
    pageStartMs = endMs + PAGE_MARGIN_MS;
    return { startMs, endMs, text, speaker: '', translation };
  });
}
