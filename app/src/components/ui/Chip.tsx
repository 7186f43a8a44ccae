import type { ReactElement } from 'react';

import { createStylesHook } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  /** Shown in a red circle when above 0. */
  badgeCount?: number;
  /** Set when the chip lies on a card or sheet, so that it stands out from it. */
  isOnCard?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  badgeCount = 0,
  isOnCard,
}: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <Row
        gap="xs"
        justify="center"
        style={[styles.chip, isOnCard && styles.onCard, isSelected && styles.selected]}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="caption" weight="semibold" color={color}>
          {label}
        </Text>
        {badgeCount > 0 && (
          <Text variant="micro" color="onPrimary" align="center" style={styles.badge}>
            {badgeCount}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  onCard: { backgroundColor: colors.inset },
  selected: { backgroundColor: colors.primary },
  badge: {
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1.5,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.weak,
  },
}));
