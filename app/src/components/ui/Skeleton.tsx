import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { useTheme } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

const PULSE: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

type Props = Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'>;

/** One block of a loading screen's layout. */
export function Skeleton({ borderRadius = RADIUS.card, ...size }: Props): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return <Animated.View testID="skeleton" style={[size, { borderRadius, backgroundColor: colors.border }, !isMotionReduced && PULSE]} />;
}
