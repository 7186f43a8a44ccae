import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

interface Props {
  label: string;
  value: number | null;
  previousValue: number | null;
}

/** One total of the week against the week before. */
export function TotalTile({ label, value, previousValue }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('progress');
  const { formatNumber } = useFormat();
  const change = value === null || previousValue === null ? 0 : value - previousValue;
  const color = change > 0 ? 'good' : 'muted';
  const amount = formatNumber(Math.abs(change));
  const changeText = change !== 0 && t(change > 0 ? 'change.up' : 'change.down', { amount });

  return (
    <Column
      fill
      accessible
      role="img"
      aria-label={[label, String(value ?? t('none')), changeText].filter(Boolean).join(', ')}
      style={styles.tile}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="headline" weight="extrabold" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {value === null ? '–' : formatNumber(value)}
      </Text>
      {change !== 0 && (
        <Row gap="xs">
          <Icon name={change > 0 ? 'caret-up' : 'caret-down'} color={color} size={14} />
          <Text variant="caption" weight="semibold" color={color} isTabular>
            {amount}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: { padding: SPACING.md, borderRadius: RADIUS.card, backgroundColor: colors.card },
}));
