export type UploadErrorCode =
  | 'subtitlesUnreadable'
  | 'uploadTooLarge'
  | 'storageQuotaExceeded'
  | 'tooManyPages'
  | 'mediaTooLong'
  | 'linesPastEnd'
  | 'coverUnreadable'
  | 'uploadNotReviewable'
  | 'uploadEdited'
  | 'reportsAlreadyResolved';
