import { z } from 'zod';

export const MAX_LINE_DURATION_MS = 15_000;
export const MAX_LINE_TEXT_LENGTH = 200;
export const MAX_TRANSLATION_LENGTH = 400;
export const MAX_SPEAKER_LENGTH = 30;

/** One cue of a subtitle file, as plain text. Its rows are separated by "\n". */
export const cueSchema = z.object({
  startMs: z.int(),
  endMs: z.int(),
  text: z.string(),
  /** Empty when the file names no speaker. */
  speaker: z.string(),
});

/** A line as its creator edits it, before the server prepares it for scoring. */
export const subtitleLineSchema = cueSchema.extend({
  /** Empty when the line has no translation. */
  translation: z.string(),
});
export type SubtitleLine = z.infer<typeof subtitleLineSchema>;

export const droppedCueSchema = z.object({
  /** Null when the cue's time is unreadable. */
  startMs: z.int().nullable(),
  text: z.string(),
  reason: z.enum(['invalidTime', 'noSpeech', 'onScreenText', 'repeated', 'otherLanguage']),
});
export type DroppedCue = z.infer<typeof droppedCueSchema>;

/** Replaces line breaks, control characters and runs of white space with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Returns the schema of typed text that is stored on one row. Messages are keys of form errors. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(collapseWhitespace).max(maxLength, 'textTooLong');
}

const lineTextFieldsSchema = z.object({
  text: createTextSchema(MAX_LINE_TEXT_LENGTH).min(1, 'textRequired'),
  speaker: createTextSchema(MAX_SPEAKER_LENGTH).default(''),
  translation: createTextSchema(MAX_TRANSLATION_LENGTH).default(''),
});

/** The rules that a line must meet to be recorded and scored. */
export const validLineSchema = lineTextFieldsSchema
  .extend({ startMs: z.int().min(0), endMs: z.int() })
  .refine((line) => line.endMs > line.startMs, { path: ['endMs'], error: 'endBeforeStart' })
  .refine((line) => line.endMs - line.startMs <= MAX_LINE_DURATION_MS, {
    path: ['endMs'],
    error: 'lineTooLong',
  });
