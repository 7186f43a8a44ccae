import { z } from 'zod';

import { studyLanguageSchema, translationsSchema, type InterfaceLanguage } from '../languages';

export const MAX_BOOK_WORD_COUNT = 20_000;

/** The sections of the shelf, in display order. */
export const WORD_BOOK_GROUPS = [
  'everyday',
  'levels',
  'university',
  'abroad',
  'career',
  'school',
  'imported',
] as const;
export type WordBookGroup = (typeof WORD_BOOK_GROUPS)[number];

export const COVER_COLORS = ['indigo', 'teal', 'rose', 'blue', 'plum', 'amber'] as const;
export type CoverColor = (typeof COVER_COLORS)[number];

export const wordBookInfoSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameTranslations: translationsSchema,
  description: translationsSchema,
  lang: studyLanguageSchema,
  group: z.enum(WORD_BOOK_GROUPS),
  coverLabel: z.string(),
  coverColor: z.enum(COVER_COLORS),
  /** True when the book is named after an exam but its words are our own selection. */
  isUnofficial: z.boolean(),
  wordCount: z.int(),
});
export type WordBookInfo = z.infer<typeof wordBookInfoSchema>;

/** A book with the learner's progress. The words that neither count includes are new. */
export const wordBookSchema = wordBookInfoSchema.extend({
  learningCount: z.int(),
  masteredCount: z.int(),
});
export type WordBook = z.infer<typeof wordBookSchema>;

export function getBookName(book: WordBookInfo, interfaceLanguage: InterfaceLanguage): string {
  return book.nameTranslations[interfaceLanguage] ?? book.name;
}
