import { z } from 'zod';

import { lineWordSchema } from '../clips/clip';
import { translationsSchema } from '../languages';

export const MAX_HEADWORD_LENGTH = 60;

/** The study language and the normalized headword, as in "en:harbor". It survives a re-import. */
export const wordIdSchema = z
  .string()
  .max(MAX_HEADWORD_LENGTH + 3)
  .regex(/^(en|ja|zh):\P{C}+$/u);

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'preposition',
  'conjunction',
  'determiner',
  'number',
  'interjection',
  'particle',
  'counter',
  'phrase',
] as const;
export const partOfSpeechSchema = z.enum(PARTS_OF_SPEECH);
export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;

/** Kana or pinyin of a whole sentence. Absent in English. */
const sentenceReadingSchema = z.string().optional();

/** A line of a public, free clip that says the word. */
export const wordSceneSchema = z.object({
  clipId: z.string(),
  clipTitle: z.string(),
  mediaUrl: z.string(),
  coverUrl: z.string().nullable(),
  aspectRatio: z.number(),
  lineIndex: z.int(),
  startMs: z.int(),
  endMs: z.int(),
  text: z.string(),
  reading: sentenceReadingSchema,
  translations: translationsSchema,
  /** The word as the line says it, which may be an inflected form. */
  lineWord: lineWordSchema,
});
export type WordScene = z.infer<typeof wordSceneSchema>;

const senseSchema = z.object({
  partOfSpeech: partOfSpeechSchema.nullable(),
  /** At least one language is present. Both describe the same part of speech. */
  meaning: translationsSchema,
});
export type Sense = z.infer<typeof senseSchema>;

export const wordSummarySchema = senseSchema.extend({
  id: wordIdSchema,
  /** In English, the spelling of the learner's accent. */
  headword: z.string(),
  /** IPA in the learner's accent (without slashes), kana, or tone-marked pinyin. May be empty. */
  phonetic: z.string(),
});
export type WordSummary = z.infer<typeof wordSummarySchema>;

const exampleSchema = z.object({
  text: z.string(),
  reading: sentenceReadingSchema,
  translations: translationsSchema,
});
export type Example = z.infer<typeof exampleSchema>;

export const wordSchema = wordSummarySchema.extend({
  /** A common use as another part of speech, such as the verb "book". */
  secondSense: senseSchema.optional(),
  example: exampleSchema.nullable(),
  scene: wordSceneSchema.nullable(),
});
export type Word = z.infer<typeof wordSchema>;

export const WORD_STATES = ['new', 'learning', 'mastered'] as const;
export const wordStateSchema = z.enum(WORD_STATES);
export type WordState = z.infer<typeof wordStateSchema>;

export const listedWordSchema = wordSummarySchema.extend({ state: wordStateSchema });
export type ListedWord = z.infer<typeof listedWordSchema>;
