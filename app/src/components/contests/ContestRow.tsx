import { UNDECIDED_STATES, type ContestSummary } from '@cuebird/domain/community/contests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationRow } from '@/components/community/InvitationRow';
import { useTimeLeft } from '@/components/community/useTimeLeft';
import { useProfile } from '@/data/profile';

import { CONTEST_STATUS_TINTS, getContestSides, getContestStatus } from './contestStatus';

export function ContestRow({ contest }: { contest: ContestSummary }): ReactElement {
  const { t } = useTranslation('community');
  const viewerId = useProfile().id;
  const timeLeft = useTimeLeft(contest.expiresAt);
  const status = getContestStatus(contest, viewerId);
  const { other } = getContestSides(contest, viewerId);
  const name = other?.displayName ?? t('anyone');
  return (
    <InvitationRow
      item={{ kind: 'contest', id: contest.id }}
      clip={contest.clip}
      otherLearner={other}
      subtitle={
        UNDECIDED_STATES.includes(contest.state) ? `${name} · ${t('timeLeft', { timeLeft })}` : name
      }
      status={{ label: t(`contests.statuses.${status}`), tint: CONTEST_STATUS_TINTS[status] }}
    />
  );
}
