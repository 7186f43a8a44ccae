import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonList } from '@/components/ui/SkeletonList';
import { SPACING } from '@/theme/tokens';

export function ReviewSkeleton(): ReactElement {
  return (
    <View style={styles.container}>
      <SkeletonList heights={[244, 108, 60, 60]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
});
