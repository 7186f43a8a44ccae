import { recordActivityEndpoint } from '@cuebird/domain/activity/endpoints';

import type { Feature } from '../feature';
import { defineRoute } from '../http/route';
import { activityEvents } from './tables';

export const activityFeature: Feature = {
  routes: [
    defineRoute(recordActivityEndpoint, async ({ database }, { learner, body }) => {
      const rows = body.events.map((event) => ({ ...event, userId: learner.id }));
      await database.insert(activityEvents).values(rows).onConflictDoNothing();
    }),
  ],
};
