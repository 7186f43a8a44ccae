import { getScoreBand, getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import type { WorkSummary } from '@cuebird/domain/works/work';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreRing } from '@/components/scoring/ScoreRing';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

import { listDimensionScores } from './dimensions';

export function ScoreSummaryCard({
  work,
  overall,
}: {
  work: WorkSummary;
  overall: number;
}): ReactElement {
  const { t } = useTranslation('report');
  const band = getScoreBand(overall);
  const dimensionScores = listDimensionScores(work);
  const hasDetail = dimensionScores.length > 0;
  return (
    <Card>
      <Row gap="lg">
        <ScoreRing
          score={overall}
          size={120}
          caption={hasDetail ? t(`bands.${band}`) : t('overall')}
        />
        <Column fill gap={hasDetail ? 'sm' : 'xs'}>
          {!hasDetail && (
            <>
              <Text variant="section" color={getScoreGrade(overall)}>
                {t(`bands.${band}`)}
              </Text>
              <Text color="muted">{t(`descriptors.overall.${band}`)}</Text>
            </>
          )}
          {dimensionScores.map(({ dimension, score }) => (
            <Column key={dimension}>
              <Row justify="space-between">
                <Text variant="caption">{t(`dimensions.${dimension}`)}</Text>
                <Text variant="caption" weight="bold" isTabular>
                  {score}
                </Text>
              </Row>
              <ProgressBar
                label={t(`dimensions.${dimension}`)}
                progress={score / 100}
                tint={getScoreGrade(score)}
              />
            </Column>
          ))}
        </Column>
      </Row>
      {work.hasCopiedTake && <Notice tint="fair" message={t('copiedTake')} />}
      {work.status === 'removed' && <Notice tint="weak" icon="eye-off" message={t('removed')} />}
    </Card>
  );
}
