import { sortLines } from '@cuebird/domain/subtitles/lineEditing';
import type { SubtitleLine } from '@cuebird/domain/subtitles/subtitleLine';
import { MAX_MEDIA_DURATION_MS } from '@cuebird/domain/uploads/limits';
import { createPageLines } from '@cuebird/domain/uploads/pageLines';
import { findTimingProblem } from '@cuebird/domain/uploads/timing';
import type { UploadFields } from '@cuebird/domain/uploads/upload';

import { ApiError } from '../http/apiError';
import type { UploadRow } from './tables';

/** Returns the lines to store for an upload, or throws when they cannot belong to its files. */
export function arrangeLines(
  upload: Pick<UploadRow, 'type' | 'fileSizesBytes' | 'durationMs'>,
  { lines, lang }: UploadFields,
): SubtitleLine[] {
  if (upload.type === 'picturebook') {
    const pageCount = upload.fileSizesBytes.length;
    if (lines.length !== pageCount) {
      const message = `lines must have one entry for each of ${pageCount} pages, got ${lines.length}`;
      throw new ApiError(400, 'invalidRequest', message);
    }
    return createPageLines(lines, lang);
  }

  const timingProblem = findTimingProblem(lines, upload.durationMs);
  if (timingProblem) {
    const message =
      timingProblem === 'mediaTooLong'
        ? `The media and its lines are limited to ${MAX_MEDIA_DURATION_MS} ms`
        : `Each startMs must lie before the end of the media at ${upload.durationMs} ms`;
    throw new ApiError(422, timingProblem, message);
  }
  return sortLines(lines);
}
