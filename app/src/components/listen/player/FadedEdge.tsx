import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

import { usePlayerColor } from './usePlayerColor';

export const FADE_HEIGHT = 20;

/** Fades the transcript into the player's background at one edge of its parent. */
export function FadedEdge({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  const color = useTheme().colors[usePlayerColor()];
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.container, { [edge]: 0 }]}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={color} stopOpacity={edge === 'top' ? 1 : 0} />
            <Stop offset={1} stopColor={color} stopOpacity={edge === 'top' ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
