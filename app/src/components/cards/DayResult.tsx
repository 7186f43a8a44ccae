import type { PlanDay } from '@cuebird/domain/word-plan/planDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { usePlanDateFormat } from '@/components/word-plan/usePlanDateFormat';
import { WeekStrip } from '@/components/word-plan/WeekStrip';
import { useStudyStatusQuery } from '@/data/studyPlan';
import { useLayout } from '@/hooks/useLayout';

export function DayResult({ planDay }: { planDay: PlanDay }): ReactElement {
  const { t } = useTranslation('cards');
  const formatPlanDate = usePlanDateFormat();
  const { isShort, isTablet, isSplit } = useLayout();
  const regularMascotSize = isTablet && !isSplit ? 260 : 128;
  const streak = useStudyStatusQuery().data?.streak ?? 0;
  const { queue, schedule } = planDay;
  const knownCount = queue.answeredCards.filter(
    ({ progress }) => progress.dueDate === null && progress.learnedDate === null,
  ).length;

  return (
    <>
      <Column gap="xs" align="center">
        <Mascot pose="cheering" size={isShort ? 96 : regularMascotSize} />
        <Text role="heading" variant="title" align="center">
          {t('summary.title', { day: schedule.dayNumber })}
        </Text>
        <Text color="muted" align="center">
          {t('summary.finish', { date: formatPlanDate(schedule.finishDate) })}
        </Text>
      </Column>
      <Card>
        <Row gap="sm" align="stretch">
          <StatTile value={queue.learnedCount} label={t('summary.learned')} />
          <StatTile value={queue.reviewedCount} label={t('summary.reviewed')} />
          <StatTile value={streak} label={t('summary.streak')} />
        </Row>
        {knownCount > 0 && (
          <Text variant="caption" color="muted" align="center">
            {t('summary.known', { count: knownCount })}
          </Text>
        )}
        <WeekStrip planDay={planDay} />
      </Card>
    </>
  );
}
