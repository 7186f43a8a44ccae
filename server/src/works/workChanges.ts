import { getLocalDate, type LocalDate } from '@cuebird/domain/localDate';
import { calculateWorkScores } from '@cuebird/domain/works/report';
import { isUnfinished, selectRoleLines } from '@cuebird/domain/works/work';
import { eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import { getUnlockedClipRow, getVisibleClipRow } from '../clips/clipAccess';
import { listClipLines } from '../clips/clipQueries';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/apiError';
import { enqueueMediaDeletion } from '../media/jobs';
import { enqueueMix } from '../mix/jobs';
import { works, type TakeRow, type WorkRow } from './tables';
import { getOwnWorkRow, getWorkMediaPrefix, listCurrentTakeRows, lockWorkRow } from './workRows';

type NewWork = Pick<WorkRow, 'id' | 'clipId' | 'speaker'>;

export async function checkSpeakerHasLines(
  database: Database,
  clipId: string,
  speaker: string | null,
): Promise<void> {
  if (selectRoleLines(await listClipLines(database, clipId), speaker).length === 0) {
    throw new ApiError(400, 'speakerUnknown', `Clip ${clipId} has no lines for speaker ${speaker}`);
  }
}

/** Starts a work. Repeating the call changes nothing. */
export async function createWork(
  context: ServerContext,
  database: Database,
  learner: Learner,
  newWork: NewWork,
): Promise<WorkRow> {
  const isWork = eq(works.id, newWork.id);
  if ((await database.$count(works, isWork)) === 0) {
    const clip = await getUnlockedClipRow(database, learner, newWork.clipId);
    await checkSpeakerHasLines(database, clip.id, newWork.speaker);
    await database
      .insert(works)
      .values({
        ...newWork,
        userId: learner.id,
        lang: clip.lang,
        status: 'draft',
        startedAsMember: learner.isMember,
        createdAt: context.clock.getNow(),
      })
      .onConflictDoNothing();
  }
  const [work] = await database.select().from(works).where(isWork);
  if (work.userId !== learner.id || work.clipId !== newWork.clipId) {
    throw new ApiError(409, 'idConflict', `id ${newWork.id} belongs to another work`);
  }
  return work;
}

async function listUnrecordedLineIndexes(
  transaction: Database,
  work: WorkRow,
  currentTakes: TakeRow[],
): Promise<number[]> {
  const roleLines = selectRoleLines(await listClipLines(transaction, work.clipId), work.speaker);
  return difference(
    roleLines.map((line) => line.index),
    currentTakes.map((take) => take.lineIndex),
  );
}

/**
 * Totals a finished work and enqueues its mix, once all its takes are scored. The work is reopened
 * if an unscored take proved to be silent and left its line unrecorded. Hold the work's lock.
 */
export async function updateWorkScores(
  context: ServerContext,
  transaction: Database,
  work: WorkRow,
): Promise<void> {
  if (work.status !== 'scoring' || work.overall !== null) return;
  const isWork = eq(works.id, work.id);
  const currentTakes = await listCurrentTakeRows(transaction, work.id);
  if (
    currentTakes.length === 0 ||
    (await listUnrecordedLineIndexes(transaction, work, currentTakes)).length > 0
  ) {
    await transaction
      .update(works)
      .set({ status: 'recording', finishedAt: null, finishedLocalDate: null })
      .where(isWork);
    return;
  }

  const assessments = currentTakes.flatMap((take) => take.assessment ?? []);
  if (assessments.length < currentTakes.length) return;
  const [scoredWork] = await transaction
    .update(works)
    .set({
      ...calculateWorkScores(assessments),
      hasCopiedTake: assessments.some((assessment) => assessment.isCopyOfOriginal),
    })
    .where(isWork)
    .returning();
  for (const feature of context.features)
    await feature.afterWorkScored?.(context, transaction, scoredWork);
  await enqueueMix(transaction, scoredWork);
}

/** Finishes a work. Repeating the call changes nothing. */
export async function finishWork(
  context: ServerContext,
  learner: Learner,
  workId: string,
  localDate?: LocalDate,
): Promise<void> {
  await getOwnWorkRow(context.database, learner, workId);
  await context.database.transaction(async (transaction) => {
    const work = await lockWorkRow(transaction, workId);
    if (!isUnfinished(work)) return;
    await getVisibleClipRow(transaction, learner, work.clipId);
    const unrecordedIndexes = await listUnrecordedLineIndexes(
      transaction,
      work,
      await listCurrentTakeRows(transaction, workId),
    );
    if (unrecordedIndexes.length > 0) {
      throw new ApiError(
        409,
        'linesUnrecorded',
        `No take for lineIndex ${unrecordedIndexes.join(', ')}`,
      );
    }
    const finishedAt = context.clock.getNow();
    const [finishedWork] = await transaction
      .update(works)
      .set({
        status: 'scoring',
        finishedAt,
        finishedLocalDate: localDate ?? getLocalDate(finishedAt, 'utc'),
      })
      .where(eq(works.id, workId))
      .returning();
    await updateWorkScores(context, transaction, finishedWork);
  });
}

export async function deleteWork(
  context: ServerContext,
  learner: Learner,
  workId: string,
): Promise<void> {
  await getOwnWorkRow(context.database, learner, workId);
  await context.database.transaction(async (transaction) => {
    const work = await lockWorkRow(transaction, workId);
    for (const feature of context.features)
      await feature.beforeWorkWithdrawn?.(context, transaction, work);
    await transaction.delete(works).where(eq(works.id, workId));
    await enqueueMediaDeletion(transaction, [getWorkMediaPrefix(work)]);
  });
}
