import type { ReactElement } from 'react';

import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Column } from './Column';
import { Text } from './Text';

interface Props {
  value: string | number;
  label: string;
}

/** A number over its label, on a card. It takes an equal share of its row. */
export function StatTile({ value, label }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column
      fill
      accessible
      role="img"
      aria-label={`${value} ${label}`}
      align="center"
      style={styles.tile}
    >
      <Text variant="headline" weight="extrabold" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    paddingVertical: SPACING.sm + 2,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inset,
  },
}));
