import { FREE_WEAK_POINT_COUNT, type LineReport, type Report } from '@cuebird/domain/works/report';
import { findWeakPoints } from '@cuebird/domain/works/weakPoints';
import { and, desc, eq, isNotNull, lt, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import { isClipLocked, isClipVisible } from '../clips/clipAccess';
import type { ServerContext } from '../context';
import { signMediaUrl, signOptionalMediaUrl } from '../media/mediaUrls';
import { works, type WorkRow } from './tables';
import { convertToWorkSummary, getWorkSummaryRow, hasReportDetail } from './workQueries';
import { listCurrentTakeRows } from './workRows';

async function findPreviousOverall(
  { database }: ServerContext,
  work: WorkRow,
): Promise<number | null> {
  if (!work.finishedAt) return null;
  const [previousWork] = await database
    .select({ overall: works.overall })
    .from(works)
    .where(
      and(
        eq(works.userId, work.userId),
        eq(works.clipId, work.clipId),
        sql`${works.speaker} is not distinct from ${work.speaker}`,
        lt(works.finishedAt, work.finishedAt),
        isNotNull(works.overall),
      ),
    )
    .orderBy(desc(works.finishedAt))
    .limit(1);
  return previousWork?.overall ?? null;
}

async function listLineReports(context: ServerContext, workId: string): Promise<LineReport[]> {
  const currentTakes = await listCurrentTakeRows(context.database, workId);
  return currentTakes.flatMap(({ line, assessment, audioKey }) => {
    if (!assessment) return [];
    return {
      ...pick(assessment, ['score', 'wordScores', 'pauses', 'intonation', 'speechRange']),
      line,
      takeAudioUrl: signMediaUrl(context, audioKey),
    };
  });
}

export async function getReport(
  context: ServerContext,
  learner: Learner,
  workId: string,
): Promise<Report> {
  const row = await getWorkSummaryRow(context, learner, workId);
  const isDetailLocked = !hasReportDetail(learner, row.work);
  const canPlayClip = isClipVisible(row.clip, learner) && !isClipLocked(row.clip, learner);
  const lines = await listLineReports(context, workId);
  const allWeakPoints = findWeakPoints(lines);
  const weakPoints = isDetailLocked ? allWeakPoints.slice(0, FREE_WEAK_POINT_COUNT) : allWeakPoints;
  return {
    work: convertToWorkSummary(context, learner, row),
    previousOverall: await findPreviousOverall(context, row.work),
    originalMediaUrl: canPlayClip ? signOptionalMediaUrl(context, row.clip.mediaKey) : null,
    weakPoints,
    withheldWeakPointCount: allWeakPoints.length - weakPoints.length,
    isDetailLocked,
    lines: isDetailLocked ? [] : lines,
  };
}
