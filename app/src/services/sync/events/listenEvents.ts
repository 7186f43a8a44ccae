import type { EventType } from '../outboxEvent';

export const LISTEN_EVENT_TYPES: EventType[] = [];
