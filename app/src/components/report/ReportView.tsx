import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ColumnPair } from '@/components/ui/ColumnPair';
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

  const skeleton = (
    <ColumnPair isSideBySide={hasTwoColumns}>
      <SkeletonList heights={[156, hasTwoColumns ? 350 : 80]} />
      <SkeletonList heights={[230, 230]} />
    </ColumnPair>
  );

  function renderContent(): ReactElement {
    if (!isFinishUnsent) {
      return (
        <QueryView query={query} skeleton={skeleton}>
          {(loadedReport) => <ReportContent report={loadedReport} hasTwoColumns={hasTwoColumns} />}
        </QueryView>
      );
    }
    if (!hasDeliveryFailed) return skeleton;
    return (
      <EmptyState
        pose="listening"
        title={t('unsent.title')}
        message={t('unsent.message')}
        action={{ label: t('common:retry'), onPress: () => outbox.retryPendingEvents() }}
      />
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
      {renderContent()}
    </Screen>
  );
}
