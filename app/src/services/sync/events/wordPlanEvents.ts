import {
  MAX_PLAN_EVENT_BATCH_SIZE,
  recordPlanEventsEndpoint,
} from '@cuebird/domain/word-plan/endpoints';
import { cardEventSchema, dayCompletedEventSchema } from '@cuebird/domain/word-plan/planEvent';
import { z } from 'zod';

import type { EventType } from '../outboxEvent';

const payloadSchema = z.discriminatedUnion('kind', [
  cardEventSchema.omit({ id: true, localDate: true, occurredAt: true }),
  dayCompletedEventSchema.omit({ localDate: true }),
]);

export const wordPlanEvent: EventType<z.infer<typeof payloadSchema>> = {
  kind: 'wordPlan',
  label: { en: 'Word card answer', zh: '单词卡片作答' },
  schema: payloadSchema,
  maxBatchSize: MAX_PLAN_EVENT_BATCH_SIZE,
  async send({ api }, outboxEvents) {
    const events = outboxEvents.map(({ id, localDate, createdAt, payload }) => ({
      id,
      localDate,
      occurredAt: createdAt,
      ...payload,
    }));
    await api.call(recordPlanEventsEndpoint, { body: { events } });
  },
};

export const WORD_PLAN_EVENT_TYPES: EventType[] = [wordPlanEvent];
