import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme, type ColorName } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  onPress(): void;
  /** Without a variant the button is a bare icon. */
  variant?: ButtonVariant;
  color?: ColorName;
  /** The diameter. */
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant,
  color,
  size = MIN_TOUCH_SIZE,
  isDisabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  const variantColors = variant && BUTTON_COLORS[variant];
  const backgroundColor = variantColors?.background && colors[variantColors.background];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * (backgroundColor ? 0.46 : 0.55))}
        color={color ?? variantColors?.foreground}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  disabled: { opacity: 0.4 },
});
