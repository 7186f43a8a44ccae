import { z } from 'zod';

import { slugSchema } from '../api/endpoint';
import { MAX_HEADWORD_LENGTH, wordIdSchema, wordSchema } from '../dictionary/word';
import { normalizeWordText } from '../dictionary/wordText';

/** For each study language. The whole notebook is stored on the device, in under 2 MB. */
export const MAX_NOTEBOOK_SIZE = 2000;
const MAX_LINE_LENGTH = 1000;

const shortTextSchema = z.string().max(MAX_HEADWORD_LENGTH * 2);
const lineTextSchema = z.string().max(MAX_LINE_LENGTH);
const offsetSchema = z.int32().min(0);

export const entryTextSchema = z
  .string()
  .max(MAX_HEADWORD_LENGTH)
  .refine((text) => normalizeWordText(text) !== '', 'must contain a letter or digit');

/** A copy of the line in which a word was tapped. It outlives the clip or episode. */
export const entrySourceSchema = z.object({
  kind: z.enum(['clip', 'episode']),
  id: slugSchema,
  lineIndex: offsetSchema,
  startMs: offsetSchema,
  endMs: offsetSchema,
  text: lineTextSchema,
  reading: lineTextSchema.optional(),
  translations: z.object({ en: lineTextSchema.min(1), zh: lineTextSchema.min(1) }).partial(),
  lineWord: z.object({
    text: shortTextSchema,
    reading: shortTextSchema.nullable(),
    baseForm: shortTextSchema,
    startOffset: offsetSchema,
    endOffset: offsetSchema,
    startMs: offsetSchema,
    endMs: offsetSchema,
  }),
});
export type EntrySource = z.infer<typeof entrySourceSchema>;

/** What events determine. The device and the server compute it with the same function. */
export const entryStateSchema = z.object({
  /** As it was tapped. Texts that normalizeWordText makes equal are one entry. */
  text: entryTextSchema,
  source: entrySourceSchema.nullable(),
  /** Null until the server has looked the text up, and when the dictionary lacks it. */
  wordId: wordIdSchema.nullable(),
  isMastered: z.boolean(),
  isDeleted: z.boolean(),
  addedAtMs: z.int().min(0),
  /** The times of the events that last set isDeleted and isMastered. */
  presenceChangedAtMs: z.int(),
  masteryChangedAtMs: z.int(),
});
export type EntryState = z.infer<typeof entryStateSchema>;

export const notebookEntrySchema = entryStateSchema.extend({
  word: wordSchema.omit({ scene: true }).nullable(),
});
export type NotebookEntry = z.infer<typeof notebookEntrySchema>;

/** A clip or episode that entries come from and that the learner may play. */
const sourceMediaSchema = z.object({
  kind: entrySourceSchema.shape.kind,
  id: z.string(),
  title: z.string(),
  mediaUrl: z.string(),
  coverUrl: z.string().nullable(),
  aspectRatio: z.number().nullable(),
});
export type SourceMedia = z.infer<typeof sourceMediaSchema>;

export const notebookSchema = z.object({
  items: z.array(notebookEntrySchema),
  media: z.array(sourceMediaSchema),
});
export type Notebook = z.infer<typeof notebookSchema>;
