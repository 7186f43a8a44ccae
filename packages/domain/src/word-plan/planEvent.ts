import { z } from 'zod';

import { wordIdSchema } from '../dictionary/word';
import { studyLanguageSchema } from '../languages';
import { deviceTimeSchema, localDateSchema } from '../localDate';
import { GRADES } from './memoryModel';

/** `known` retires a word, `reset` makes it new again, and `undo` cancels undoneEventId. */
const DEVICE_EVENT_KINDS = [...GRADES, 'known', 'reset', 'undo'] as const;
/** The server records these for the quick check and the Test Builder. */
const SERVER_EVENT_KINDS = ['skipped', 'missedInTest'] as const;
export const WORD_EVENT_KINDS = [...DEVICE_EVENT_KINDS, ...SERVER_EVENT_KINDS] as const;

export const cardEventSchema = z.object({
  id: z.uuid(),
  kind: z.enum(DEVICE_EVENT_KINDS),
  wordId: wordIdSchema,
  localDate: localDateSchema,
  occurredAt: deviceTimeSchema,
  undoneEventId: z.uuid().nullish(),
});
export type CardEvent = z.infer<typeof cardEventSchema>;

/** One fact about one word. A word's progress is the replay of its events. */
export interface WordEvent extends Omit<CardEvent, 'kind'> {
  kind: (typeof WORD_EVENT_KINDS)[number];
}

/** The device reports a completed day, so that a later merge cannot take the tick away. */
export const dayCompletedEventSchema = z.object({
  kind: z.literal('dayCompleted'),
  studyLanguage: studyLanguageSchema,
  localDate: localDateSchema,
});

export const planEventSchema = z.discriminatedUnion('kind', [
  cardEventSchema,
  dayCompletedEventSchema,
]);
export type PlanEvent = z.infer<typeof planEventSchema>;
