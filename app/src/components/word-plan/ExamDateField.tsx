import { countDaysBetween, type LocalDate } from '@cuebird/domain/localDate';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CalendarCell } from '@/components/ui/CalendarCell';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useToday';

import { usePlanDateFormat } from './usePlanDateFormat';

interface Props {
  examDate: LocalDate | null;
  finishDate: LocalDate;
  onChange(examDate: LocalDate | null): void;
}

export function ExamDateField({ examDate, finishDate, onChange }: Props): ReactElement {
  const { t } = useTranslation('wordPlan');
  const formatPlanDate = usePlanDateFormat();
  const today = useToday();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const spareDayCount = examDate ? countDaysBetween(finishDate, examDate) : 0;
  const outcome =
    spareDayCount > 0 ? t('exam.finishBefore', { count: spareDayCount }) : t('exam.finishAfter');

  function selectDate(date: LocalDate | null): void {
    setIsPickerVisible(false);
    onChange(date);
  }

  function renderDay(date: LocalDate): ReactElement {
    if (date <= today)
      return <CalendarCell date={date} state={date === today ? 'today' : 'unplanned'} />;
    return (
      <CalendarCell
        date={date}
        state="upcoming"
        isSelected={date === examDate}
        onPress={() => selectDate(date)}
      />
    );
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={examDate && spareDayCount <= 0 ? 'warning' : 'school-outline'}
          tint={examDate && spareDayCount <= 0 ? 'weak' : 'primary'}
          title={t('exam.title')}
          subtitle={examDate ? outcome : t('exam.hint')}
          value={examDate ? formatPlanDate(examDate) : undefined}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerVisible(true);
          }}
        />
      </ListCard>
      <Sheet
        isVisible={isPickerVisible}
        title={t('exam.question')}
        onClose={() => setIsPickerVisible(false)}
      >
        <View style={styles.calendar}>
          <MonthCalendar initialDate={examDate ?? today} minDate={today} renderDay={renderDay} />
        </View>
        {examDate && (
          <Button label={t('exam.remove')} variant="soft" onPress={() => selectDate(null)} />
        )}
      </Sheet>
    </>
  );
}

// Room for six weeks keeps the month arrows in one position.
const styles = StyleSheet.create({ calendar: { minHeight: 340 } });
