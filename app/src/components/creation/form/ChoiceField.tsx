import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { ChoiceProps } from '@/components/ui/ChipGroup';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/tokens';

/** A labelled single choice among chips, which wrap so that every option is in view. */
export function ChoiceField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }): ReactElement {
  return (
    <Column>
      <Text variant="caption" weight="semibold" color="muted">
        {label}
      </Text>
      <Row wrap role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.value}
            isOnCard
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { columnGap: SPACING.xs },
});
