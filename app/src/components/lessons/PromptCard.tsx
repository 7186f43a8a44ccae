import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

/** The card above an exercise's options. Its height is steady, so that they stay in place. */
export function PromptCard({ children }: { children: ReactNode }): ReactElement {
  const { isShort, isTablet } = useLayout();
  const { height } = useWindowDimensions();
  const phoneHeightShare = isShort ? 0.15 : 0.27;
  const minHeight = height * (isTablet ? 0.38 : phoneHeightShare);
  return (
    <Card gap="sm" style={[styles.card, isTablet && styles.tabletCard, { minHeight }]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center' },
  tabletCard: { paddingHorizontal: 2 * SPACING.xl },
});
