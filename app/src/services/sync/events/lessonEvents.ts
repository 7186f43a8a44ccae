import type { EventType } from '../outboxEvent';

export const LESSON_EVENT_TYPES: EventType[] = [];
