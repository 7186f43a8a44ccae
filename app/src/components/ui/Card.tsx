import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme, type TintName } from '@/theme/theme';
import { RADIUS, SPACING, type SpacingName } from '@/theme/tokens';

import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  tint?: TintName;
  gap?: SpacingName;
  /** Draws a primary outline, as on the row whose detail is open. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
} & ({ onPress(): void; label: string } | { onPress?: undefined; label?: undefined });

export function Card({
  children,
  tint,
  gap = 'md',
  isSelected,
  style,
  onPress,
  label,
}: Props): ReactElement {
  const { colors, tints } = useTheme();
  const cardStyle = [
    styles.card,
    { gap: SPACING[gap], backgroundColor: tint ? tints[tint].soft : colors.card },
    style,
  ];
  const outline = isSelected && <View style={[styles.outline, { borderColor: colors.primary }]} />;
  if (!onPress)
    return (
      <View style={cardStyle}>
        {children}
        {outline}
      </View>
    );
  return (
    <Touchable label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
      {outline}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});
