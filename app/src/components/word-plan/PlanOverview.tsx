import { derivePace } from '@cuebird/domain/word-plan/pace';
import type { PlanDay } from '@cuebird/domain/word-plan/planDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { StatTile } from '@/components/ui/StatTile';
import { useStudyStatusQuery } from '@/data/studyPlan';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';

import { PlanHeading } from './PlanHeading';
import { PlanOptions } from './PlanOptions';
import { ScheduleCard } from './ScheduleCard';
import { usePlanAction } from './usePlanAction';
import { WordPlanCalendar } from './WordPlanCalendar';

export function PlanOverview({
  planDay,
  onRefresh,
}: {
  planDay: PlanDay;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation('wordPlan');
  const { formatNumber } = useFormat();
  const { isTablet } = useLayout();
  const streak = useStudyStatusQuery().data?.streak ?? 0;
  const action = usePlanAction(planDay);
  const { deck, position, status } = planDay;
  const { days } = derivePace(position.remainingWordCount, { dailyCount: deck.plan.dailyCount });

  return (
    <Screen title={t('plan.title')} onRefresh={onRefresh} footer={<Button {...action} />}>
      <ColumnPair isSideBySide={isTablet}>
        <Column gap="md">
          <Card>
            <PlanHeading planDay={planDay} />
            <Row gap="sm" align="stretch">
              <StatTile value={streak} label={t('plan.streak')} />
              <StatTile value={formatNumber(deck.book.masteredCount)} label={t('plan.mastered')} />
              <StatTile value={formatNumber(days)} label={t('plan.daysLeft', { count: days })} />
            </Row>
          </Card>
          {status === 'paused' && <Notice icon="pause-circle" message={t('today.paused')} />}
          {status !== 'paused' && days > 0 && <ScheduleCard planDay={planDay} />}
        </Column>
        <WordPlanCalendar planDay={planDay} />
      </ColumnPair>
      <PlanOptions planDay={planDay} />
    </Screen>
  );
}
