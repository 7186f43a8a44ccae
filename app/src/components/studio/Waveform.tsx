import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme, type ColorName } from '@/theme/theme';

const HEIGHT = 26;
const MIN_BAR_HEIGHT = 3;

interface Props {
  label: string;
  /** From 0 to 1. */
  levels: number[];
  color: ColorName;
}

export function Waveform({ label, levels, color }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="sm" aria-hidden>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
      <Row fill justify="space-between" style={styles.bars}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { height: Math.max(MIN_BAR_HEIGHT, level * HEIGHT), backgroundColor: colors[color] },
            ]}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: 54 },
  bars: { height: HEIGHT },
  bar: { width: '1.25%', maxWidth: 6, borderRadius: 3 },
});
