import type { LocalDate } from '@cuebird/domain/localDate';
import type { StudyStatus } from '@cuebird/domain/study-plan/endpoints';
import {
  buildTasks,
  countActiveMinutes,
  measureDay,
  type StudyDay,
} from '@cuebird/domain/study-plan/studyDay';
import type { DayState } from '@cuebird/domain/word-plan/planDay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarCell } from '@/components/ui/CalendarCell';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { getMonthStart, MonthCalendar } from '@/components/ui/MonthCalendar';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useStudyMonth } from '@/data/studyPlan';
import { useFormat } from '@/i18n/useFormat';

import { TaskRow } from './TaskRow';

function getDayState(
  { streakDates, today }: StudyStatus,
  date: LocalDate,
  day?: StudyDay,
): DayState {
  if (streakDates.includes(date)) return 'done';
  if (date === today.date) return 'today';
  return date < today.date && day?.plan ? 'missed' : 'unplanned';
}

/** The days of the streak. A past day of a study plan opens its tasks. */
export function StudyCalendar({ status }: { status: StudyStatus }): ReactElement {
  const { t } = useTranslation('studyPlan');
  const { formatDate } = useFormat();
  const { today, streak } = status;
  const [monthStart, setMonthStart] = useState(getMonthStart(today.date));
  const [openDay, setOpenDay] = useState<StudyDay | null>(null);
  const days = useStudyMonth(monthStart);
  const todayProgress = today.plan
    ? countActiveMinutes(today.durations) / today.plan.dailyMinutes
    : 0;

  function describeRule(): string {
    if (!today.plan) return t('calendar.wordRule');
    const isDoneOtherwise = todayProgress < 1 && status.streakDates.includes(today.date);
    return t(isDoneOtherwise ? 'calendar.doneOtherwise' : 'calendar.studyRule', {
      minutes: today.plan.dailyMinutes,
    });
  }

  function renderDay(date: LocalDate): ReactElement {
    const day = days?.find((candidate) => candidate.date === date);
    const hasTasks = day?.plan && date < today.date;
    return (
      <CalendarCell
        date={date}
        state={getDayState(status, date, day)}
        progress={todayProgress}
        isSelected={date === openDay?.date}
        onPress={hasTasks ? () => setOpenDay(day) : undefined}
      />
    );
  }

  return (
    <Card gap="xs">
      <Row gap="md">
        <Icon name="flame" color={streak > 0 ? 'flame' : 'faint'} size={32} />
        <Column fill>
          <Text variant="section">
            {streak > 0 ? t('streak', { streak }) : t('calendar.noStreak')}
          </Text>
          <Text variant="caption" color="muted">
            {describeRule()}
          </Text>
        </Column>
      </Row>
      <MonthCalendar
        initialDate={today.date}
        maxDate={today.date}
        renderDay={renderDay}
        onMonthChange={setMonthStart}
      />
      {openDay?.plan && (
        <Sheet
          isVisible
          title={formatDate(openDay.date, { weekday: 'long', month: 'long', day: 'numeric' })}
          onClose={() => setOpenDay(null)}
        >
          <Text color="muted">
            {t('minutesWithGoal', { ...measureDay(openDay.plan, openDay.durations) })}
          </Text>
          <Column>
            {buildTasks(openDay.plan, openDay.durations).map((task) => (
              <TaskRow key={task.module} task={task} />
            ))}
          </Column>
        </Sheet>
      )}
    </Card>
  );
}
