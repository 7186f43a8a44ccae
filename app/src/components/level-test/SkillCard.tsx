import {
  countCorrect,
  type Correction,
  type LevelTestSkill,
} from '@cuebird/domain/lessons/levelTest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/tokens';

import { SKILL_APPEARANCE } from './skillAppearance';

interface Props {
  skill: LevelTestSkill;
  /** The graded items of this skill; absent before the test. */
  corrections?: Correction[];
}

export function SkillCard({ skill, corrections }: Props): ReactElement {
  const { t } = useTranslation('levelTest');
  const { icon, tint } = SKILL_APPEARANCE[skill];
  const name = t(`skills.${skill}`);
  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="sm">
        <IconTile icon={icon} tint={tint} size={34} />
        <Text weight="semibold">{name}</Text>
      </Row>
      {corrections && (
        <Column gap="xs">
          <ProgressBar
            label={name}
            progress={countCorrect(corrections) / corrections.length}
            tint={tint}
          />
          <Text variant="caption" color="muted">
            {t('result.score', { correct: countCorrect(corrections), total: corrections.length })}
          </Text>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, padding: SPACING.md } });
