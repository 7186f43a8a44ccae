import {
  getEpisodeEndpoint,
  listChannelsEndpoint,
  listEpisodesEndpoint,
  saveEpisodeProgressEndpoint,
} from '@cuebird/domain/listen/endpoints';

import type { Feature } from '../feature';
import { defineRoute } from '../http/route';
import { listChannels } from './channels';
import { getEpisode, listEpisodes } from './episodeQueries';
import { importEpisodes } from './importEpisodes';
import { saveProgress } from './saveProgress';

export const listenFeature: Feature = {
  routes: [
    defineRoute(listChannelsEndpoint, (context, { learner, query }) =>
      listChannels(context.database, learner, query.lang ?? learner.learnLang),
    ),
    defineRoute(listEpisodesEndpoint, (context, { learner, query }) =>
      listEpisodes(context, learner, query),
    ),
    defineRoute(getEpisodeEndpoint, (context, { learner, params }) =>
      getEpisode(context, learner, params.id),
    ),
    defineRoute(saveEpisodeProgressEndpoint, (context, { learner, params, body }) =>
      saveProgress(context, learner, params.id, body),
    ),
  ],
  importContent: importEpisodes,
};
