import type { Page } from '@cuebird/domain/api/pages';
import {
  isSubmitted,
  type Contest,
  type Contestant,
  type ContestListQuery,
  type ContestResult,
  type ContestSummary,
} from '@cuebird/domain/community/contests';
import type { LearnerSummary } from '@cuebird/domain/community/learners';
import { and, desc, eq, gt, isNull, ne, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { compact, pick } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import { getLearnerSummaryColumns } from '../accounts/learnerSummaries';
import { users } from '../accounts/tables';
import { convertToClipSummary, getClipSummaryColumns } from '../clips/clipSummaries';
import { clips } from '../clips/tables';
import { createInvitationPage, isAfterCursor } from '../community/invitations';
import type { ServerContext } from '../context';
import { hasBlock, hasNoBlockWith } from '../friends/relations';
import { createNotFoundError } from '../http/apiError';
import { signOptionalMediaUrl } from '../media/mediaUrls';
import { works, type WorkRow } from '../works/tables';
import { listCurrentTakeRows } from '../works/workRows';
import { canChallenge } from './opponents';
import { settleOverdueContests } from './settlement';
import { contests } from './tables';

const opponents = alias(users, 'opponents');
const opponentWorks = alias(works, 'opponent_works');

interface ContestWithEntries {
  summary: ContestSummary;
  /** The entries that were finished before the deadline. */
  submittedWorks: WorkRow[];
}

async function selectContests(
  context: ServerContext,
  learner: Learner,
  condition: SQL | undefined,
  limit: number,
): Promise<ContestWithEntries[]> {
  const rows = await context.database
    .select({
      ...getClipSummaryColumns(learner),
      contest: contests,
      challenger: getLearnerSummaryColumns(users),
      opponent: getLearnerSummaryColumns(opponents),
      challengerWork: works,
      opponentWork: opponentWorks,
    })
    .from(contests)
    .innerJoin(clips, eq(clips.id, contests.clipId))
    .innerJoin(users, eq(users.id, contests.challengerId))
    .leftJoin(opponents, eq(opponents.id, contests.opponentId))
    .leftJoin(works, eq(works.id, contests.challengerWorkId))
    .leftJoin(opponentWorks, eq(opponentWorks.id, contests.opponentWorkId))
    .where(condition)
    .orderBy(desc(contests.expiresAt), desc(contests.id))
    .limit(limit);

  return rows.map(({ contest, challenger, opponent, challengerWork, opponentWork, ...clipRow }) => {
    const entries = compact([challengerWork, opponentWork]);
    const submittedWorks = entries.filter((work) => isSubmitted(work, contest));

    function createContestant(contestant: LearnerSummary): Contestant {
      const work = submittedWorks.find(({ userId }) => userId === contestant.id);
      const isScoreVisible = contest.state === 'finished' || contestant.id === learner.id;
      return {
        ...contestant,
        hasSubmitted: work !== undefined,
        overall: work && isScoreVisible ? work.overall : null,
      };
    }

    const summary = {
      ...pick(contest, ['id', 'state', 'winnerId']),
      clip: convertToClipSummary(context, learner, clipRow),
      challenger: createContestant(challenger),
      opponent: opponent && createContestant(opponent),
      workId: entries.find(({ userId }) => userId === learner.id)?.id ?? null,
      expiresAt: contest.expiresAt.toISOString(),
    };
    return { summary, submittedWorks };
  });
}

function isContestOf(learner: Learner): SQL | undefined {
  return or(eq(contests.challengerId, learner.id), eq(contests.opponentId, learner.id));
}

function isOpenTo(learner: Learner): SQL | undefined {
  return and(
    isNull(contests.opponentId),
    ne(contests.challengerId, learner.id),
    eq(clips.status, 'approved'),
    hasNoBlockWith(learner.id, contests.challengerId),
  );
}

export async function listContests(
  context: ServerContext,
  learner: Learner,
  query: ContestListQuery,
): Promise<Page<ContestSummary>> {
  await settleOverdueContests(context, isContestOf(learner));
  const isInLobby = and(
    isOpenTo(learner),
    eq(contests.state, 'invited'),
    gt(contests.expiresAt, context.clock.getNow()),
    eq(clips.lang, learner.learnLang),
  );
  const condition = and(
    query.scope === 'lobby' ? isInLobby : isContestOf(learner),
    isAfterCursor(contests, query.cursor),
  );
  const rows = await selectContests(context, learner, condition, query.limit + 1);
  return createInvitationPage(
    rows.map(({ summary }) => summary),
    query.limit,
  );
}

async function getContestResult(
  context: ServerContext,
  viewer: Learner,
  contest: ContestSummary,
  work: WorkRow,
): Promise<ContestResult> {
  const currentTakes = await listCurrentTakeRows(context.database, work.id);
  const isBlocked = await hasBlock(context.database, viewer.id, work.userId);
  const canPlay = contest.clip.status === 'approved' && work.status !== 'removed' && !isBlocked;
  return {
    ...pick(work, ['userId', 'hasCopiedTake']),
    workId: work.id,
    mixUrl: canPlay ? signOptionalMediaUrl(context, work.mixKey) : null,
    lines: currentTakes.map(({ line, assessment }) => ({
      index: line.index,
      text: line.text,
      score: assessment?.score ?? 0,
    })),
  };
}

export async function getContest(
  context: ServerContext,
  learner: Learner,
  contestId: string,
): Promise<Contest> {
  const isContest = eq(contests.id, contestId);
  await settleOverdueContests(context, isContest);
  const [row] = await selectContests(
    context,
    learner,
    and(isContest, or(isContestOf(learner), isOpenTo(learner))),
    1,
  );
  if (!row) throw createNotFoundError('contest', contestId);
  const { summary, submittedWorks } = row;
  const revealedWorks = summary.state === 'finished' ? submittedWorks : [];
  const other = summary.challenger.id === learner.id ? summary.opponent : summary.challenger;
  return {
    ...summary,
    results: await Promise.all(
      revealedWorks.map((work) => getContestResult(context, learner, summary, work)),
    ),
    canRematch: other !== null && (await canChallenge(context.database, learner.id, other.id)),
  };
}
