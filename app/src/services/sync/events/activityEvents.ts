import {
  activityEventSchema,
  MAX_ACTIVITY_BATCH_SIZE,
  recordActivityEndpoint,
  type ActivityEvent,
} from '@cuebird/domain/activity/endpoints';
import { STUDY_PROGRESS_ENDPOINTS } from '@cuebird/domain/study-plan/endpoints';

import { invalidateEndpoints } from '@/data/endpointHooks';

import type { EventType } from '../outboxEvent';

export const activityEvent: EventType<Omit<ActivityEvent, 'id' | 'localDate'>> = {
  kind: 'activity',
  label: { en: 'Study time', zh: '学习时长' },
  schema: activityEventSchema.omit({ id: true, localDate: true }),
  maxBatchSize: MAX_ACTIVITY_BATCH_SIZE,
  async send({ api, queryClient }, outboxEvents) {
    const events = outboxEvents.map(({ id, localDate, payload }) => ({
      id,
      localDate,
      ...payload,
    }));
    await api.call(recordActivityEndpoint, { body: { events } });
    await invalidateEndpoints(queryClient, STUDY_PROGRESS_ENDPOINTS);
  },
};
