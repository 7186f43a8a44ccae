import type { WorkSummary } from '@cuebird/domain/works/work';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportView } from '@/components/report/ReportView';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { PanePlaceholder } from '@/components/ui/PanePlaceholder';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SplitView } from '@/components/ui/SplitView';
import { useDrafts, useFinishedWorksQuery } from '@/data/works';
import { useLayout } from '@/hooks/useLayout';
import { usePendingEvents } from '@/hooks/usePendingEvents';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { workFinishedEvent } from '@/services/sync/events/workEvents';

import { WorkRow } from './WorkRow';

export function MyWorksScreen({ navigation }: ScreenProps<'MyWorks'>): ReactElement {
  const { t } = useTranslation('report');
  const { formatTimeAgo } = useFormat();
  const { isSplit } = useLayout();
  const { drafts } = useDrafts();
  const query = useFinishedWorksQuery();
  const unsentCount = usePendingEvents(workFinishedEvent).length;
  const [selectedId, setSelectedId] = useState<string>();
  const selectedWork = query.data?.find(({ id }) => id === selectedId) ?? query.data?.at(0);

  function describeWork({ status, speaker, finishedAt, createdAt }: WorkSummary): string {
    const statusLabel =
      status === 'published' || status === 'scoring' || status === 'removed'
        ? t(`works.${status}`)
        : null;
    return [speaker, formatTimeAgo(finishedAt ?? createdAt), statusLabel]
      .filter(Boolean)
      .join(' · ');
  }

  const header = (
    <Column gap="md">
      {unsentCount > 0 && (
        <Notice icon="cloud-offline" message={t('works.unsent', { count: unsentCount })} />
      )}
      {drafts.length > 0 && <SectionHeader title={t('works.drafts')} />}
      {drafts.map((draft) => (
        <WorkRow
          key={draft.id}
          work={draft}
          subtitle={t('works.draftProgress', {
            recorded: draft.recordedLineCount,
            total: draft.roleLineCount,
          })}
          onPress={() => navigation.navigate('Studio', { clipId: draft.clip.id, workId: draft.id })}
        />
      ))}
      {selectedWork && <SectionHeader title={t('works.finished')} />}
    </Column>
  );
  const browseAction = {
    label: t('works.findScene'),
    onPress: () => navigation.navigate('Browse'),
  };

  return (
    <SplitView
      list={
        <Screen title={t('works.title')} isScrollable={false}>
          <PagedList
            query={query}
            header={header}
            getKey={(work) => work.id}
            emptyState={
              <EmptyState
                title={t('works.emptyTitle')}
                message={t('works.emptyMessage')}
                action={browseAction}
              />
            }
            renderItem={(work) => (
              <WorkRow
                work={work}
                subtitle={describeWork(work)}
                isSelected={isSplit && work === selectedWork}
                onPress={() =>
                  isSplit
                    ? setSelectedId(work.id)
                    : navigation.navigate('Report', { workId: work.id })
                }
              />
            )}
          />
        </Screen>
      }
      detail={
        selectedWork ? (
          <ReportView key={selectedWork.id} workId={selectedWork.id} />
        ) : (
          <PanePlaceholder icon="stats-chart-outline" message={t('works.noReport')} />
        )
      }
    />
  );
}
