import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Formats the two end labels and the value that a screen reader announces. */
  formatValue?(value: number): string;
  onChange(value: number): void;
}

export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="sm">
      <Text variant="caption" color="muted" isTabular>
        {formatValue(min)}
      </Text>
      <NativeSlider
        accessibilityLabel={label}
        accessibilityValue={{ text: formatValue(value) }}
        aria-valuenow={value}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.faint}
        thumbTintColor={colors.primary}
        onValueChange={(nextValue) => nextValue !== value && onChange(nextValue)}
        style={styles.slider}
      />
      <Text variant="caption" color="muted" isTabular>
        {formatValue(max)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TOUCH_SIZE } });
