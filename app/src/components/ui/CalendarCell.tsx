import type { LocalDate } from '@cuebird/domain/localDate';
import type { DayState } from '@cuebird/domain/word-plan/planDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n/useFormat';
import { createStylesHook } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import { DayMarker } from './DayMarker';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  date: LocalDate;
  state: DayState;
  progress?: number;
  /** A milestone on this day. */
  badge?: { icon: IconName; label: string };
  isSelected?: boolean;
  onPress?(): void;
}

/** A day of a MonthCalendar. */
export function CalendarCell({
  date,
  state,
  progress,
  badge,
  isSelected,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('studyPlan');
  const { formatDate } = useFormat();
  const hasOutcome = state !== 'upcoming' && state !== 'unplanned';
  const label = [
    formatDate(date, { month: 'long', day: 'numeric' }),
    hasOutcome && t(`dayStates.${state}`),
    badge?.label,
  ]
    .filter(Boolean)
    .join(', ');
  const marker = (
    <DayMarker
      state={state}
      progress={progress}
      dayOfMonth={Number(date.slice(8))}
      badgeIcon={badge?.icon}
    />
  );

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {marker}
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={() => onPress()}
      style={[styles.cell, isSelected && styles.selected]}
    >
      {marker}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderWidth: 2, borderRadius: RADIUS.card, borderColor: colors.primary },
}));
