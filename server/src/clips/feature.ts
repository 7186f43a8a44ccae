import { getClipEndpoint, listClipsEndpoint } from '@cuebird/domain/clips/endpoints';

import type { Feature } from '../feature';
import { defineRoute } from '../http/route';
import { getClip, listClips } from './clipQueries';
import { importClips } from './importClips';

export const clipsFeature: Feature = {
  routes: [
    defineRoute(listClipsEndpoint, (context, { learner, query }) =>
      listClips(context, learner, query),
    ),
    defineRoute(getClipEndpoint, (context, { learner, params }) =>
      getClip(context, learner, params.id),
    ),
  ],
  importContent: importClips,
};
