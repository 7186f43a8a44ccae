import type { Page, PageQuery } from '@cuebird/domain/api/pages';
import type { ReportDecision } from '@cuebird/domain/moderation/endpoints';
import type { ReportedItem, ReportReason, ReportTarget } from '@cuebird/domain/moderation/report';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { compact, pick } from 'es-toolkit';
import { z } from 'zod';

import type { Learner } from '../accounts/learners';
import { getLearnerSummaryColumns } from '../accounts/learnerSummaries';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import { ApiError, createNotFoundError } from '../http/apiError';
import { createPage, decodeCursor } from '../http/cursors';
import { signOptionalMediaUrl } from '../media/mediaUrls';
import { consumeRateLimit, type RateLimit } from '../rate-limits/rateLimits';
import { recordDecision } from './decisionLog';
import { findReportableContent } from './reportTargets';
import { contentReports } from './tables';

const REPORT_LIMIT: RateLimit = {
  name: 'Reporting',
  maxCount: 50,
  windowSec: 24 * 60 * 60,
  errorCode: 'rateLimited',
};

interface ReportGroup {
  target: ReportTarget;
  reasons: ReportReason[];
  firstReportedAt: Date;
}

function matchReports(target: ReportTarget): SQL | undefined {
  return and(eq(contentReports.targetKind, target.kind), eq(contentReports.targetId, target.id));
}

export async function createReport(
  context: ServerContext,
  reporter: Learner,
  { target, reason }: { target: ReportTarget; reason: ReportReason },
): Promise<void> {
  await consumeRateLimit(context, REPORT_LIMIT, reporter.id);
  const content = await findReportableContent(context, context.database, target);
  if (!content) throw createNotFoundError(target.kind, target.id);
  await context.database
    .insert(contentReports)
    .values({
      targetKind: target.kind,
      targetId: target.id,
      authorId: content.authorId,
      reporterId: reporter.id,
      reason,
      createdAt: context.clock.getNow(),
    })
    .onConflictDoUpdate({
      target: [contentReports.targetKind, contentReports.targetId, contentReports.reporterId],
      set: { reason },
    });
}

/** Resolves to null, and closes the reports, when their target has been withdrawn since. */
async function describeReportGroup(
  context: ServerContext,
  { target, reasons, firstReportedAt }: ReportGroup,
): Promise<ReportedItem | null> {
  const { database } = context;
  const content = await findReportableContent(context, database, target);
  if (!content) {
    await database.delete(contentReports).where(matchReports(target));
    return null;
  }
  const authors = content.authorId
    ? await database
        .select(getLearnerSummaryColumns(users))
        .from(users)
        .where(eq(users.id, content.authorId))
    : [];
  return {
    target,
    title: content.title,
    author: authors.at(0) ?? null,
    coverUrl: signOptionalMediaUrl(context, content.coverKey),
    mediaUrl: signOptionalMediaUrl(context, content.mediaKey),
    lines: content.lines.map((line) => ({
      ...pick(line, ['startMs', 'endMs', 'text', 'speaker']),
      translation: Object.values(line.translations).join(' / '),
    })),
    reasons,
    firstReportedAt: firstReportedAt.toISOString(),
  };
}

export async function listReportedItems(
  context: ServerContext,
  { cursor, limit }: PageQuery,
): Promise<Page<ReportedItem>> {
  const firstId = sql`min(${contentReports.id})`.mapWith(Number);
  const groups = await context.database
    .select({
      firstId,
      target: { kind: contentReports.targetKind, id: contentReports.targetId },
      reasons: sql<
        ReportReason[]
      >`array_agg(${contentReports.reason} order by ${contentReports.id})`,
      firstReportedAt: sql`min(${contentReports.createdAt})`.mapWith(contentReports.createdAt),
    })
    .from(contentReports)
    .groupBy(contentReports.targetKind, contentReports.targetId)
    .having(gt(firstId, decodeCursor(cursor, z.int()) ?? 0))
    .orderBy(firstId)
    .limit(limit + 1);
  const page = createPage(
    groups,
    limit,
    (group) => describeReportGroup(context, group),
    (group) => group.firstId,
  );
  return { ...page, items: compact(await Promise.all(page.items)) };
}

/** Closes every open report on a target, and takes the target down when the decision says so. */
export async function decideReports(
  context: ServerContext,
  moderator: Learner,
  request: ReportDecision,
): Promise<void> {
  const { target, decision } = request;
  await context.database.transaction(async (transaction) => {
    const reports = await transaction
      .delete(contentReports)
      .where(matchReports(target))
      .returning();
    const content = await findReportableContent(context, transaction, target);
    if (reports.length === 0 || !content) {
      const message = `The ${target.kind} with id ${target.id} has no open report`;
      throw new ApiError(409, 'reportsAlreadyResolved', message);
    }
    const reason = decision === 'takeDown' ? request.reason : null;
    if (reason !== null) await content.takeDown(reason);
    await recordDecision(context, transaction, {
      decision,
      targetKind: target.kind,
      targetId: target.id,
      title: content.title,
      reason,
      authorId: content.authorId,
      moderatorId: moderator.id,
    });
  });
}
