import type { Phrase } from '@cuebird/domain/lessons/lesson';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { PhraseText } from '../PhraseText';

interface Props {
  word: Phrase;
  label: string;
  /** A used word leaves an empty slot, so that the other words keep their positions. */
  state: 'available' | 'placed' | 'used';
  onPress(): void;
}

export function WordTile({ word, label, state, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const isUsed = state === 'used';
  return (
    <Touchable
      label={label}
      disabled={isUsed}
      aria-hidden={isUsed}
      onPress={() => onPress()}
      style={[styles.tile, isTablet && styles.tabletTile, styles[state]]}
    >
      <Column style={isUsed && styles.hidden}>
        <PhraseText phrase={word} variant={isTablet ? 'title' : 'section'} align="center" />
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    minWidth: 48,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  tabletTile: { minHeight: 72, paddingHorizontal: SPACING.xl },
  available: { backgroundColor: colors.card },
  placed: { backgroundColor: colors.soft },
  used: { backgroundColor: colors.border, opacity: 0.5 },
  hidden: { opacity: 0 },
}));
