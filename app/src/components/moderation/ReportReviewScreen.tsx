import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useReportedItemsQuery } from '@/data/moderation';
import type { ScreenProps } from '@/navigation/routes';

import { ReportReview } from './ReportReview';
import { ReviewSkeleton } from './ReviewSkeleton';

export function ReportReviewScreen({
  navigation,
  route,
}: ScreenProps<'ReportReview'>): ReactElement {
  const { t } = useTranslation('moderation');
  const reportsQuery = useReportedItemsQuery();
  const item = reportsQuery.data?.find(({ target }) => target.id === route.params.targetId);
  if (item) return <ReportReview item={item} onDecided={navigation.goBack} />;
  return (
    <Screen title={t('reviewReport')} isScrollable={false}>
      <QueryView query={reportsQuery} skeleton={<ReviewSkeleton />}>
        {() => <EmptyState pose="cheering" title={t('reportClosed')} />}
      </QueryView>
    </Screen>
  );
}
