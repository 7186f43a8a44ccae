import type { UploadFailure } from '@cuebird/domain/uploads/upload';
import { FfmpegExitError } from '@cuebird/scorer/audio/ffmpeg';

/** Processing stopped for a cause in the upload itself, which a retry would not remove. */
export class UploadFailureError extends Error {
  override name = 'UploadFailureError';

  constructor(
    readonly failure: UploadFailure,
    options?: ErrorOptions,
  ) {
    super(`Upload processing failed with ${JSON.stringify(failure)}`, options);
  }
}

/** Returns a rejection handler that rethrows ffmpeg's refusal of an input as failure. */
export function rethrowAsFailure(failure: UploadFailure): (error: unknown) => never {
  return (error) => {
    throw error instanceof FfmpegExitError
      ? new UploadFailureError(failure, { cause: error })
      : error;
  };
}
