import type { PlanEvent } from '@cuebird/domain/word-plan/planEvent';

import type { Database } from '../database/connection';
import { filterStoredWordIds } from '../dictionary/wordLookup';
import { completedWordDays } from './tables';
import { mergeWordEvents } from './wordEvents';

/** Ignores answers to words outside the dictionary, such as a notebook entry without a meaning. */
export async function recordPlanEvents(
  database: Database,
  userId: string,
  events: PlanEvent[],
): Promise<void> {
  const cardEvents = events.filter((event) => event.kind !== 'dayCompleted');
  const dayEvents = events.filter((event) => event.kind === 'dayCompleted');
  const wordIds = cardEvents.map((event) => event.wordId);
  const storedWordIds = await filterStoredWordIds(database, wordIds);

  await database.transaction(async (transaction) => {
    const acceptedEvents = cardEvents.filter((event) => storedWordIds.has(event.wordId));
    await mergeWordEvents(transaction, userId, acceptedEvents);
    if (dayEvents.length === 0) return;
    const dayRows = dayEvents.map((event) => ({ ...event, userId }));
    await transaction.insert(completedWordDays).values(dayRows).onConflictDoNothing();
  });
}
