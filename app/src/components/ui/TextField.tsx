import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, useTheme } from '@/theme/theme';
import { FONTS, MAX_FONT_SCALE, RADIUS, SPACING } from '@/theme/tokens';

import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  /** The label is then read by screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="caption" weight="semibold" color="muted">
          {label}
        </Text>
      )}
      <Row
        gap="sm"
        style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          style={styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </Row>
      {error ? (
        <Text role="alert" variant="caption" color="weak">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    paddingLeft: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.weak },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 17,
    color: colors.text,
  },
}));
