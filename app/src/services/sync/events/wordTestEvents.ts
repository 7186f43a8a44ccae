import type { EventType } from '../outboxEvent';

export const WORD_TEST_EVENT_TYPES: EventType[] = [];
