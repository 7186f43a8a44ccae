import { selectCurrentTakes } from '@cuebird/domain/works/work';
import { and, eq, inArray } from 'drizzle-orm';
import { compact, sortBy } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../http/apiError';
import { enqueueMediaDeletion } from '../media/jobs';
import { getAccountMediaPrefix } from '../media/mediaStore';
import { takes, works, type TakeRow, type WorkRow } from './tables';

export async function getOwnWorkRow(
  database: Database,
  learner: Learner,
  workId: string,
): Promise<WorkRow> {
  const [work] = await database
    .select()
    .from(works)
    .where(and(eq(works.id, workId), eq(works.userId, learner.id)));
  if (!work) throw createNotFoundError('work', workId);
  return work;
}

/** Reloads a work and holds its row lock, which serializes all changes to it and its takes. */
export async function lockWorkRow(transaction: Database, workId: string): Promise<WorkRow> {
  const [work] = await transaction
    .select()
    .from(works)
    .where(eq(works.id, workId))
    .for('no key update');
  if (!work) throw createNotFoundError('work', workId);
  return work;
}

export function listTakeRows(database: Database, workId: string): Promise<TakeRow[]> {
  return database
    .select()
    .from(takes)
    .where(eq(takes.workId, workId))
    .orderBy(takes.sequenceNumber);
}

/** Lists the take that counts for each recorded line, in line order. */
export async function listCurrentTakeRows(database: Database, workId: string): Promise<TakeRow[]> {
  const currentTakes = selectCurrentTakes(await listTakeRows(database, workId));
  return sortBy([...currentTakes.values()], ['lineIndex']);
}

export function getWorkMediaPrefix(work: WorkRow): string {
  return `${getAccountMediaPrefix(work.userId)}/works/${work.id}`;
}

/** Deletes those of the works that hold no audible take, as when their invitation has ended. */
export async function deleteEmptyDrafts(
  transaction: Database,
  workIds: (string | null)[],
): Promise<void> {
  const deletedWorks = await transaction
    .delete(works)
    .where(and(inArray(works.id, compact(workIds)), eq(works.status, 'draft')))
    .returning();
  await enqueueMediaDeletion(transaction, deletedWorks.map(getWorkMediaPrefix));
}
