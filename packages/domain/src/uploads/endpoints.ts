import { z } from 'zod';

import { defineEndpoint, uuidParamsSchema } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pages';
import { cefrLevelSchema } from '../languages';
import { MAX_COVER_BYTES } from './limits';
import { uploadFieldsSchema, uploadSchema, uploadSummarySchema, uploadTypeSchema } from './upload';

const fileSizeSchema = z.int().positive();

const newUploadSchema = uploadFieldsSchema.extend({
  id: z.uuid(),
  type: uploadTypeSchema,
  level: cefrLevelSchema.default('B1'),
  /** The size of the media file, or of each page image of a picture book. */
  fileSizesBytes: z.array(fileSizeSchema).min(1),
  /** The size of a video's music-and-effects track, which is sent after the video. */
  backgroundSizeBytes: fileSizeSchema.optional(),
  /** The creator declares that they hold the rights to the material. */
  hasRights: z.literal(true),
});
export type NewUpload = z.infer<typeof newUploadSchema>;

export const createUploadEndpoint = defineEndpoint({
  method: 'POST',
  path: '/uploads',
  summary: 'Open a resumable upload. Send its files to contentUrl with tus',
  access: 'learner',
  body: newUploadSchema,
  response: uploadSchema,
});

export const listUploadsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/uploads',
  summary: "List the learner's uploads, newest first",
  access: 'learner',
  query: pageQuerySchema,
  response: createPageSchema(uploadSummarySchema),
});

const storageUsageSchema = z.object({ usedBytes: z.int(), quotaBytes: z.int() });
export type StorageUsage = z.infer<typeof storageUsageSchema>;

export const getStorageUsageEndpoint = defineEndpoint({
  method: 'GET',
  path: '/uploads/storage',
  summary: "Get the total size of the learner's uploads and the quota for them",
  access: 'learner',
  response: storageUsageSchema,
});

export const getUploadEndpoint = defineEndpoint({
  method: 'GET',
  path: '/uploads/:id',
  summary: 'Get an upload with its lines and media, as its owner or a moderator',
  access: 'learner',
  params: uuidParamsSchema,
  response: uploadSchema,
});

export const editUploadEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/uploads/:id',
  summary: 'Edit an upload, or retry a failed one. An edit is moderated again',
  access: 'learner',
  params: uuidParamsSchema,
  body: uploadFieldsSchema,
  response: uploadSchema,
});

export const setUploadCoverEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/uploads/:id/cover',
  summary: 'Replace the default cover with a JPEG, PNG or WebP image. It is moderated again',
  access: 'learner',
  params: uuidParamsSchema,
  multipart: { fields: z.object({}), fileField: 'image', maxFileBytes: MAX_COVER_BYTES },
  response: uploadSchema,
});

export const deleteUploadEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/uploads/:id',
  summary: 'Cancel or delete an upload with its files',
  access: 'learner',
  params: uuidParamsSchema,
});
