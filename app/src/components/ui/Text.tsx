import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTheme, type ColorName } from '@/theme/theme';
import { FONTS, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONTS;
  align?: TextStyle['textAlign'];
  /** Gives all digits one width, for a number that changes or stands in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONTS[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps only if it can shrink.
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
