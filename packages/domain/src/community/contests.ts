import { orderBy } from 'es-toolkit';
import { z } from 'zod';

import { defineEndpoint, slugSchema, uuidParamsSchema } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pages';
import { clipSummarySchema } from '../clips/clip';
import { scoreSchema } from '../scoring/assessment';
import { invitationAnswerSchema } from './invitations';
import { learnerSummarySchema } from './learners';

export const CONTEST_DURATION_MS = 48 * 60 * 60 * 1000;

const contestStateSchema = z.enum([
  'invited',
  'active',
  'finished',
  'expired',
  'declined',
  'cancelled',
]);
export type ContestState = z.infer<typeof contestStateSchema>;

export const UNDECIDED_STATES: ContestState[] = ['invited', 'active'];

export interface ContestEntry {
  userId: string;
  finishedAt: Date | null;
  overall: number | null;
  hasCopiedTake: boolean;
}

export function isSubmitted({ finishedAt }: ContestEntry, contest: { expiresAt: Date }): boolean {
  return finishedAt !== null && finishedAt < contest.expiresAt;
}

/** Returns the outcome of an undecided contest, or null while it stays undecided. */
export function decideContest(
  contest: { state: ContestState; expiresAt: Date },
  entries: ContestEntry[],
  now: Date,
): { state: 'finished' | 'expired'; winnerId: string | null } | null {
  const isOverdue = now >= contest.expiresAt;
  if (contest.state === 'invited') return isOverdue ? { state: 'expired', winnerId: null } : null;

  const submittedEntries = entries.filter((entry) => isSubmitted(entry, contest));
  const areBothSubmitted = submittedEntries.length === 2;
  if (!isOverdue && !areBothSubmitted) return null;
  if (submittedEntries.some(({ overall }) => overall === null)) return null;

  const eligibleEntries = submittedEntries.filter((entry) => !entry.hasCopiedTake);
  const winner = orderBy(eligibleEntries, ['overall', 'finishedAt'], ['desc', 'asc']).at(0);
  return {
    state: winner || areBothSubmitted ? 'finished' : 'expired',
    winnerId: winner?.userId ?? null,
  };
}

const contestantSchema = learnerSummarySchema.extend({
  hasSubmitted: z.boolean(),
  /** Null for the other contestant until the contest is finished. */
  overall: scoreSchema.nullable(),
});
export type Contestant = z.infer<typeof contestantSchema>;

const contestSummarySchema = z.object({
  id: z.uuid(),
  clip: clipSummarySchema,
  state: contestStateSchema,
  challenger: contestantSchema,
  /** Null while a challenge is open to anyone. */
  opponent: contestantSchema.nullable(),
  winnerId: z.uuid().nullable(),
  /** The viewer's entry. */
  workId: z.uuid().nullable(),
  expiresAt: z.iso.datetime(),
});
export type ContestSummary = z.infer<typeof contestSummarySchema>;

const contestResultSchema = z.object({
  userId: z.uuid(),
  workId: z.uuid(),
  /** Null until the entry is mixed, and after a takedown or a block. */
  mixUrl: z.string().nullable(),
  hasCopiedTake: z.boolean(),
  lines: z.array(z.object({ index: z.int(), text: z.string(), score: scoreSchema })),
});
export type ContestResult = z.infer<typeof contestResultSchema>;

const contestSchema = contestSummarySchema.extend({
  /** One for each submitted entry, once the contest is finished. */
  results: z.array(contestResultSchema),
  /** Whether the viewer may challenge the other contestant again. */
  canRematch: z.boolean(),
});
export type Contest = z.infer<typeof contestSchema>;

const newContestSchema = z.object({
  id: z.uuid(),
  clipId: slugSchema,
  opponentId: z.uuid().nullable().default(null),
});
export type NewContest = z.infer<typeof newContestSchema>;

export const createContestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/contests',
  summary: 'Challenge a friend or a past opponent, or without opponentId post an open challenge',
  access: 'learner',
  body: newContestSchema,
  response: contestSchema,
});

const contestListQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['mine', 'lobby']).default('mine'),
});
export type ContestListQuery = z.infer<typeof contestListQuerySchema>;

export const listContestsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/contests',
  summary: "List the learner's contests, or the open challenges in their language, newest first",
  access: 'learner',
  query: contestListQuerySchema,
  response: createPageSchema(contestSummarySchema),
});

export const getContestEndpoint = defineEndpoint({
  method: 'GET',
  path: '/contests/:id',
  summary: 'Get a contest, with both entries line by line once it is finished',
  access: 'learner',
  params: uuidParamsSchema,
  response: contestSchema,
});

export const answerContestEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/contests/:id',
  summary: 'Accept, decline or cancel a challenge',
  access: 'learner',
  params: uuidParamsSchema,
  body: invitationAnswerSchema,
  response: contestSchema,
});
