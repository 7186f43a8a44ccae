import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme, type TintName } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tint?: TintName;
  height?: number;
}

export function ProgressBar({
  label,
  progress,
  tint = 'primary',
  height = 8,
}: Props): ReactElement {
  const { colors, tints } = useTheme();
  // 0 of 0 is NaN, which the native integer behind aria-valuenow cannot hold.
  const percent = clamp(progress || 0, 0, 1) * 100;
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }), [percent]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { height, backgroundColor: colors.border }]}
    >
      <Animated.View
        style={[styles.bar, { height, backgroundColor: tints[tint].solid }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: RADIUS.pill, overflow: 'hidden' } });
