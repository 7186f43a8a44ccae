import {
  UNDECIDED_STATES,
  type Contest,
  type Contestant,
} from '@cuebird/domain/community/contests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PairCard, type PairSide } from '@/components/community/PairCard';
import { useTimeLeft } from '@/components/community/useTimeLeft';
import { useProfile } from '@/data/profile';

import { getContestSides, getContestStatus } from './contestStatus';

export function ContestHeadToHead({ contest }: { contest: Contest }): ReactElement {
  const { t } = useTranslation('community');
  const profile = useProfile();
  const timeLeft = useTimeLeft(contest.expiresAt);
  const { own, other } = getContestSides(contest, profile.id);
  const isUndecided = UNDECIDED_STATES.includes(contest.state);

  function describeOutcome(): string {
    if (isUndecided) return t('timeLeft', { timeLeft });
    if (contest.state !== 'finished') return t('contests.outcomes.noResult');
    if (contest.results.some((result) => result.hasCopiedTake))
      return t('contests.outcomes.copied');
    if (contest.results.length < 2) return t('contests.outcomes.onlyEntry');
    const margin = Math.abs((own?.overall ?? 0) - (other?.overall ?? 0));
    return margin === 0
      ? t('contests.outcomes.tie')
      : t('contests.outcomes.margin', { count: margin });
  }

  function describeEntry(contestant: Contestant | null): string {
    if (contestant?.hasSubmitted) return isUndecided ? t('contests.entryIn') : '';
    return t(isUndecided ? 'notRecorded' : 'contests.noEntry');
  }

  function createSide(contestant: Contestant | null): PairSide {
    return {
      learner: contestant,
      caption: describeEntry(contestant),
      score: contestant?.overall ?? null,
      isWinner: contestant?.id === contest.winnerId,
    };
  }

  return (
    <PairCard
      title={t(`contests.statuses.${getContestStatus(contest, profile.id)}`)}
      subtitle={describeOutcome()}
      separator="VS"
      sides={[{ ...createSide(own), learner: profile }, createSide(other)]}
    />
  );
}
