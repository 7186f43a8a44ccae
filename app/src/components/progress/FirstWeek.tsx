import type { WeeklyReport } from '@cuebird/domain/study-plan/weeklyReport';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

import { LevelHistoryCard } from './LevelHistoryCard';

/** The report of a learner who has nothing to chart yet. */
export function FirstWeek({ report }: { report: WeeklyReport }): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const openTab = (screen: 'Home' | 'Words'): void =>
    navigation.navigate('Tabs', { screen }, { pop: true });

  return (
    <>
      <Card>
        <EmptyState pose="cheering" title={t('firstWeek.title')} message={t('firstWeek.message')} />
      </Card>
      <ListCard>
        <ListRow
          icon="mic-outline"
          tint="rose"
          title={t('firstWeek.dub')}
          subtitle={t('firstWeek.dubHint')}
          onPress={() => openTab('Home')}
        />
        <ListRow
          icon="book-outline"
          title={t('firstWeek.words')}
          subtitle={t('firstWeek.wordsHint')}
          onPress={() => openTab('Words')}
        />
      </ListCard>
      <LevelHistoryCard history={report.levelHistory} />
    </>
  );
}
