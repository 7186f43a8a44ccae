import { z } from 'zod';

const textRangeSchema = z.object({ startOffset: z.int(), endOffset: z.int() });

/** A word or sentence with the part that it illustrates highlighted. */
export const exampleSchema = z.object({
  text: z.string().min(1),
  textHighlights: z.array(textRangeSchema),
  /** Kana, romaji, pinyin or IPA. */
  reading: z.string().nullable(),
  readingHighlights: z.array(textRangeSchema),
});
export type Example = z.infer<typeof exampleSchema>;

const HIGHLIGHT_PATTERN = /\[(.+?)\]/g;
const BRACKET_COUNT = 2;

function findHighlights(markedText: string): Example['textHighlights'] {
  return [...markedText.matchAll(HIGHLIGHT_PATTERN)].map((match, index) => {
    const startOffset = match.index - index * BRACKET_COUNT;
    return { startOffset, endOffset: startOffset + match[1].length };
  });
}

/** Parses "[th]ink" or "妈 | m[ā]": brackets mark highlights, and a reading follows the bar. */
export function parseExample(markup: string): Example {
  const [markedText, markedReading = ''] = markup.split(' | ');
  return {
    text: markedText.replace(HIGHLIGHT_PATTERN, '$1'),
    textHighlights: findHighlights(markedText),
    reading: markedReading.replace(HIGHLIGHT_PATTERN, '$1') || null,
    readingHighlights: findHighlights(markedReading),
  };
}
