import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ANIMATION_DURATION_MS = 600;

/** Returns a number that moves from 0 to target, or target itself when motion is reduced. */
export function useAnimatedNumber(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(0));
  const [currentValue, setCurrentValue] = useState(0);
  useEffect(() => {
    if (isMotionReduced) return undefined;
    const listenerId = animatedValue.addListener(({ value }) => setCurrentValue(value));
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, isMotionReduced, target]);
  return isMotionReduced ? target : currentValue;
}
