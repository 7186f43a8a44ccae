import { lineSchema } from '@cuebird/domain/clips/clip';
import { getLocalDate } from '@cuebird/domain/localDate';
import type { TakeFields } from '@cuebird/domain/works/endpoints';
import { isUnfinished, selectRoleLines, type Take } from '@cuebird/domain/works/work';
import { eq, sql } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';

import type { Learner } from '../accounts/learners';
import { isClipVisible } from '../clips/clipAccess';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError, createNotFoundError } from '../http/apiError';
import { enqueueJob } from '../jobs/job';
import { takes, works, type TakeRow, type WorkRow } from './tables';
import {
  convertToTake,
  createUnreadableAudioError,
  scoreNewRecording,
  UNSCORED_RESULT,
} from './takeResults';
import {
  findScoringTarget,
  findTakeWithWork,
  recordTakeSounds,
  rescoreTake,
  scoreTakeJob,
  type ScoringTarget,
} from './takeScoring';
import { getOwnWorkRow, getWorkMediaPrefix, lockWorkRow } from './workRows';

/** The extension to store, by detected format. Android writes m4a files with an MP4 brand. */
const AUDIO_EXTENSIONS: Partial<Record<string, string>> = {
  m4a: 'm4a',
  mp4: 'm4a',
  '3gp': 'm4a',
  webm: 'webm',
  opus: 'ogg',
  ogg: 'ogg',
  wav: 'wav',
};

function checkWorkIsUnfinished(work: WorkRow): void {
  if (!isUnfinished(work))
    throw new ApiError(409, 'workAlreadyFinished', `Work ${work.id} has status ${work.status}`);
}

async function getRecordableTarget(
  database: Database,
  learner: Learner,
  work: WorkRow,
  lineIndex: number,
): Promise<ScoringTarget> {
  const target = await findScoringTarget(database, work, lineIndex);
  if (!target || selectRoleLines([target.line], work.speaker).length === 0) {
    throw new ApiError(
      400,
      'lineNotRecordable',
      `lineIndex ${lineIndex} is not a line of work ${work.id}`,
    );
  }
  if (!isClipVisible(target.clip, learner)) throw createNotFoundError('clip', work.clipId);
  return target;
}

async function findTake(database: Database, takeId: string): Promise<TakeRow | undefined> {
  const [take] = await database.select().from(takes).where(eq(takes.id, takeId));
  return take;
}

/** Returns the stored row, which is that of a concurrent request if it used the same id first. */
async function insertTake(
  context: ServerContext,
  columns: typeof takes.$inferInsert,
): Promise<TakeRow | undefined> {
  return context.database.transaction(async (transaction) => {
    const work = await lockWorkRow(transaction, columns.workId);
    const [take] = await transaction
      .insert(takes)
      .values(columns)
      .onConflictDoNothing()
      .returning();
    if (!take) return findTake(transaction, columns.id);
    checkWorkIsUnfinished(work);
    if (work.status === 'draft' && take.status !== 'noSpeech') {
      await transaction.update(works).set({ status: 'recording' }).where(eq(works.id, work.id));
    }
    await recordTakeSounds(transaction, work, take);
    if (take.status === 'unscored')
      await enqueueJob(transaction, scoreTakeJob, { takeId: take.id });
    return take;
  });
}

interface ReceivedTake {
  fields: TakeFields;
  audio: Buffer;
  /** An overloaded API leaves scoring to the worker. */
  isOverloaded: boolean;
}

async function storeNewTake(
  context: ServerContext,
  learner: Learner,
  work: WorkRow,
  { fields, audio, isOverloaded }: ReceivedTake,
): Promise<TakeRow | undefined> {
  checkWorkIsUnfinished(work);
  const { line, mode } = await getRecordableTarget(
    context.database,
    learner,
    work,
    fields.lineIndex,
  );
  const extension = AUDIO_EXTENSIONS[(await fileTypeFromBuffer(audio))?.ext ?? ''];
  if (!extension) throw createUnreadableAudioError();
  const { preparedText, reference } = line;
  const result = isOverloaded
    ? UNSCORED_RESULT
    : await scoreNewRecording(context, { audio, preparedText, reference, mode });

  const audioKey = `${getWorkMediaPrefix(work)}/${fields.id}.${extension}`;
  const createdAt = context.clock.getNow();
  const localDate = fields.localDate ?? getLocalDate(createdAt, 'utc');
  await context.mediaStore.writeFile(audioKey, audio);
  try {
    return await insertTake(context, {
      ...fields,
      ...result,
      line: lineSchema.parse(line),
      audioKey,
      localDate,
      createdAt,
    });
  } catch (error) {
    // The work was finished or deleted during scoring. After any other error the client resends.
    if (error instanceof ApiError) await context.mediaStore.deleteRecursively(audioKey);
    throw error;
  }
}

/** Stores and scores a take. A take that was sent before is returned as it is stored. */
export function submitTake(
  context: ServerContext,
  learner: Learner,
  fields: TakeFields,
  audio: Buffer,
): Promise<Take> {
  return context.takeQueue.enqueue(audio.length, async (isOverloaded) => {
    const work = await getOwnWorkRow(context.database, learner, fields.workId);
    const take =
      (await findTake(context.database, fields.id)) ??
      (await storeNewTake(context, learner, work, { fields, audio, isOverloaded }));
    if (take?.workId !== work.id || take.lineIndex !== fields.lineIndex) {
      throw new ApiError(409, 'idConflict', `id ${fields.id} belongs to another take`);
    }
    return convertToTake(context, take);
  });
}

async function getOwnTake(
  context: ServerContext,
  learner: Learner,
  takeId: string,
): Promise<{ take: TakeRow; work: WorkRow }> {
  const row = await findTakeWithWork(context.database, takeId);
  if (row?.work.userId !== learner.id) throw createNotFoundError('take', takeId);
  return row;
}

export async function rescoreOwnTake(
  context: ServerContext,
  learner: Learner,
  takeId: string,
): Promise<Take> {
  const { work, take } = await getOwnTake(context, learner, takeId);
  return convertToTake(context, await rescoreTake(context, work, take));
}

export async function restoreTake(
  context: ServerContext,
  learner: Learner,
  takeId: string,
): Promise<void> {
  const { work } = await getOwnTake(context, learner, takeId);
  await context.database.transaction(async (transaction) => {
    checkWorkIsUnfinished(await lockWorkRow(transaction, work.id));
    await transaction
      .update(takes)
      .set({ sequenceNumber: sql`default` })
      .where(eq(takes.id, takeId));
  });
}
