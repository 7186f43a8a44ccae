import {
  getPublicationEndpoint,
  getPublicWorkEndpoint,
  listPublicWorksEndpoint,
  setPublicationEndpoint,
  setWorkLikeEndpoint,
} from '@cuebird/domain/community/publications';

import { defineRoute } from '../http/route';
import { getPublicWork, listPublicWorks } from './feed';
import { setWorkLike } from './likes';
import { getPublication, publishWork, unpublishWork } from './publishing';

export const publicationRoutes = [
  defineRoute(getPublicationEndpoint, (context, { learner, params }) =>
    getPublication(context, learner, params.id),
  ),
  defineRoute(setPublicationEndpoint, async (context, { learner, params, body }) => {
    if (body.isPublished) await publishWork(context, learner, params.id);
    else await unpublishWork(context, learner, params.id);
    return getPublication(context, learner, params.id);
  }),
  defineRoute(listPublicWorksEndpoint, (context, { learner, query }) =>
    listPublicWorks(context, learner, query),
  ),
  defineRoute(getPublicWorkEndpoint, (context, { learner, params }) =>
    getPublicWork(context, learner, params.id),
  ),
  defineRoute(setWorkLikeEndpoint, async (context, { learner, params, body }) => {
    await setWorkLike(context, learner, params.id, body.isLiked);
    return getPublicWork(context, learner, params.id);
  }),
];
