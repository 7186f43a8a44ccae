import type { EventType } from '../outboxEvent';

export const NOTEBOOK_EVENT_TYPES: EventType[] = [];
