import type { EventType } from '../outboxEvent';

export const WORK_EVENT_TYPES: EventType[] = [];
