import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, which is 0 before its first layout, and the view's onLayout handler. */
export function useMeasuredWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
