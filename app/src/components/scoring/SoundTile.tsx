import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

/** A sound's notation on the colour of its score. */
export function SoundTile({ notation, score }: { notation: string; score: number }): ReactElement {
  const { tints } = useTheme();
  const grade = getScoreGrade(score);
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.tile, { backgroundColor: tints[grade].soft }]}
    >
      <Text variant="section" color={grade}>
        {notation}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 50, minHeight: 46, paddingHorizontal: SPACING.xs, borderRadius: 12 },
});
