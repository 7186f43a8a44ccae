import { parseTypedCount } from '@cuebird/domain/word-plan/parseTypedCount';
import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput } from 'react-native';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { createStylesHook, useTheme } from '@/theme/theme';
import { FONTS, SPACING, TEXT_VARIANTS } from '@/theme/tokens';

const MAX_INPUT_LENGTH = 12;
/** The width of a tabular digit, as a share of the font size. */
const DIGIT_WIDTH_EM = 0.68;

export interface CountStepperProps {
  label: string;
  unit: string;
  value: number;
  /** The values that the buttons set; null disables a button. */
  lowerValue: number | null;
  higherValue: number | null;
  /** Receives any positive integer. The parent clamps it. */
  onChange(value: number): void;
}

/** A number that can be stepped or typed. Each keystroke takes effect at once. */
export function CountStepper({
  label,
  unit,
  value,
  lowerValue,
  higherValue,
  onChange,
}: CountStepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('wordPlan');
  const { colors, scheme } = useTheme();
  const [edit, setEdit] = useState<{ text: string; initialValue: number } | null>(null);
  const text = edit?.text ?? String(value);
  // The message outlasts the focus: removing it on blur would move the control being pressed.
  const [lastEdit, setLastEdit] = useState<{ text: string; value: number } | null>(null);
  if (lastEdit && lastEdit.value !== value) setLastEdit(null);
  const { status } = parseTypedCount((edit ?? lastEdit)?.text ?? text);
  const width = clamp(text.length, 2, 5) * TEXT_VARIANTS.display.fontSize * DIGIT_WIDTH_EM;

  function handleChangeText(nextText: string): void {
    const initialValue = edit?.initialValue ?? value;
    const typedCount = parseTypedCount(nextText);
    setEdit({ text: nextText, initialValue });
    onChange('value' in typedCount ? typedCount.value : initialValue);
  }

  function handleBlur(): void {
    setLastEdit(edit && { text: edit.text, value });
    setEdit(null);
  }

  function renderStepButton(
    direction: 'decrease' | 'increase',
    nextValue: number | null,
  ): ReactElement {
    return (
      <IconButton
        label={t(`setup.${direction}`, { label })}
        icon={direction === 'increase' ? 'add' : 'remove'}
        variant="soft"
        isDisabled={nextValue === null}
        onPress={() => {
          Keyboard.dismiss();
          onChange(nextValue ?? value);
        }}
      />
    );
  }

  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between">
        {renderStepButton('decrease', lowerValue)}
        <Row fill gap="xs" align="flex-end" justify="center">
          <TextInput
            aria-label={label}
            value={text}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            allowFontScaling={false}
            maxLength={MAX_INPUT_LENGTH}
            keyboardAppearance={scheme}
            cursorColor={colors.primary}
            onChangeText={handleChangeText}
            onBlur={handleBlur}
            style={[styles.input, { width }]}
          />
          <Text variant="caption" color="muted" style={styles.unit}>
            {unit}
          </Text>
        </Row>
        {renderStepButton('increase', higherValue)}
      </Row>
      {status !== 'valid' && (
        <Text
          role="alert"
          variant="caption"
          color={status === 'rounded' ? 'muted' : 'weak'}
          align="center"
        >
          {t(`setup.typed.${status}`, { value })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    height: 54,
    padding: 0,
    borderBottomWidth: 2,
    borderColor: colors.border,
    fontFamily: FONTS.extrabold,
    fontSize: TEXT_VARIANTS.display.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    color: colors.text,
  },
  unit: { paddingBottom: SPACING.sm },
}));
