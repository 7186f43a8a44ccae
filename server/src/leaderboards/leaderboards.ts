import {
  getLeaderboardWeek,
  type Leaderboard,
  type LeaderboardEntry,
  type LeaderboardQuery,
} from '@cuebird/domain/community/leaderboards';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import { getLearnerSummaryColumns } from '../accounts/learnerSummaries';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { hasNoBlockWith } from '../friends/relations';
import { getBoardKey } from './entries';
import { leaderboardEntries } from './tables';

const TOP_ENTRY_COUNT = 30;

const { boardKey, userId, value, workCount, reachedAt } = leaderboardEntries;

async function listTopEntries(
  database: Database,
  learner: Learner,
  key: string,
): Promise<LeaderboardEntry[]> {
  const rows = await database
    .select({
      learner: getLearnerSummaryColumns(users),
      value,
      workCount,
      isVisible: hasNoBlockWith(learner.id, users.id),
    })
    .from(leaderboardEntries)
    .innerJoin(users, eq(users.id, userId))
    .where(eq(boardKey, key))
    .orderBy(desc(value), reachedAt, userId)
    .limit(TOP_ENTRY_COUNT);
  // A blocked learner is hidden but keeps their rank.
  return rows.map((row, index) => ({ ...row, rank: index + 1 })).filter((row) => row.isVisible);
}

async function findOwnEntry(
  database: Database,
  learner: Learner,
  key: string,
): Promise<LeaderboardEntry | null> {
  const isOnBoard = eq(boardKey, key);
  const [entry] = await database
    .select()
    .from(leaderboardEntries)
    .where(and(isOnBoard, eq(userId, learner.id)));
  if (!entry) return null;
  const higherCount = await database.$count(
    leaderboardEntries,
    and(isOnBoard, gt(value, entry.value)),
  );
  const earlierCount = await database.$count(
    leaderboardEntries,
    and(
      isOnBoard,
      eq(value, entry.value),
      sql`(${reachedAt}, ${userId}) < (${entry.reachedAt}, ${entry.userId})`,
    ),
  );
  return {
    ...entry,
    learner: pick(learner, ['id', 'displayName', 'avatarId']),
    rank: higherCount + earlierCount + 1,
  };
}

export async function getLeaderboard(
  context: ServerContext,
  learner: Learner,
  query: LeaderboardQuery,
): Promise<Leaderboard> {
  const { weekStart, resetsAt } = getLeaderboardWeek(
    context.clock.getNow(),
    context.config.LEADERBOARD_TIME_ZONE,
  );
  const key = getBoardKey(query, learner.learnLang, weekStart);
  const [items, ownEntry] = await Promise.all([
    listTopEntries(context.database, learner, key),
    findOwnEntry(context.database, learner, key),
  ]);
  return { items, ownEntry, resetsAt: query.clipId ? null : resetsAt.toISOString() };
}
