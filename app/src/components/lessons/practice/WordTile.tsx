import type { Phrase } from '@cuebird/domain/lessons/lesson';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { Touchable } from '@/components/ui/Touchable';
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
  const isUsed = state === 'used';
  return (
    <Touchable
      label={label}
      disabled={isUsed}
      aria-hidden={isUsed}
      onPress={() => onPress()}
      style={[styles.tile, styles[state]]}
    >
      <Column style={isUsed && styles.hidden}>
        <PhraseText phrase={word} align="center" />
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
  available: { backgroundColor: colors.card },
  placed: { backgroundColor: colors.soft },
  used: { backgroundColor: colors.border },
  hidden: { opacity: 0 },
}));
