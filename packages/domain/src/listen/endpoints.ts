import { z } from 'zod';

import { defineEndpoint, slugParamsSchema } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pages';
import { learningLanguageSchema } from '../languages';
import {
  channelSchema,
  channelThemeSchema,
  episodeSchema,
  episodeSummarySchema,
  listedEpisodeSchema,
} from './episode';
import { episodeProgressSchema } from './progress';

const channelListSchema = createPageSchema(channelSchema).extend({
  /** The episode that the learner left unfinished last, or else an unheard one near their level. */
  suggestedEpisode: episodeSummarySchema.nullable(),
});
export type ChannelList = z.infer<typeof channelListSchema>;

export const listChannelsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/channels',
  summary: "List the listening channels. lang defaults to the learner's language",
  access: 'learner',
  query: z.object({ lang: learningLanguageSchema.optional() }),
  response: channelListSchema,
});

const episodeListQuerySchema = pageQuerySchema.extend({
  lang: learningLanguageSchema.optional(),
  theme: channelThemeSchema.optional(),
  /** With `omit`, each transcript is empty. */
  transcripts: z.enum(['include', 'omit']).default('include'),
});
export type EpisodeListQuery = z.infer<typeof episodeListQuerySchema>;

export const listEpisodesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/episodes',
  summary: "List public episodes and the learner's own. lang defaults to the learner's language",
  access: 'learner',
  query: episodeListQuerySchema,
  response: createPageSchema(listedEpisodeSchema),
});

export const getEpisodeEndpoint = defineEndpoint({
  method: 'GET',
  path: '/episodes/:id',
  summary: 'Get an episode with its timed lines. A locked episode answers 403',
  access: 'learner',
  params: slugParamsSchema,
  response: episodeSchema,
});

export const saveEpisodeProgressEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/episodes/:id/progress',
  summary: "Merge a device's position and heard mark with the stored ones",
  access: 'learner',
  params: slugParamsSchema,
  body: episodeProgressSchema,
  response: episodeProgressSchema,
});
