import { DateTime } from 'luxon';
import { z } from 'zod';

import { defineEndpoint, slugSchema } from '../api/endpoint';
import { getLocalDate, getWeekStart, type LocalDate } from '../localDate';
import { learnerSummarySchema } from './learners';

/** Returns the leaderboard week of instant, which ends on Monday 00:00 in timeZone. */
export function getLeaderboardWeek(
  instant: Date,
  timeZone: string,
): { weekStart: LocalDate; resetsAt: Date } {
  const weekStart = getWeekStart(getLocalDate(instant, timeZone));
  return {
    weekStart,
    resetsAt: DateTime.fromISO(weekStart, { zone: timeZone }).plus({ weeks: 1 }).toJSDate(),
  };
}

export const WEEKLY_BOARDS = ['weeklyScore', 'weeklyWorks'] as const;
export type WeeklyBoard = (typeof WEEKLY_BOARDS)[number];

const leaderboardQuerySchema = z.object({
  board: z.enum(WEEKLY_BOARDS).default('weeklyScore'),
  /** Selects the all-time board of one clip in place of a weekly board. */
  clipId: slugSchema.optional(),
});
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;

const leaderboardEntrySchema = z.object({
  rank: z.int(),
  learner: learnerSummarySchema,
  value: z.int(),
  workCount: z.int(),
});
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

const leaderboardSchema = z.object({
  items: z.array(leaderboardEntrySchema),
  ownEntry: leaderboardEntrySchema.nullable(),
  /** Null on a clip's board. */
  resetsAt: z.iso.datetime().nullable(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

export const getLeaderboardEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leaderboards',
  summary: "Get the top of a leaderboard and the learner's own rank",
  access: 'learner',
  query: leaderboardQuerySchema,
  response: leaderboardSchema,
});
