import {
  activityEventSchema,
  MAX_ACTIVITY_BATCH_SIZE,
  recordActivityEndpoint,
  type ActivityEvent,
} from '@cuebird/domain/activity/endpoints';

import type { EventType } from '../outboxEvent';

export const activityEvent: EventType<Omit<ActivityEvent, 'id' | 'localDate'>> = {
  kind: 'activity',
  label: { en: 'Study time', zh: '学习时长' },
  schema: activityEventSchema.omit({ id: true, localDate: true }),
  maxBatchSize: MAX_ACTIVITY_BATCH_SIZE,
  async send({ api }, outboxEvents) {
    const events = outboxEvents.map(({ id, localDate, payload }) => ({
      id,
      localDate,
      ...payload,
    }));
    await api.call(recordActivityEndpoint, { body: { events } });
  },
};
