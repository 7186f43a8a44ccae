export type UploadErrorCode = never;
