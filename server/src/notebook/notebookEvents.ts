import { normalizeWordText } from '@cuebird/domain/dictionary/wordText';
import type { StudyLanguage } from '@cuebird/domain/languages';
import { MAX_NOTEBOOK_SIZE, type Notebook } from '@cuebird/domain/notebook/notebookEntry';
import { applyNotebookEvents, type NotebookEvent } from '@cuebird/domain/notebook/notebookEvent';
import { and, eq } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import { equalsAny } from '../dictionary/equalsAny';
import { ApiError } from '../http/apiError';
import { addMissingWordIds, removeInvalidWordIds } from './dictionaryLinks';
import {
  describeEntries,
  ENTRY_STATE_COLUMNS,
  isCurrentEntryOf,
  isEntryOf,
} from './notebookQueries';
import { notebookEntries } from './tables';

export async function recordNotebookEvents(
  context: ServerContext,
  learner: Learner,
  studyLanguage: StudyLanguage,
  deviceEvents: NotebookEvent[],
): Promise<Notebook> {
  // An event from a clock that runs ahead would otherwise overrule every later one.
  const nowMs = context.clock.getNow().getTime();
  const events = deviceEvents.map((event) => ({
    ...event,
    occurredAtMs: Math.min(event.occurredAtMs, nowMs),
  }));
  const normalizedTexts = events.map((event) => normalizeWordText(event.text));
  const isChangedEntry = and(
    isEntryOf(learner.id, studyLanguage),
    equalsAny(notebookEntries.normalizedText, normalizedTexts),
  );

  const changedEntries = await context.database.transaction(async (transaction) => {
    // The lock makes two devices of one learner merge one after the other.
    await transaction.select().from(users).where(eq(users.id, learner.id)).for('no key update');
    const storedEntries = await transaction
      .delete(notebookEntries)
      .where(isChangedEntry)
      .returning(ENTRY_STATE_COLUMNS);
    const mergedEntries = applyNotebookEvents(storedEntries, events);
    if (mergedEntries.length === 0) return [];

    const validEntries = await removeInvalidWordIds(transaction, studyLanguage, mergedEntries);
    const entries = await addMissingWordIds(transaction, studyLanguage, validEntries);
    await transaction.insert(notebookEntries).values(
      entries.map((entry) => ({
        ...entry,
        userId: learner.id,
        studyLanguage,
        normalizedText: normalizeWordText(entry.text),
      })),
    );
    const isCurrentEntry = isCurrentEntryOf(learner.id, studyLanguage);
    if ((await transaction.$count(notebookEntries, isCurrentEntry)) > MAX_NOTEBOOK_SIZE) {
      throw new ApiError(409, 'notebookFull', `A notebook holds ${MAX_NOTEBOOK_SIZE} entries`);
    }
    return entries;
  });
  return describeEntries(context, learner, changedEntries);
}
