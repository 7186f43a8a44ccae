import { activityEvent } from './events/activityEvents';
import { LESSON_EVENT_TYPES } from './events/lessonEvents';
import { LISTEN_EVENT_TYPES } from './events/listenEvents';
import { NOTEBOOK_EVENT_TYPES } from './events/notebookEvents';
import { WORD_PLAN_EVENT_TYPES } from './events/wordPlanEvents';
import { WORD_TEST_EVENT_TYPES } from './events/wordTestEvents';
import { WORK_EVENT_TYPES } from './events/workEvents';
import type { EventType } from './outboxEvent';

export const EVENT_TYPES: EventType[] = [
  activityEvent,
  ...WORK_EVENT_TYPES,
  ...NOTEBOOK_EVENT_TYPES,
  ...WORD_TEST_EVENT_TYPES,
  ...WORD_PLAN_EVENT_TYPES,
  ...LESSON_EVENT_TYPES,
  ...LISTEN_EVENT_TYPES,
];
