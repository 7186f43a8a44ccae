import type { LocalDate } from '@cuebird/domain/localDate';
import { getDayProgress } from '@cuebird/domain/word-plan/dayQueue';
import { getWordDayState, type PlanDay } from '@cuebird/domain/word-plan/planDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CalendarCell } from '@/components/ui/CalendarCell';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { SPACING } from '@/theme/tokens';

export function WordPlanCalendar({ planDay }: { planDay: PlanDay }): ReactElement {
  const { t } = useTranslation('wordPlan');
  const { deck, position, queue, schedule } = planDay;
  const { startDate, examDate } = deck.plan;
  const dates = [
    ...deck.completedDates,
    startDate,
    schedule.finishDate,
    examDate ?? position.today,
  ].sort();

  function findBadge(date: LocalDate): { icon: IconName; label: string } | undefined {
    if (date === examDate) return { icon: 'school', label: t('exam.title') };
    const isFinishDate = date === schedule.finishDate && position.remainingWordCount > 0;
    return isFinishDate ? { icon: 'flag', label: t('plan.finishDay') } : undefined;
  }

  return (
    <Card style={styles.card}>
      <MonthCalendar
        initialDate={position.today}
        minDate={dates[0]}
        maxDate={dates.at(-1)}
        renderDay={(date) => (
          <CalendarCell
            date={date}
            state={getWordDayState(planDay, date)}
            progress={getDayProgress(queue)}
            badge={findBadge(date)}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.sm } });
