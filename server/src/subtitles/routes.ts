import { previewSubtitlesEndpoint } from '@cuebird/domain/subtitles/endpoints';

import { ApiError } from '../http/apiError';
import { defineRoute } from '../http/route';
import { consumeRateLimit, type RateLimit } from '../rate-limits/rateLimits';

/** Parsing runs on the API's event loop. */
const PREVIEW_LIMIT: RateLimit = {
  name: 'Previewing subtitles',
  maxCount: 100,
  windowSec: 60 * 60,
  errorCode: 'rateLimited',
};

export const subtitleRoutes = [
  defineRoute(previewSubtitlesEndpoint, async (context, { learner, fields, file }) => {
    await consumeRateLimit(context, PREVIEW_LIMIT, learner.id);
    // The parsers and their encoding and language models are slow to load.
    const { previewSubtitles } = await import('./previewSubtitles');
    const preview = await previewSubtitles(file.bytes, fields.lang);
    if (preview.cues.length === 0) {
      const message =
        'subtitleFile has no SRT, WebVTT, ASS/SSA or LRC cue with text and valid times';
      throw new ApiError(422, 'subtitlesUnreadable', message);
    }
    return preview;
  }),
];
