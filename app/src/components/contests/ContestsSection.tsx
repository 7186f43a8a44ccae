import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFindSceneAction } from '@/components/community/useFindSceneAction';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useContestPages } from '@/data/invitations';
import { useLayout } from '@/hooks/useLayout';

import { ContestRow } from './ContestRow';
import { NewContestCard } from './NewContestCard';

const SCOPES = ['lobby', 'mine'] as const;

export function ContestsSection(): ReactElement {
  const { t } = useTranslation('community');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('lobby');
  const findSceneAction = useFindSceneAction();
  const { isTablet, isSplit } = useLayout();
  const query = useContestPages(scope);
  return (
    <PagedList
      query={query}
      columnCount={isTablet && !isSplit ? 2 : 1}
      header={
        <Column gap="md">
          <SegmentedControl
            options={SCOPES.map((value) => ({ value, label: t(`contests.${value}.title`) }))}
            value={scope}
            onChange={setScope}
          />
          {Boolean(query.data?.length) && <NewContestCard />}
        </Column>
      }
      getKey={(contest) => contest.id}
      renderItem={(contest) => <ContestRow contest={contest} />}
      emptyState={
        <EmptyState
          pose="cheering"
          title={t(`contests.${scope}.empty`)}
          message={t('contests.startHint')}
          action={findSceneAction}
        />
      }
    />
  );
}
