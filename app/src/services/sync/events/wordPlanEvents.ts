import type { EventType } from '../outboxEvent';

export const WORD_PLAN_EVENT_TYPES: EventType[] = [];
