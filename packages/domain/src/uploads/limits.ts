export const MEGABYTE = 1_000_000;

export const UPLOAD_TYPES = ['video', 'short', 'audio', 'picturebook'] as const;
export type UploadType = (typeof UPLOAD_TYPES)[number];

export function isVideoType(type: UploadType): boolean {
  return type === 'video' || type === 'short';
}

/** The limit on the media file, or on all the pages of a picture book together. */
export const MAX_UPLOAD_BYTES: Record<UploadType, number> = {
  video: 500 * MEGABYTE,
  short: 500 * MEGABYTE,
  audio: 100 * MEGABYTE,
  picturebook: 100 * MEGABYTE,
};
export const MAX_BACKGROUND_BYTES = 100 * MEGABYTE;
export const MAX_COVER_BYTES = 20 * MEGABYTE;
/** React Native encodes each request body as base64 in JavaScript, so chunks stay small. */
export const UPLOAD_CHUNK_BYTES = 2 * MEGABYTE;

export const MAX_MEDIA_DURATION_MS = 60 * 60_000;
export const MAX_PAGE_COUNT = 100;
export const MAX_LINE_COUNT = 2000;
export const MAX_TITLE_LENGTH = 80;
export const MAX_REASON_LENGTH = 300;

/** An unfinished or failed upload is deleted after this many days without activity. */
export const ABANDONED_UPLOAD_DAYS = 7;
