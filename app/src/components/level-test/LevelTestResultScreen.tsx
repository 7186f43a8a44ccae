import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { SplitView } from '@/components/ui/SplitView';
import { useLevelTestResult } from '@/data/levelTests';
import { useAccount } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import type { ScreenProps } from '@/navigation/routes';

import { CorrectionList } from './CorrectionList';
import { LevelSummary } from './LevelSummary';

const SKELETON_HEIGHTS = [290, 96, 96, 160];

export function LevelTestResultScreen({
  route,
  navigation,
}: ScreenProps<'LevelTestResult'>): ReactElement {
  const { t } = useTranslation(['levelTest', 'common']);
  const { isSplit } = useLayout();
  const { outbox } = useAccount();
  const { query, isUnsent } = useLevelTestResult(route.params.testId);

  const corrections = query.data && <CorrectionList corrections={query.data.corrections} />;
  const summary = (
    <Screen
      title={t('result.title')}
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
    >
      {isUnsent && query.error ? (
        <EmptyState
          pose="reading"
          title={t('result.unsentTitle')}
          message={t('result.unsentMessage')}
          action={{
            label: t('common:retry'),
            icon: 'refresh',
            variant: 'soft',
            onPress: () => {
              outbox.retryPendingEvents();
              void query.refetch();
            },
          }}
        />
      ) : (
        <QueryView query={query} skeleton={<SkeletonList heights={SKELETON_HEIGHTS} />}>
          {(result) => (
            <>
              <LevelSummary result={result} />
              {!isSplit && (
                <>
                  <SectionHeader title={t('result.corrections')} />
                  {corrections}
                </>
              )}
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
  if (!corrections) return summary;
  return (
    <SplitView
      list={summary}
      detail={<Screen title={t('result.corrections')}>{corrections}</Screen>}
    />
  );
}
