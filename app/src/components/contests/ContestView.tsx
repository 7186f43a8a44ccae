import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportContentButton } from '@/components/community/ReportContentButton';
import { SceneCard } from '@/components/community/SceneCard';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useMarkInvitationRead } from '@/data/inbox';
import { useContestQuery } from '@/data/invitations';

import { ContestActions } from './ContestActions';
import { ContestHeadToHead } from './ContestHeadToHead';
import { ContestResults } from './ContestResults';

export function ContestView({ contestId }: { contestId: string }): ReactElement {
  const { t } = useTranslation('community');
  const query = useContestQuery(contestId);
  useMarkInvitationRead(contestId);
  const otherResult = query.data?.results.find(({ workId }) => workId !== query.data.workId);
  return (
    <Screen
      title={t('contests.title')}
      headerRight={
        otherResult && <ReportContentButton target={{ kind: 'work', id: otherResult.workId }} />
      }
      footer={query.data && <ContestActions contest={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonList heights={[230, 80]} />}>
        {(contest) => (
          <>
            <ContestHeadToHead contest={contest} />
            {contest.results.length > 0 ? (
              <ContestResults contest={contest} />
            ) : (
              <Notice tint="amber" icon="flash" message={t('contests.rules')} />
            )}
            <SceneCard clip={contest.clip} showsLines={contest.results.length === 0} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
