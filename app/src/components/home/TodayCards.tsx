import type { SeriesSummary } from '@cuebird/domain/discovery/series';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TodayPlanCard } from '@/components/study-plan/TodayPlanCard';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { WordPlanTodayCard } from '@/components/word-plan/WordPlanTodayCard';
import { useLayout } from '@/hooks/useLayout';

import { ContinueCard } from './ContinueCard';

interface Props {
  /** Offered on a tablet, which has room for it, when the learner has no draft. */
  nextSeries: SeriesSummary | undefined;
}

export function TodayCards({ nextSeries }: Props): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const Stack = isTablet ? Row : Column;
  return (
    <Stack gap="md" align="stretch">
      <Column fill={isTablet}>
        <TodayPlanCard>
          <Button
            label={t('recommendation.request')}
            icon="sparkles"
            onPress={() => navigation.navigate('Recommendation')}
          />
        </TodayPlanCard>
      </Column>
      <Column fill={isTablet} gap="md">
        <ContinueCard fallbackSeries={isTablet ? nextSeries : undefined} />
        <WordPlanTodayCard />
      </Column>
    </Stack>
  );
}
