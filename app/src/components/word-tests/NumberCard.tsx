import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/tokens';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export function NumberCard(props: Props): ReactElement {
  const { t } = useTranslation('wordTests');
  const { label, value, min, max, step, onChange } = props;
  return (
    <Card gap="xs" style={styles.card}>
      <Row gap="xs">
        <Column fill>
          <Text variant="row">{label}</Text>
        </Column>
        <IconButton
          label={t('builder.decrease', { label })}
          icon="remove"
          variant="soft"
          isDisabled={value <= min}
          onPress={() => onChange(clamp(value - step, min, max))}
        />
        <Text variant="headline" align="center" isTabular style={styles.value}>
          {value}
        </Text>
        <IconButton
          label={t('builder.increase', { label })}
          icon="add"
          variant="soft"
          isDisabled={value >= max}
          onPress={() => onChange(clamp(value + step, min, max))}
        />
      </Row>
      <Slider {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  value: { minWidth: 52 },
});
