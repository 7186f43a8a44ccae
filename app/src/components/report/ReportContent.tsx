import type { Report } from '@cuebird/domain/works/report';
import { isUnfinished } from '@cuebird/domain/works/work';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { EmptyState } from '@/components/ui/EmptyState';

import { AssessmentCard } from './AssessmentCard';
import { IntonationCard } from './IntonationCard';
import { LineScoresCard } from './LineScoresCard';
import { LockedDetailCard } from './LockedDetailCard';
import { MixCard } from './MixCard';
import { NextStepsCard } from './NextStepsCard';
import { ScoreSummaryCard } from './ScoreSummaryCard';
import { WeakPointsCard } from './WeakPointsCard';

export function ReportContent({
  report,
  hasTwoColumns,
}: {
  report: Report;
  hasTwoColumns: boolean;
}): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const { work } = report;

  if (isUnfinished(work)) {
    const openStudio = (): void =>
      navigation.dispatch(StackActions.replace('Studio', { clipId: work.clipId, workId: work.id }));
    return (
      <EmptyState
        pose="puzzled"
        title={t('reopened.title')}
        message={t('reopened.message')}
        action={{ label: t('reopened.action'), onPress: openStudio }}
      />
    );
  }
  if (work.overall === null)
    return (
      <EmptyState pose="listening" title={t('scoring.title')} message={t('scoring.message')} />
    );

  return (
    <ColumnPair isSideBySide={hasTwoColumns}>
      <Column gap="md">
        <ScoreSummaryCard work={work} overall={work.overall} />
        <MixCard report={report} />
        {!report.isDetailLocked && <WeakPointsCard report={report} />}
      </Column>
      <Column gap="md">
        {report.isDetailLocked ? (
          <>
            <WeakPointsCard report={report} />
            <LockedDetailCard withheldWeakPointCount={report.withheldWeakPointCount} />
          </>
        ) : (
          <>
            <IntonationCard lines={report.lines} isSong={work.clip.kind === 'song'} />
            <LineScoresCard report={report} />
            <AssessmentCard work={work} />
          </>
        )}
        <NextStepsCard work={work} />
      </Column>
    </ColumnPair>
  );
}
