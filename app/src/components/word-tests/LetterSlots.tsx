import { clamp, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useTheme, type ColorName } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

const MIN_SLOT_WIDTH = 16;
const MAX_SLOT_WIDTH = 34;

interface Props {
  text: string;
  slotCount: number;
  color: ColorName;
}

/** One underlined slot for each letter of the answer, filled with what is typed so far. */
export function LetterSlots({ text, slotCount, color }: Props): ReactElement {
  const { colors } = useTheme();
  const [rowWidth, onLayout] = useMeasuredWidth();
  const shownCount = Math.max(slotCount, text.length);
  const width = clamp(
    Math.floor(rowWidth / shownCount) - SPACING.xs,
    MIN_SLOT_WIDTH,
    MAX_SLOT_WIDTH,
  );

  function getUnderlineColor(index: number): string {
    if (index >= slotCount) return colors.card;
    if (index < text.length) return colors[color];
    return index === text.length ? colors.primary : colors.faint;
  }

  return (
    <Row aria-hidden wrap gap="xs" justify="center" style={styles.row} onLayout={onLayout}>
      {range(shownCount).map((index) => (
        <View key={index} style={[styles.slot, { width, borderColor: getUnderlineColor(index) }]}>
          <Text
            weight="bold"
            color={color}
            allowFontScaling={false}
            style={[styles.letter, { fontSize: Math.min(width, 30) }]}
          >
            {text[index]}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', paddingVertical: SPACING.sm },
  slot: { height: 44, alignItems: 'center', borderBottomWidth: 3 },
  letter: { lineHeight: 40 },
});
