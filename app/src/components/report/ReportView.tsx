import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { DetailPaneContext } from '@/components/ui/SplitView';
import { useReportQuery } from '@/data/works';
import { useAccount } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { usePendingEvents } from '@/hooks/usePendingEvents';
import { workFinishedEvent } from '@/services/sync/events/workEvents';
import { selectWorkEvents } from '@/services/works/draftTakes';

import { ReportActions } from './ReportActions';
import { ReportContent } from './ReportContent';
import { ShareMixButton } from './ShareMixButton';

const SKELETON = <SkeletonList heights={[156, 76, 230]} />;

export function ReportView({ workId }: { workId: string }): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const { outbox } = useAccount();
  const isInDetailPane = use(DetailPaneContext);
  const hasTwoColumns = useLayout().isSplit && !isInDetailPane;
  const isFinishUnsent = usePendingEvents(workFinishedEvent).some(
    (event) => event.payload.workId === workId,
  );
  const hasDeliveryFailed = useStore(outbox.store, (state) =>
    selectWorkEvents(state, workId).some(({ id }) => id in state.failureCounts),
  );
  const query = useReportQuery(workId, !isFinishUnsent);
  const report = isFinishUnsent ? undefined : query.data;

  if (isFinishUnsent) {
    const action = { label: t('common:retry'), onPress: () => outbox.retryPendingEvents() };
    return (
      <Screen headerKind="close" title={t('title')}>
        {hasDeliveryFailed ? (
          <EmptyState
            pose="listening"
            title={t('unsent.title')}
            message={t('unsent.message')}
            action={action}
          />
        ) : (
          SKELETON
        )}
      </Screen>
    );
  }
  return (
    <Screen
      headerKind="close"
      title={t('title')}
      contentWidth={hasTwoColumns ? 'wide' : 'regular'}
      headerRight={report?.work.mixUrl ? <ShareMixButton mixUrl={report.work.mixUrl} /> : null}
      footer={report && report.work.overall !== null && <ReportActions report={report} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {(loadedReport) => <ReportContent report={loadedReport} hasTwoColumns={hasTwoColumns} />}
      </QueryView>
    </Screen>
  );
}
