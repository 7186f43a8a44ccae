import type { ReactElement } from 'react';

import { createStylesHook } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import type { ChoiceProps } from './ChipGroup';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text weight="semibold" align="center" color={isSelected ? 'text' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  track: { padding: TRACK_PADDING, borderRadius: RADIUS.card, backgroundColor: colors.border },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card - TRACK_PADDING,
  },
  selected: { backgroundColor: scheme === 'dark' ? colors.faint : colors.card },
}));
