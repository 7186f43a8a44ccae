import { LEVEL_TEST_SKILLS, type LevelTestResult } from '@cuebird/domain/lessons/levelTest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Grid } from '@/components/ui/Grid';
import { LevelScale } from '@/components/ui/LevelScale';
import { Notice } from '@/components/ui/Notice';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';

import { SkillCard } from './SkillCard';

export function LevelSummary({ result }: { result: LevelTestResult }): ReactElement {
  const { t } = useTranslation('levelTest');
  const { level, correctCount, corrections } = result;
  const scoreText = t('result.score', { correct: correctCount, total: corrections.length });

  return (
    <>
      <Card gap="lg">
        <Row gap="lg">
          <ProgressRing
            label={`${t('result.estimate')}: ${level}`}
            progress={correctCount / corrections.length}
            size={108}
          >
            <Text variant="title">{level}</Text>
          </ProgressRing>
          <Column fill gap="xs">
            <Text variant="label" color="accent">
              {t('result.estimate')}
            </Text>
            <Text role="heading" variant="headline">
              {t(`levelNames.${level}`)}
            </Text>
            <Text color="muted">{scoreText}</Text>
          </Column>
        </Row>
        <LevelScale level={level} />
        <Column gap="xs">
          <Text>{t(`abilities.${level}`)}</Text>
          <Text variant="caption" color="muted">
            {t('result.disclaimer')}
          </Text>
        </Column>
      </Card>
      {corrections.some(({ outcome }) => outcome === 'unanswered') && (
        <Notice tint="fair" icon="time" message={t('result.timedOut')} />
      )}
      <SectionHeader title={t('result.skills')} />
      <Grid columnCount={2} gap="sm">
        {LEVEL_TEST_SKILLS.map((skill) => (
          <SkillCard
            key={skill}
            skill={skill}
            corrections={corrections.filter((correction) => correction.skill === skill)}
          />
        ))}
      </Grid>
    </>
  );
}
