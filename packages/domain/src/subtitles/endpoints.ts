import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { learningLanguageSchema } from '../languages';
import { cueSchema, droppedCueSchema, subtitleLineSchema } from './subtitleLine';

export const MAX_SUBTITLE_FILE_BYTES = 2_000_000;

const subtitlePreviewSchema = z.object({
  cues: z.array(cueSchema),
  lines: z.array(subtitleLineSchema),
  droppedCues: z.array(droppedCueSchema),
});
export type SubtitlePreview = z.infer<typeof subtitlePreviewSchema>;

export const previewSubtitlesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/subtitles/preview',
  summary: 'Parse an SRT, WebVTT, ASS/SSA or LRC file into cues and dubbing lines',
  access: 'learner',
  multipart: {
    fields: z.object({ lang: learningLanguageSchema }),
    fileField: 'subtitleFile',
    maxFileBytes: MAX_SUBTITLE_FILE_BYTES,
  },
  response: subtitlePreviewSchema,
});
