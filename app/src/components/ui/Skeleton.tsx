import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme, type ColorName } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface Props extends Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'> {
  color?: ColorName;
}

/** One block of a loading screen's layout. */
export function Skeleton({
  borderRadius = RADIUS.card,
  color = 'border',
  ...size
}: Props): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      testID="skeleton"
      style={[size, { borderRadius, backgroundColor: colors[color] }, !isMotionReduced && PULSE]}
    />
  );
}
