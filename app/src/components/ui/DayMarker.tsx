import type { DayState } from '@cuebird/domain/word-plan/planDay';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

const MARKER_SIZE = 32;
/** A dot of colour tells an open ring from a missed day. */
const MIN_RING_PROGRESS = 0.01;
const STATE_ICONS: Partial<Record<DayState, 'checkmark' | 'remove' | 'pause'>> = {
  done: 'checkmark',
  missed: 'remove',
  paused: 'pause',
};

interface Props {
  state: DayState;
  /** From 0 to 1; fills the ring of today. */
  progress?: number;
  /** With a day of the month in the circle, the state's icon moves to a corner badge. */
  dayOfMonth?: number;
  badgeIcon?: IconName;
}

/** One day of a plan: a tick, a dash, today's ring or an empty circle. */
export function DayMarker({ state, progress = 0, dayOfMonth, badgeIcon }: Props): ReactElement {
  const styles = useStyles();
  const color = state === 'done' ? 'onPrimary' : 'muted';
  const icon = STATE_ICONS[state];
  const badge = badgeIcon ?? (icon && (`${icon}-circle` as const));
  const stateBadgeColor = state === 'done' ? 'good' : 'muted';
  const content = dayOfMonth ? (
    <Text
      variant="caption"
      weight="semibold"
      color={state === 'today' ? 'accent' : color}
      maxFontSizeMultiplier={1.2}
    >
      {dayOfMonth}
    </Text>
  ) : (
    icon && <Icon name={icon} size={16} color={color} />
  );

  return (
    <View aria-hidden style={[styles.marker, styles[state]]}>
      {state === 'today' ? (
        <ProgressRing label="" progress={Math.max(progress, MIN_RING_PROGRESS)} size={MARKER_SIZE}>
          {content}
        </ProgressRing>
      ) : (
        content
      )}
      {dayOfMonth && badge ? (
        <View style={styles.badge}>
          <Icon name={badge} size={14} color={badgeIcon ? 'flame' : stateBadgeColor} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.primary },
  today: {},
  missed: { backgroundColor: colors.border },
  paused: { backgroundColor: colors.border },
  upcoming: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.faint },
  unplanned: {},
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -4,
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
