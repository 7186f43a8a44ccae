import { getScoreBand, getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import type { WorkSummary } from '@cuebird/domain/works/work';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

import { listDimensionScores } from './dimensions';

/** A band and a descriptor for each dimension, in the manner of a school speaking exam. */
export function AssessmentCard({ work }: { work: WorkSummary }): ReactElement {
  const { t } = useTranslation('report');
  return (
    <Column gap="sm">
      <ListCard>
        {listDimensionScores(work).map(({ dimension, score }) => (
          <ListRow
            key={dimension}
            title={t(`dimensions.${dimension}`)}
            subtitle={t(`descriptors.${dimension}.${getScoreBand(score)}`)}
            trailing={
              <Badge tint={getScoreGrade(score)} label={t(`bands.${getScoreBand(score)}`)} />
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" color="muted" align="center">
        {t('bandsNote')}
      </Text>
    </Column>
  );
}
