import type { Page } from '@cuebird/domain/api/pages';
import type { WorkListQuery } from '@cuebird/domain/works/endpoints';
import { UNFINISHED_STATUSES, type Work, type WorkSummary } from '@cuebird/domain/works/work';
import { and, desc, eq, inArray, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import { z } from 'zod';

import type { Learner } from '../accounts/learners';
import { isClipVisible } from '../clips/clipAccess';
import {
  convertToClipSummary,
  getClipSummaryColumns,
  type ClipSummaryRow,
} from '../clips/clipSummaries';
import { clipLines, clips } from '../clips/tables';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../http/apiError';
import { createPage, decodeCursor } from '../http/cursors';
import { signOptionalMediaUrl } from '../media/mediaUrls';
import { takes, works, type WorkRow } from './tables';
import { convertToTake } from './takeResults';
import { listTakeRows } from './workRows';

const WITHHELD_SUB_SCORES = { accuracy: null, fluency: null, completeness: null, intonation: null };
const sortKeySchema = z.object({ createdAt: z.iso.datetime(), id: z.uuid() });

interface WorkSummaryRow extends ClipSummaryRow {
  work: WorkRow;
  partnerId: string | null;
  roleLineCount: number;
  recordedLineCount: number;
}

export function hasReportDetail(learner: Learner, work: WorkRow): boolean {
  return learner.isMember || work.startedAsMember;
}

function selectOwnWorks(
  context: ServerContext,
  learner: Learner,
  condition: SQL | undefined,
  limit: number,
): Promise<WorkSummaryRow[]> {
  const partnerWorks = alias(works, 'partner_works');
  const roleLineCount = context.database.$count(
    clipLines,
    and(
      eq(clipLines.clipId, works.clipId),
      sql`${clipLines.words} <> '[]'`,
      or(isNull(works.speaker), eq(clipLines.speaker, works.speaker)),
    ),
  );
  const recordedLineCount = sql<number>`(
    select count(distinct ${takes.lineIndex})::integer from ${takes}
    where ${takes.workId} = ${works.id} and ${takes.status} <> 'noSpeech'
  )`;
  return context.database
    .select({
      work: works,
      partnerId: partnerWorks.userId,
      roleLineCount,
      recordedLineCount,
      ...getClipSummaryColumns(learner),
    })
    .from(works)
    .innerJoin(clips, eq(clips.id, works.clipId))
    .leftJoin(partnerWorks, eq(partnerWorks.id, works.partnerWorkId))
    .where(and(eq(works.userId, learner.id), condition))
    .orderBy(desc(works.createdAt), desc(works.id))
    .limit(limit);
}

export function convertToWorkSummary(
  context: ServerContext,
  learner: Learner,
  row: WorkSummaryRow,
): WorkSummary {
  const { work } = row;
  return {
    ...work,
    ...(!hasReportDetail(learner, work) && WITHHELD_SUB_SCORES),
    clip: convertToClipSummary(context, learner, row),
    ...pick(row, ['partnerId', 'roleLineCount', 'recordedLineCount']),
    // A mix contains the clip's video, so it is withheld with the clip.
    mixUrl: isClipVisible(row.clip, learner) ? signOptionalMediaUrl(context, work.mixKey) : null,
    createdAt: work.createdAt.toISOString(),
    finishedAt: work.finishedAt?.toISOString() ?? null,
  };
}

export async function getWorkSummaryRow(
  context: ServerContext,
  learner: Learner,
  workId: string,
): Promise<WorkSummaryRow> {
  const [row] = await selectOwnWorks(context, learner, eq(works.id, workId), 1);
  if (!row) throw createNotFoundError('work', workId);
  return row;
}

export async function getWork(
  context: ServerContext,
  learner: Learner,
  workId: string,
): Promise<Work> {
  const row = await getWorkSummaryRow(context, learner, workId);
  const takeRows = await listTakeRows(context.database, workId);
  return {
    ...convertToWorkSummary(context, learner, row),
    takes: takeRows.map((take) => convertToTake(context, take)),
  };
}

export async function listWorks(
  context: ServerContext,
  learner: Learner,
  query: WorkListQuery,
): Promise<Page<WorkSummary>> {
  const after = decodeCursor(query.cursor, sortKeySchema);
  const isUnfinished = inArray(works.status, UNFINISHED_STATUSES);
  const stageConditions = { unfinished: isUnfinished, finished: not(isUnfinished) };
  const condition = and(
    query.stage && stageConditions[query.stage],
    query.clipId ? eq(works.clipId, query.clipId) : undefined,
    after && sql`(${works.createdAt}, ${works.id}) < (${after.createdAt}, ${after.id})`,
  );
  const rows = await selectOwnWorks(context, learner, condition, query.limit + 1);
  return createPage(
    rows,
    query.limit,
    (row) => convertToWorkSummary(context, learner, row),
    ({ work }) => pick(work, ['createdAt', 'id']),
  );
}
