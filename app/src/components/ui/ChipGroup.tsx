import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Chip } from './Chip';

export interface ChoiceProps<Value> {
  options: { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among chips in a row, which scrolls out to the edges of its padded parent. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  isOnCard,
}: ChoiceProps<Value> & { isOnCard?: boolean }): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          badgeCount={option.badgeCount}
          isOnCard={isOnCard}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
