import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { useTheme, type TintName } from '@/theme/theme';
import { RADIUS, SPACING, type TextVariant } from '@/theme/tokens';

export type AnswerState = 'idle' | 'selected' | 'correct' | 'wrong';

const MARKS: Record<AnswerState, { icon: IconName; tint?: TintName }> = {
  idle: { icon: 'ellipse-outline' },
  selected: { icon: 'radio-button-on', tint: 'primary' },
  correct: { icon: 'checkmark-circle', tint: 'good' },
  wrong: { icon: 'close-circle', tint: 'weak' },
};

interface Props {
  text: string;
  reading?: string | null;
  variant?: TextVariant;
  state: AnswerState;
  isChosen: boolean;
  onPress(): void;
}

export function AnswerOption({
  text,
  reading,
  variant = 'row',
  state,
  isChosen,
  onPress,
}: Props): ReactElement {
  const { colors, tints } = useTheme();
  const { isTablet } = useLayout();
  const { icon, tint } = MARKS[state];
  const { solid, soft } = tint ? tints[tint] : { solid: colors.card, soft: colors.card };
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={text}
      onPress={() => onPress()}
      style={[
        styles.option,
        isTablet && styles.tile,
        { borderColor: solid, backgroundColor: soft },
      ]}
    >
      <Column fill>
        <Text variant={variant} weight="semibold">
          {text}
        </Text>
        {reading ? (
          <Text variant="caption" color="muted">
            {reading}
          </Text>
        ) : null}
      </Column>
      <Icon name={icon} tint={tint} color="faint" size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg - 2,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  tile: { minHeight: 104, paddingHorizontal: SPACING.xl - 2 },
});
