import { z } from 'zod';

import { learnerSummarySchema } from '../community/learners';
import { cefrLevelSchema, learningLanguageSchema } from '../languages';
import { createTextSchema, subtitleLineSchema, validLineSchema } from '../subtitles/subtitleLine';
import { MAX_LINE_COUNT, MAX_TITLE_LENGTH, UPLOAD_TYPES } from './limits';

export const uploadTypeSchema = z.enum(UPLOAD_TYPES);

const uploadStateSchema = z.enum([
  'uploading',
  'processing',
  'failed',
  'pending',
  'approved',
  'rejected',
]);
export type UploadState = z.infer<typeof uploadStateSchema>;

export function isProcessed(state: UploadState): boolean {
  return state === 'pending' || state === 'approved' || state === 'rejected';
}

/** Why processing failed, with the values that the creator needs to correct it. */
const uploadFailureSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.enum([
      'mediaUnreadable',
      'videoTrackMissing',
      'audioTrackMissing',
      'backgroundUnreadable',
      'linesNotPronounceable',
      'processingError',
    ]),
  }),
  z.object({ code: z.enum(['mediaTooLong', 'linesPastEnd']), durationMs: z.int() }),
  z.object({ code: z.literal('pageUnreadable'), pageNumber: z.int() }),
]);
export type UploadFailure = z.infer<typeof uploadFailureSchema>;

/** What a creator enters and can later edit. A picture book has one line for each page. */
export const uploadFieldsSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'titleRequired'),
  lang: learningLanguageSchema,
  level: cefrLevelSchema,
  lines: z.array(validLineSchema).min(1, 'linesRequired').max(MAX_LINE_COUNT, 'tooManyLines'),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const uploadSummarySchema = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  type: uploadTypeSchema,
  title: z.string(),
  lang: learningLanguageSchema,
  level: cefrLevelSchema,
  state: uploadStateSchema,
  /** The moderator's reason, when state is `rejected`. */
  reason: z.string().nullable(),
  failure: uploadFailureSchema.nullable(),
  sizeBytes: z.int(),
  /** The tus resource that receives the files, one after another. */
  contentUrl: z.string(),
  coverUrl: z.string().nullable(),
  /** Null until the media has been probed. */
  durationMs: z.int().nullable(),
  lineCount: z.int(),
  /** Increases with each edit. */
  revision: z.int(),
  updatedAt: z.iso.datetime(),
});
export type UploadSummary = z.infer<typeof uploadSummarySchema>;

/** A clip made from the upload, or its episode when the upload is audio. */
const uploadOutputSchema = z.object({
  id: z.string(),
  /** The part of the uploaded media that it covers. */
  startMs: z.int(),
  endMs: z.int(),
  lineCount: z.int(),
  mediaUrl: z.string(),
  coverUrl: z.string().nullable(),
  backgroundUrl: z.string().nullable(),
});
export type UploadOutput = z.infer<typeof uploadOutputSchema>;

export const uploadSchema = uploadSummarySchema.extend({
  owner: learnerSummarySchema,
  /** The media of the first output. Null until the upload has been processed. */
  fileUrl: z.string().nullable(),
  lines: z.array(subtitleLineSchema),
  outputs: z.array(uploadOutputSchema),
});
export type Upload = z.infer<typeof uploadSchema>;
