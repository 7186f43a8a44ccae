import {
  getClipLikeEndpoint,
  getHomeEndpoint,
  getSeriesEndpoint,
  listFeedEndpoint,
  listLikedClipsEndpoint,
  recommendClipEndpoint,
  recordFeedViewEndpoint,
  setClipLikeEndpoint,
} from '@cuebird/domain/discovery/endpoints';

import type { Feature } from '../feature';
import { defineRoute } from '../http/route';
import { listFeed, recordFeedView } from './feed';
import { getHome } from './home';
import { getClipLike, listLikedClips, setClipLike } from './likes';
import { recommendClip } from './recommendClip';
import { getSeries } from './seriesQueries';
import { indexClipSounds } from './soundIndex';

export const discoveryFeature: Feature = {
  routes: [
    defineRoute(getHomeEndpoint, (context, { learner, query }) =>
      getHome(context, learner, query.lang),
    ),
    defineRoute(getSeriesEndpoint, (context, { learner, params }) =>
      getSeries(context, learner, params.id),
    ),
    defineRoute(listFeedEndpoint, (context, { learner, query }) =>
      listFeed(context, learner, query),
    ),
    defineRoute(recordFeedViewEndpoint, ({ database }, { learner, body }) =>
      recordFeedView(database, learner, body),
    ),
    defineRoute(getClipLikeEndpoint, ({ database }, { learner, params }) =>
      getClipLike(database, learner, params.id),
    ),
    defineRoute(setClipLikeEndpoint, ({ database }, { learner, params, body }) =>
      setClipLike(database, learner, params.id, body.isLiked),
    ),
    defineRoute(listLikedClipsEndpoint, (context, { learner, query }) =>
      listLikedClips(context, learner, query),
    ),
    defineRoute(recommendClipEndpoint, (context, { learner, body }) =>
      recommendClip(context, learner, body.localDate),
    ),
  ],
  afterClipsChanged: (_context, transaction, clipIds) => indexClipSounds(transaction, clipIds),
};
