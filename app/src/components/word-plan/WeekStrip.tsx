import { addDays, getWeekStart } from '@cuebird/domain/localDate';
import { getDayProgress } from '@cuebird/domain/word-plan/dayQueue';
import { getWordDayState, type PlanDay } from '@cuebird/domain/word-plan/planDay';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { DayMarker } from '@/components/ui/DayMarker';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';

export function WeekStrip({ planDay }: { planDay: PlanDay }): ReactElement {
  const { t } = useTranslation('studyPlan');
  const { formatDate } = useFormat();
  const weekStart = getWeekStart(planDay.position.today);

  return (
    <Row justify="space-between">
      {range(7).map((dayIndex) => {
        const date = addDays(weekStart, dayIndex);
        const state = getWordDayState(planDay, date);
        const isToday = date === planDay.position.today;
        return (
          <Column
            key={date}
            accessible
            role="img"
            aria-label={`${formatDate(date, { weekday: 'long' })}, ${t(`dayStates.${state}`)}`}
            gap="xs"
            align="center"
          >
            <Text
              variant="caption"
              weight={isToday ? 'bold' : 'regular'}
              color={isToday ? 'accent' : 'muted'}
            >
              {formatDate(date, { weekday: 'narrow' })}
            </Text>
            <DayMarker
              state={state === 'unplanned' ? 'upcoming' : state}
              progress={getDayProgress(planDay.queue)}
            />
          </Column>
        );
      })}
    </Row>
  );
}
