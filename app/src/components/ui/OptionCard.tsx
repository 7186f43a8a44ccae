import type { ReactElement } from 'react';

import { createStylesHook, type TintName } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const MARK_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tint?: TintName;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function OptionCard({
  role = 'radio',
  isSelected,
  onPress,
  ...rowProps
}: Props): ReactElement {
  const styles = useStyles();
  const markIcon = MARK_ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}
    >
      <ListRow
        {...rowProps}
        trailing={<Icon name={markIcon} size={24} color={isSelected ? 'primary' : 'faint'} />}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
}));
