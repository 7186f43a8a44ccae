import { CEFR_LEVELS, type CefrLevel } from '@cuebird/domain/languages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme, type ColorName } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

function getStepColors(
  stepIndex: number,
  levelIndex: number,
): [background: ColorName, text: ColorName] {
  if (stepIndex === levelIndex) return ['primary', 'onPrimary'];
  return stepIndex < levelIndex ? ['soft', 'accent'] : ['inset', 'muted'];
}

/** A1 to C2, filled up to level. It is decorative, so name the level beside it. */
export function LevelScale({ level }: { level: CefrLevel | null }): ReactElement {
  const { colors } = useTheme();
  const levelIndex = level ? CEFR_LEVELS.indexOf(level) : -1;
  return (
    <Row gap="xs" aria-hidden>
      {CEFR_LEVELS.map((step, index) => {
        const [background, text] = getStepColors(index, levelIndex);
        return (
          <Column key={step} fill style={[styles.step, { backgroundColor: colors[background] }]}>
            <Text weight="bold" align="center" color={text}>
              {step}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: SPACING.sm, borderRadius: RADIUS.small },
});
