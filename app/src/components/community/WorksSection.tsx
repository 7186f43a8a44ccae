import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { usePublicWorkPages } from '@/data/publications';
import { useLayout } from '@/hooks/useLayout';

import { PublicWorkCard } from './PublicWorkCard';
import { useFindSceneAction } from './useFindSceneAction';

export function WorksSection(): ReactElement {
  const { t } = useTranslation('community');
  const { isTablet, isSplit } = useLayout();
  const findSceneAction = useFindSceneAction();
  return (
    <PagedList
      query={usePublicWorkPages()}
      columnCount={isTablet && !isSplit ? 3 : 2}
      getKey={(work) => work.id}
      renderItem={(work) => <PublicWorkCard work={work} />}
      skeleton={<SkeletonList heights={[200, 200, 200]} />}
      emptyState={
        <EmptyState
          title={t('works.emptyTitle')}
          message={t('works.emptyMessage')}
          action={findSceneAction}
        />
      }
    />
  );
}
