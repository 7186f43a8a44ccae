import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Dimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '@/hooks/useLayout';

export function getStackOptions(): NativeStackNavigationOptions {
  const { width, height } = Dimensions.get('screen');
  return {
    headerShown: false,
    // Only tablets rotate. Android's manifest cannot express this.
    orientation: Math.min(width, height) < TABLET_MIN_WIDTH ? 'portrait_up' : 'default',
    // From iOS 26 the back swipe can start anywhere, including on a slider.
    fullScreenGestureEnabled: false,
  };
}
