import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import type { TestResult } from '@cuebird/domain/word-tests/grading';
import type { Answer, TestRange } from '@cuebird/domain/word-tests/wordTest';
import { meanBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

import { useRangeNames } from './useRangeNames';

interface Props {
  range: TestRange;
  answers: Answer[];
  result: TestResult;
}

export function TestScoreCard({ range, answers, result }: Props): ReactElement {
  const { t } = useTranslation('wordTests');
  const getRangeName = useRangeNames();
  const { score, correctCount, misses } = result;
  const shownScore = Math.round(useAnimatedNumber(score));
  const grade = getScoreGrade(score);
  const seconds = (meanBy(answers, (answer) => answer.durationMs) / 1000).toFixed(1);
  return (
    <Card>
      <Row gap="lg">
        <ProgressRing
          label={t('result.score', { score })}
          progress={score / 100}
          size={104}
          tint={grade}
        >
          <Text variant="title" isTabular>
            {shownScore}
          </Text>
        </ProgressRing>
        <Column fill gap="xs">
          <Text variant="label" color="accent" numberOfLines={1}>
            {getRangeName(range)}
          </Text>
          <Text variant="section">{t(`result.${misses.length === 0 ? 'perfect' : grade}`)}</Text>
          <Column>
            <Text>{t('result.correctCount', { correctCount, total: answers.length })}</Text>
            <Text variant="caption" color="muted">
              {t('result.averageTime', { seconds })}
            </Text>
          </Column>
        </Column>
      </Row>
    </Card>
  );
}
