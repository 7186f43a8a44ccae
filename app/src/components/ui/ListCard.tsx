import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.dividedRow}>{row}</View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.card },
  dividedRow: { borderTopWidth: 1, borderColor: colors.border },
}));
