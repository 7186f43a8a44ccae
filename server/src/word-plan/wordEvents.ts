import { studyLanguageSchema } from '@cuebird/domain/languages';
import type { LocalDate } from '@cuebird/domain/localDate';
import type { WordEvent } from '@cuebird/domain/word-plan/planEvent';
import { getProgressState, replayWordEvents } from '@cuebird/domain/word-plan/wordProgress';
import { and, eq } from 'drizzle-orm';
import { chunk, groupBy, uniq } from 'es-toolkit';

import { users } from '../accounts/tables';
import type { Database } from '../database/connection';
import { equalsAny } from '../dictionary/equalsAny';
import { wordEvents, wordProgress } from './tables';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_STATEMENT = 2000;

/** Serializes a learner's merges, so that each replay sees the events of every other device. */
export async function lockWordProgress(transaction: Database, userId: string): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
}

/** Stores the events that are not stored yet and updates the progress of their words. */
export async function mergeWordEvents(
  transaction: Database,
  userId: string,
  events: WordEvent[],
): Promise<void> {
  await lockWordProgress(transaction, userId);
  for (const batch of chunk(events, ROWS_PER_STATEMENT)) {
    const rows = batch.map((event) => ({
      userId,
      ...event,
      occurredAt: new Date(event.occurredAt),
    }));
    await transaction.insert(wordEvents).values(rows).onConflictDoNothing();
  }
  await rebuildProgress(transaction, userId, uniq(events.map((event) => event.wordId)));
}

/** Replaces the progress of wordIds with the replay of their events. Needs lockWordProgress. */
export async function rebuildProgress(
  transaction: Database,
  userId: string,
  wordIds: string[],
): Promise<void> {
  for (const batchIds of chunk(wordIds, ROWS_PER_STATEMENT)) {
    const eventRows = await transaction
      .select()
      .from(wordEvents)
      .where(and(eq(wordEvents.userId, userId), equalsAny(wordEvents.wordId, batchIds)));
    const events = eventRows.map((row) => ({ ...row, occurredAt: row.occurredAt.toISOString() }));
    const progressRows = Object.entries(groupBy(events, (event) => event.wordId)).flatMap(
      ([wordId, eventsOfWord]) => {
        const progress = replayWordEvents(eventsOfWord);
        if (!progress) return [];
        const studyLanguage = studyLanguageSchema.parse(wordId.split(':')[0]);
        return { userId, wordId, studyLanguage, state: getProgressState(progress), ...progress };
      },
    );

    await transaction
      .delete(wordProgress)
      .where(and(eq(wordProgress.userId, userId), equalsAny(wordProgress.wordId, batchIds)));
    if (progressRows.length > 0) await transaction.insert(wordProgress).values(progressRows);
  }
}

/** Makes words missed in a test due by the next day. A word that is still new stays new. */
export async function rescheduleMissedWords(
  transaction: Database,
  userId: string,
  wordIds: string[],
  test: { testId: string; localDate: LocalDate; finishedAt: Date },
): Promise<void> {
  const events = wordIds.map((wordId): WordEvent => ({
    id: test.testId,
    kind: 'missedInTest',
    wordId,
    localDate: test.localDate,
    occurredAt: test.finishedAt.toISOString(),
  }));
  await mergeWordEvents(transaction, userId, events);
}
