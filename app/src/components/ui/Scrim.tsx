import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme/theme';

interface Props {
  /** Evenly spaced, from top to bottom. */
  opacities: number[];
  color?: ColorName;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
}

/** A vertical gradient of one colour over its parent. It ignores touches. */
export function Scrim({ opacities, color = 'media', style = styles.fill }: Props): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scrim, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {opacities.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (opacities.length - 1)}
                stopColor={colors[color]}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  fill: { top: 0, bottom: 0 },
});
