import { saveWordPlanEndpoint } from '@cuebird/domain/word-plan/endpoints';
import type { PlanDay } from '@cuebird/domain/word-plan/planDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useWordPlanMutation } from '@/data/wordPlan';
import { showToast } from '@/services/toasts';

import { usePlanDateFormat } from './usePlanDateFormat';

/** Says whether the learner is ahead or behind, and offers the pace that keeps the finish date. */
export function ScheduleCard({ planDay }: { planDay: PlanDay }): ReactElement {
  const { t } = useTranslation('wordPlan');
  const formatPlanDate = usePlanDateFormat();
  const saveMutation = useWordPlanMutation(saveWordPlanEndpoint, () =>
    showToast({ message: t('setup.saved') }),
  );
  const { bookId, examDate, targetFinishDate } = planDay.deck.plan;
  const { daysAhead, finishDate, catchUpDailyCount } = planDay.schedule;
  const { today } = planDay.position;
  const upcomingExamDate = examDate && examDate > today ? examDate : null;
  const isBehind = daysAhead < 0;
  const offsetText = t(isBehind ? 'schedule.behind' : 'schedule.ahead', {
    count: Math.abs(daysAhead),
  });
  const dates = { date: formatPlanDate(finishDate), targetDate: formatPlanDate(targetFinishDate) };

  /** Saving a pace, even the current one, makes its finish date the new target. */
  function renderPaceButton(choice: 'keepDate' | 'acceptDate', dailyCount: number): ReactElement {
    const body = { bookId, dailyCount, examDate: upcomingExamDate, localDate: today };
    return (
      <Button
        label={t(`schedule.${choice}`, { dailyCount, date: dates.date })}
        variant={choice === 'keepDate' ? 'soft' : 'plain'}
        size="small"
        isLoading={saveMutation.isPending && saveMutation.variables.body.dailyCount === dailyCount}
        onPress={() => saveMutation.mutate({ body })}
      />
    );
  }

  return (
    <Card gap="sm">
      <Row gap="md" align="flex-start">
        <IconTile
          icon={isBehind ? 'time-outline' : 'trending-up'}
          tint={isBehind ? 'fair' : 'good'}
        />
        <Column fill>
          <Text variant="row">{daysAhead === 0 ? t('schedule.onTrack') : offsetText}</Text>
          <Text variant="caption" color="muted">
            {t(isBehind ? 'schedule.moved' : 'schedule.finish', dates)}
          </Text>
        </Column>
      </Row>
      {upcomingExamDate && finishDate >= upcomingExamDate && (
        <Notice
          tint="weak"
          icon="warning"
          message={t('schedule.afterExam', { date: formatPlanDate(upcomingExamDate) })}
        />
      )}
      {catchUpDailyCount !== null && renderPaceButton('keepDate', catchUpDailyCount)}
      {isBehind && renderPaceButton('acceptDate', planDay.deck.plan.dailyCount)}
    </Card>
  );
}
