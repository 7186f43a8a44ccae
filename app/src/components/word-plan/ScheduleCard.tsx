import type { PlanDay } from '@cuebird/domain/word-plan/planDay';
import { derivePaceForGoal } from '@cuebird/domain/word-plan/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { ScheduleStatus } from './ScheduleStatus';
import { usePlanDateFormat } from './usePlanDateFormat';
import { useSavePlanMutation } from './useSavePlanMutation';

type PaceChoice = 'meetExam' | 'keepDate' | 'acceptDate';

/** Says whether the learner is ahead or behind, and offers the pace that keeps the finish date. */
export function ScheduleCard({ planDay }: { planDay: PlanDay }): ReactElement {
  const { t } = useTranslation('wordPlan');
  const formatPlanDate = usePlanDateFormat();
  const saveMutation = useSavePlanMutation();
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
  function renderPaceButton(choice: PaceChoice, dailyCount: number): ReactElement {
    const body = { bookId, dailyCount, examDate: upcomingExamDate, localDate: today };
    return (
      <Button
        label={t(`schedule.${choice}`, { dailyCount, date: dates.date })}
        variant={choice === 'acceptDate' ? 'plain' : 'soft'}
        size="small"
        isLoading={saveMutation.isPending && saveMutation.variables.body.dailyCount === dailyCount}
        onPress={() => saveMutation.mutate({ body })}
      />
    );
  }

  if (upcomingExamDate && finishDate >= upcomingExamDate) {
    const examPace = derivePaceForGoal(planDay.position, { examDate: upcomingExamDate });
    const isReachable = examPace.adjustment !== 'loweredToMaximum';
    return (
      <ScheduleStatus
        icon="warning"
        tint="weak"
        title={t('schedule.afterExam', { date: formatPlanDate(upcomingExamDate) })}
        message={t(isReachable ? 'schedule.finish' : 'schedule.examUnreachable', dates)}
      >
        {isReachable && renderPaceButton('meetExam', examPace.dailyCount)}
      </ScheduleStatus>
    );
  }
  return (
    <ScheduleStatus
      icon={isBehind ? 'time-outline' : 'trending-up'}
      tint={isBehind ? 'fair' : 'good'}
      title={daysAhead === 0 ? t('schedule.onTrack') : offsetText}
      message={t(isBehind ? 'schedule.moved' : 'schedule.finish', dates)}
    >
      {catchUpDailyCount !== null && renderPaceButton('keepDate', catchUpDailyCount)}
      {isBehind && renderPaceButton('acceptDate', planDay.deck.plan.dailyCount)}
    </ScheduleStatus>
  );
}
