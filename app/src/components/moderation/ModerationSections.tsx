import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { useDecisionsQuery, useQueuedUploadsQuery, useReportedItemsQuery } from '@/data/moderation';

import { DecisionSummary } from './DecisionSummary';
import { ModerationSection, type SectionName } from './ModerationSection';
import { QueuedUploadSummary } from './QueuedUploadSummary';
import { ReportedItemSummary } from './ReportedItemSummary';
import { ReportReview } from './ReportReview';
import { UploadReview } from './UploadReview';

export function ModerationSections(): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const [name, setName] = useState<SectionName>('queue');
  const queueQuery = useQueuedUploadsQuery();
  const reportsQuery = useReportedItemsQuery();
  const decisionsQuery = useDecisionsQuery();

  const tabs = (
    <ChipGroup<SectionName>
      options={[
        { value: 'queue', label: t('sections.queue.name'), badgeCount: queueQuery.data?.length },
        {
          value: 'reports',
          label: t('sections.reports.name'),
          badgeCount: reportsQuery.data?.length,
        },
        { value: 'history', label: t('sections.history.name') },
      ]}
      value={name}
      onChange={setName}
    />
  );

  switch (name) {
    case 'queue':
      return (
        <ModerationSection
          key={name}
          name={name}
          tabs={tabs}
          query={queueQuery}
          getKey={(upload) => upload.id}
          renderSummary={(upload) => <QueuedUploadSummary upload={upload} />}
          renderDetail={(upload) => <UploadReview uploadId={upload.id} />}
          onOpen={(upload) => navigation.navigate('UploadReview', { uploadId: upload.id })}
        />
      );
    case 'reports':
      return (
        <ModerationSection
          key={name}
          name={name}
          tabs={tabs}
          query={reportsQuery}
          getKey={(item) => item.target.id}
          renderSummary={(item) => <ReportedItemSummary item={item} />}
          renderDetail={(item) => <ReportReview item={item} />}
          onOpen={(item) => navigation.navigate('ReportReview', { targetId: item.target.id })}
        />
      );
    case 'history':
      return (
        <ModerationSection
          key={name}
          name={name}
          tabs={tabs}
          query={decisionsQuery}
          getKey={(record) => String(record.id)}
          hasDetail={(record) => record.targetKind === 'upload'}
          renderSummary={(record) => <DecisionSummary record={record} />}
          renderDetail={(record) => <UploadReview uploadId={record.targetId} />}
          onOpen={(record) => navigation.navigate('UploadReview', { uploadId: record.targetId })}
        />
      );
  }
}
