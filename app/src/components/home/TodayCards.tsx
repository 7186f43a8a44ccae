import type { SeriesSummary } from '@cuebird/domain/discovery/series';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TodayPlanCard } from '@/components/study-plan/TodayPlanCard';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { ColumnPair } from '@/components/ui/ColumnPair';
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
  return (
    <ColumnPair isSideBySide={isTablet}>
      <TodayPlanCard>
        <Button
          label={t('recommendation.request')}
          icon="sparkles"
          onPress={() => navigation.navigate('Recommendation')}
        />
      </TodayPlanCard>
      <Column gap="md" style={styles.secondaryCards}>
        <ContinueCard fallbackSeries={isTablet ? nextSeries : undefined} />
        <WordPlanTodayCard />
      </Column>
    </ColumnPair>
  );
}

const styles = StyleSheet.create({ secondaryCards: { flexGrow: 1 } });
