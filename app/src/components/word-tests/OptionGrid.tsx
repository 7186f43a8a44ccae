import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

const OPTION_LETTERS = 'ABCD';
const GRADE_ICONS = { good: 'checkmark-circle', weak: 'close-circle' } as const;

export type OptionGrade = keyof typeof GRADE_ICONS;

interface Props {
  options: { id: string; label: string; grade?: OptionGrade }[];
  /** Set when each label is a single word. */
  hasLargeLabels?: boolean;
  onChoose(id: string): void;
}

/** The lettered options of a multiple-choice question. */
export function OptionGrid({ options, hasLargeLabels, onChoose }: Props): ReactElement {
  const { isTablet, isSplit } = useLayout();
  return (
    <Grid columnCount={isSplit ? 2 : 1} gap={isTablet ? 'md' : 'sm'}>
      {options.map(({ id, label, grade }, index) => (
        <Card
          key={id}
          label={label}
          tint={grade}
          style={[styles.option, isTablet && styles.tabletOption]}
          onPress={() => onChoose(id)}
        >
          <View style={styles.marker}>
            {grade ? (
              <Icon name={GRADE_ICONS[grade]} color={grade} size={24} />
            ) : (
              <Text weight="bold" color="accent">
                {OPTION_LETTERS[index]}
              </Text>
            )}
          </View>
          <Column fill>
            <Text
              variant={hasLargeLabels || isTablet ? 'section' : 'row'}
              weight={hasLargeLabels ? 'semibold' : 'medium'}
            >
              {label}
            </Text>
          </Column>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingVertical: SPACING.sm,
  },
  tabletOption: { minHeight: 104 },
  marker: { width: 24, alignItems: 'center' },
});
