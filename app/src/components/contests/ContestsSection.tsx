import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFindSceneAction } from '@/components/community/useFindSceneAction';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useContestPages } from '@/data/invitations';

import { ContestRow } from './ContestRow';

const SCOPES = ['lobby', 'mine'] as const;

export function ContestsSection(): ReactElement {
  const { t } = useTranslation('community');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('lobby');
  const findSceneAction = useFindSceneAction();
  return (
    <PagedList
      query={useContestPages(scope)}
      header={
        <SegmentedControl
          options={SCOPES.map((value) => ({ value, label: t(`contests.${value}.title`) }))}
          value={scope}
          onChange={setScope}
        />
      }
      getKey={(contest) => contest.id}
      renderItem={(contest) => <ContestRow contest={contest} />}
      emptyState={
        <EmptyState
          pose="cheering"
          title={t(`contests.${scope}.empty`)}
          message={t('contests.emptyMessage')}
          action={findSceneAction}
        />
      }
    />
  );
}
