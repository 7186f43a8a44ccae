import type { Contestant, ContestSummary } from '@cuebird/domain/community/contests';

import type { TintName } from '@/theme/theme';

export const CONTEST_STATUS_TINTS = {
  open: 'primary',
  challenged: 'amber',
  yourTurn: 'amber',
  waiting: 'primary',
  won: 'good',
  lost: 'neutral',
  noWinner: 'neutral',
  expired: 'neutral',
  declined: 'neutral',
  cancelled: 'neutral',
} satisfies Record<string, TintName>;

type ContestStatus = keyof typeof CONTEST_STATUS_TINTS;

/** Either side is null while an open challenge has no opponent. */
export function getContestSides(
  { challenger, opponent }: ContestSummary,
  viewerId: string,
): { own: Contestant | null; other: Contestant | null } {
  return challenger.id === viewerId
    ? { own: challenger, other: opponent }
    : { own: opponent, other: challenger };
}

/** Returns the state of a contest as it concerns the viewer. */
export function getContestStatus(contest: ContestSummary, viewerId: string): ContestStatus {
  const { state, winnerId } = contest;
  const { own } = getContestSides(contest, viewerId);
  if (state === 'finished') {
    if (winnerId === null) return 'noWinner';
    return winnerId === viewerId ? 'won' : 'lost';
  }
  if (state !== 'invited' && state !== 'active') return state;
  if (!own) return 'open';
  if (state === 'invited' && own !== contest.challenger) return 'challenged';
  return own.hasSubmitted || contest.workId === null ? 'waiting' : 'yourTurn';
}
