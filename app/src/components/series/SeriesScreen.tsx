import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useSeriesQuery } from '@/data/discovery';
import type { ScreenProps } from '@/navigation/routes';

import { SeriesOverview } from './SeriesOverview';

const SKELETON_HEIGHTS = [290, 116, 80, 80, 80];

export function SeriesScreen({ route }: ScreenProps<'Series'>): ReactElement {
  const { t } = useTranslation('discovery');
  const { data: series, error, refetch } = useSeriesQuery(route.params.seriesId);
  if (series) return <SeriesOverview key={series.id} series={series} onRefresh={refetch} />;
  return (
    <Screen title={t('kind.series')}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonList heights={SKELETON_HEIGHTS} />
      )}
    </Screen>
  );
}
