import { z } from 'zod';

import { avatarIdSchema } from '../accounts/profile';
import { cefrLevelSchema, learningLanguageSchema, translationsSchema } from '../languages';

/** A `book` is a picture book, stored as a video with one still page for each line. */
export const clipKindSchema = z.enum(['dub', 'song', 'series', 'feed', 'vocab', 'book']);
export type ClipKind = z.infer<typeof clipKindSchema>;

/** Only `approved` clips are public. An owner can use a clip in any status except `deleted`. */
export const clipStatusSchema = z.enum(['pending', 'approved', 'rejected', 'deleted']);
export type ClipStatus = z.infer<typeof clipStatusSchema>;

export const lineWordSchema = z.object({
  text: z.string(),
  /** UTF-16 offsets into the line's text. Spaces and punctuation lie between words. */
  startOffset: z.int(),
  endOffset: z.int(),
  /** Kana or tone-marked pinyin; null in English. */
  reading: z.string().nullable(),
  /** The dictionary form in Japanese; otherwise the same as text. */
  baseForm: z.string(),
  /** Times on the timeline of the clip or episode. */
  startMs: z.int(),
  endMs: z.int(),
});
export type LineWord = z.infer<typeof lineWordSchema>;

export const lineSchema = z.object({
  index: z.int(),
  startMs: z.int(),
  endMs: z.int(),
  text: z.string(),
  /** A name from the clip's speakers, or empty when unknown. */
  speaker: z.string(),
  translations: translationsSchema,
  /** Empty when the line has nothing to pronounce. Such a line is not recorded. */
  words: z.array(lineWordSchema),
  /** Peak levels of the original voice, 0 to 1. Empty when the line has no original voice. */
  waveform: z.array(z.number()),
});
export type Line = z.infer<typeof lineSchema>;

export const speakerSchema = z.object({ name: z.string(), avatarId: avatarIdSchema.nullable() });
export type Speaker = z.infer<typeof speakerSchema>;

export const tempoSchema = z.object({ beatMs: z.number().positive(), beatsPerBar: z.int() });
export type Tempo = z.infer<typeof tempoSchema>;

export const clipSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  titleTranslations: translationsSchema,
  lang: learningLanguageSchema,
  kind: clipKindSchema,
  level: cefrLevelSchema,
  tags: z.array(z.string()),
  durationSec: z.int(),
  lineCount: z.int(),
  /** Width divided by height. */
  aspectRatio: z.number(),
  coverUrl: z.string().nullable(),
  membersOnly: z.boolean(),
  /** True when the clip is members-only and the learner is not a member. */
  isLocked: z.boolean(),
  series: z.object({ id: z.string(), title: z.string(), episodeNumber: z.int() }).nullable(),
  /** The learner's highest overall score on this clip. */
  bestScore: z.int().nullable(),
  ownerId: z.uuid().nullable(),
  status: clipStatusSchema,
});
export type ClipSummary = z.infer<typeof clipSummarySchema>;

export const clipSchema = clipSummarySchema.extend({
  /** Null when the clip is locked, unless the learner has an unfinished work on it. */
  mediaUrl: z.string().nullable(),
  /** The sound without the voices, such as a song's backing music. Withheld like mediaUrl. */
  backgroundUrl: z.string().nullable(),
  speakers: z.array(speakerSchema),
  lines: z.array(lineSchema),
  /** Present for songs. */
  tempo: tempoSchema.nullable(),
});
export type Clip = z.infer<typeof clipSchema>;
