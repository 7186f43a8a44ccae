import { previewSubtitlesEndpoint } from '@cuebird/domain/subtitles/endpoints';

import { ApiError } from '../http/apiError';
import { defineRoute } from '../http/route';
import { previewSubtitles } from './previewSubtitles';

export const subtitleRoutes = [
  defineRoute(previewSubtitlesEndpoint, async (_context, { fields, file }) => {
    const preview = await previewSubtitles(file.bytes, fields.lang);
    if (preview.cues.length === 0) {
      const message =
        'subtitleFile has no SRT, WebVTT, ASS/SSA or LRC cue with text and valid times';
      throw new ApiError(422, 'subtitlesUnreadable', message);
    }
    return preview;
  }),
];
