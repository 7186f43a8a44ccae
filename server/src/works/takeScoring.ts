import { buffer } from 'node:stream/consumers';

import { getStudyLanguage } from '@cuebird/domain/languages';
import type { DeliveryMode } from '@cuebird/scorer/scorerTypes';
import { and, eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { clipLines, clips, type ClipLineRow, type ClipRow } from '../clips/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Job } from '../jobs/job';
import { recordSoundScores } from '../scoring/soundStatistics';
import { takes, works, type TakeRow, type WorkRow } from './tables';
import {
  NO_SPEECH_RESULT,
  tryScoreRecording,
  UNSCORED_RESULT,
  type TakeResult,
} from './takeResults';
import { updateWorkScores } from './workChanges';
import { lockWorkRow } from './workRows';

export interface ScoringTarget {
  clip: ClipRow;
  line: ClipLineRow;
  mode: DeliveryMode;
}

export async function findScoringTarget(
  database: Database,
  work: WorkRow,
  lineIndex: number,
): Promise<ScoringTarget | undefined> {
  const [row] = await database
    .select({ clip: clips, line: clipLines })
    .from(clipLines)
    .innerJoin(clips, eq(clips.id, clipLines.clipId))
    .where(and(eq(clipLines.clipId, work.clipId), eq(clipLines.index, lineIndex)));
  return row && { ...row, mode: row.clip.kind === 'song' ? 'song' : 'speech' };
}

export async function recordTakeSounds(
  transaction: Database,
  work: WorkRow,
  take: TakeRow,
): Promise<void> {
  const day = {
    userId: work.userId,
    studyLanguage: getStudyLanguage(work.lang),
    localDate: take.localDate,
  };
  await recordSoundScores(transaction, day, take.assessment?.wordScores ?? []);
}

/** A take that can never be scored counts as silent, so that its line can be recorded again. */
async function scoreStoredTake(
  context: ServerContext,
  work: WorkRow,
  take: TakeRow,
): Promise<TakeResult> {
  const target = await findScoringTarget(context.database, work, take.lineIndex);
  if (!target || !isEqual(target.line.words, take.line.words)) return NO_SPEECH_RESULT;
  const { preparedText, reference } = target.line;
  const audio = await buffer(await context.mediaStore.openReadStream(take.audioKey));
  const result = await tryScoreRecording(context, {
    audio,
    preparedText,
    reference,
    mode: target.mode,
  });
  if (!result) return UNSCORED_RESULT;
  return result.status === 'scored' ? result : NO_SPEECH_RESULT;
}

/** Tries to score an unscored take, and returns the take as it then is. */
export async function rescoreTake(
  context: ServerContext,
  work: WorkRow,
  take: TakeRow,
): Promise<TakeRow> {
  if (take.status !== 'unscored') return take;
  const result = await scoreStoredTake(context, work, take);
  if (result.status === 'unscored') return take;

  await context.database.transaction(async (transaction) => {
    const lockedWork = await lockWorkRow(transaction, work.id);
    // The status condition makes a concurrent Retry and job count the take once.
    const [scoredTake] = await transaction
      .update(takes)
      .set(result)
      .where(and(eq(takes.id, take.id), eq(takes.status, 'unscored')))
      .returning();
    if (!scoredTake) return;
    await recordTakeSounds(transaction, lockedWork, scoredTake);
    await updateWorkScores(context, transaction, lockedWork);
  });
  return { ...take, ...result };
}

export async function findTakeWithWork(
  database: Database,
  takeId: string,
): Promise<{ take: TakeRow; work: WorkRow } | undefined> {
  const [row] = await database
    .select({ take: takes, work: works })
    .from(takes)
    .innerJoin(works, eq(works.id, takes.workId))
    .where(eq(takes.id, takeId));
  return row;
}

export const scoreTakeJob: Job<{ takeId: string }> = {
  name: 'scoreTake',
  async run(context, { takeId }) {
    const row = await findTakeWithWork(context.database, takeId);
    if (!row) return;
    const take = await rescoreTake(context, row.work, row.take);
    if (take.status === 'unscored') throw new Error(`Take ${takeId} is still unscored`);
  },
};
