import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { RADIUS, SPACING } from '@/theme/tokens';

export function PlayerSkeleton(): ReactElement {
  return (
    <Column fill justify="space-between" style={styles.container}>
      <SkeletonList heights={[72, 96, 48, 48, 48]} />
      <Column align="center">
        <Skeleton width={80} height={80} borderRadius={RADIUS.pill} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: SPACING.xl, opacity: 0.4 } });
