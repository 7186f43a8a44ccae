import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useWordPlanQuery } from '@/data/wordPlan';

/** Downloads more cards when the device has used up its deck before the end of the day. */
export function DeckRefill(): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const { isFetching, refetch } = useWordPlanQuery();

  useEffect(() => {
    void refetch();
  }, [refetch]);

  return (
    <Screen headerKind="close">
      {isFetching ? (
        <SkeletonList heights={[380]} />
      ) : (
        <EmptyState
          pose="puzzled"
          title={t('refill.title')}
          message={t('refill.message')}
          action={{ label: t('common:retry'), icon: 'refresh', onPress: refetch }}
        />
      )}
    </Screen>
  );
}
