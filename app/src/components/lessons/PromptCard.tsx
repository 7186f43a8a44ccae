import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useLayout } from '@/hooks/useLayout';

/** The card above an exercise's options. Its height is steady, so that they stay in place. */
export function PromptCard({ children }: { children: ReactNode }): ReactElement {
  const { isShort } = useLayout();
  return (
    <Card gap="sm" style={[styles.card, { minHeight: isShort ? 96 : 190 }]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', justifyContent: 'center' } });
