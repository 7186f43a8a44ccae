import { addDays, getWeekStart, type LocalDate } from '@cuebird/domain/localDate';
import { range } from 'es-toolkit';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

import { Column } from './Column';
import { PeriodSwitcher } from './PeriodSwitcher';
import { Row } from './Row';
import { Text } from './Text';

const MONDAY = 1;
const MAX_DAYS_IN_MONTH = 31;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// Calendar memoizes its days; a context renders them again without remounting them.
const DayRendererContext = createContext<(date: LocalDate) => ReactNode>(() => null);

function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const renderDay = use(DayRendererContext);
  return date && renderDay(date.dateString);
}

function WeekdayNames(): ReactElement {
  const { formatDate } = useFormat();
  const weekStart = getWeekStart(useToday());
  return (
    <Row aria-hidden>
      {range(7).map((dayIndex) => (
        <Text key={dayIndex} variant="caption" color="muted" align="center" style={styles.weekday}>
          {formatDate(addDays(weekStart, dayIndex), { weekday: 'narrow' })}
        </Text>
      ))}
    </Row>
  );
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

interface Props {
  initialDate: LocalDate;
  /** The months of these dates are the first and the last that can be shown. */
  minDate?: LocalDate;
  maxDate?: LocalDate;
  renderDay(date: LocalDate): ReactNode;
  onMonthChange?(monthStart: LocalDate): void;
}

export function MonthCalendar({
  initialDate,
  minDate,
  maxDate,
  renderDay,
  onMonthChange,
}: Props): ReactElement {
  const { t } = useTranslation('studyPlan');
  const { formatDate } = useFormat();
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));

  function stepMonth(direction: 1 | -1): void {
    const nextStart = getMonthStart(addDays(monthStart, direction === 1 ? MAX_DAYS_IN_MONTH : -1));
    setMonthStart(nextStart);
    onMonthChange?.(nextStart);
  }

  return (
    <Column>
      <PeriodSwitcher
        title={formatDate(monthStart, { month: 'long', year: 'numeric' })}
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        hasPrevious={!minDate || minDate < monthStart}
        hasNext={!maxDate || getMonthStart(maxDate) > monthStart}
        onStep={stepMonth}
      />
      <DayRendererContext value={renderDay}>
        <Calendar
          key={monthStart}
          current={monthStart}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={WeekdayNames}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </DayRendererContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0, marginHorizontal: -SPACING.sm },
  weekday: { flex: 1, paddingVertical: SPACING.xs },
});
