import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme, type ColorName } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
}

export type ButtonVariant =
  'primary' | 'soft' | 'card' | 'plain' | 'quiet' | 'danger' | 'media' | 'onMedia';

export const BUTTON_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  soft: { background: 'soft', foreground: 'accent' },
  card: { background: 'card', foreground: 'text' },
  plain: { foreground: 'primary' },
  quiet: { foreground: 'muted' },
  danger: { background: 'weak', foreground: 'onPrimary' },
  media: { background: 'mediaScrim', foreground: 'onMedia' },
  onMedia: { background: 'onMedia', foreground: 'media' },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** A small button is a pill. */
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Takes an equal share of a row. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  isLoading,
  fill,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[variant];
  const labelColor = isDisabled ? 'muted' : foreground;
  const backgroundColor = background && colors[isDisabled ? 'border' : background];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor },
        !background && styles.textOnly,
        fill && styles.fill,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isLoading && (
        <Icon name={icon} color={labelColor} size={size === 'small' ? 17 : 20} />
      )}
      <Text
        variant={size === 'small' ? 'body' : 'row'}
        weight="semibold"
        color={labelColor}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  regular: { minHeight: 52, borderRadius: RADIUS.card, paddingHorizontal: SPACING.md },
  small: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill, paddingHorizontal: SPACING.lg },
  textOnly: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs },
  fill: { flex: 1 },
});
