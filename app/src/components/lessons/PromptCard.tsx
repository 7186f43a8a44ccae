import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useLayout } from '@/hooks/useLayout';

/** The card above an exercise's options. Its height is steady, so that they stay in place. */
export function PromptCard({ children }: { children: ReactNode }): ReactElement {
  const { isShort } = useLayout();
  const { height } = useWindowDimensions();
  return (
    <Card gap="sm" style={[styles.card, { minHeight: height * (isShort ? 0.15 : 0.27) }]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', justifyContent: 'center' } });
