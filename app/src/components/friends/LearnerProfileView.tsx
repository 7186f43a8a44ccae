import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PublicWorkCard } from '@/components/community/PublicWorkCard';
import { ReportContentButton } from '@/components/community/ReportContentButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { usePublicProfileQuery } from '@/data/friends';
import { usePublicWorkPages } from '@/data/publications';
import { useLayout } from '@/hooks/useLayout';

import { BlockButton } from './BlockButton';
import { ProfileSummaryCard } from './ProfileSummaryCard';

export function LearnerProfileView({ learnerId }: { learnerId: string }): ReactElement {
  const { t } = useTranslation('community');
  const { isTablet } = useLayout();
  const profileQuery = usePublicProfileQuery(learnerId);
  const worksQuery = usePublicWorkPages(learnerId);
  const profile = profileQuery.data;
  const safetyButtons = profile && profile.relation !== 'self' && (
    <Row>
      <ReportContentButton target={{ kind: 'profile', id: learnerId }} />
      {profile.relation !== 'blocked' && <BlockButton learner={profile} />}
    </Row>
  );
  return (
    <Screen title={t('profile.title')} headerRight={safetyButtons} isScrollable={!profile}>
      <QueryView query={profileQuery} skeleton={<SkeletonList heights={[240, 200]} />}>
        {(loadedProfile) => (
          <PagedList
            query={worksQuery}
            header={<ProfileSummaryCard profile={loadedProfile} />}
            columnCount={isTablet ? 3 : 2}
            getKey={(work) => work.id}
            renderItem={(work) => <PublicWorkCard work={work} />}
            emptyState={
              <EmptyState
                pose="listening"
                title={t(
                  loadedProfile.relation === 'blocked' ? 'profile.blocked' : 'profile.noWorks',
                )}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
