import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { SplitView } from '@/components/ui/SplitView';
import { useWordBooksQuery } from '@/data/wordBooks';

import { TestBuilderForm } from './TestBuilderForm';
import { TestHistoryScreen } from './TestHistoryScreen';

export function TestBuilderScreen(): ReactElement {
  const { t } = useTranslation('wordTests');
  const { data, error, refetch } = useWordBooksQuery();
  const form = data ? (
    <TestBuilderForm books={data.items} />
  ) : (
    <Screen title={t('title')}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonList heights={[180, 112, 104, 104]} />
      )}
    </Screen>
  );
  return <SplitView primaryPane="detail" list={<TestHistoryScreen />} detail={form} />;
}
