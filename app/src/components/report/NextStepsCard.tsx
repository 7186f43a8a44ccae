import type { WorkSummary } from '@cuebird/domain/works/work';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

import { createDubAgainAction } from './dubAgain';

export function NextStepsCard({ work }: { work: WorkSummary }): ReactElement {
  const { t } = useTranslation(['report', 'discovery']);
  const navigation = useNavigation();
  const { series } = work.clip;
  return (
    <ListCard>
      {work.clip.status !== 'deleted' && (
        <ListRow
          icon="refresh"
          title={t('nextSteps.retry')}
          subtitle={work.clip.title}
          onPress={() => navigation.dispatch(createDubAgainAction(work))}
        />
      )}
      {series ? (
        <ListRow
          icon="play-forward"
          title={t('nextSteps.continueSeries')}
          subtitle={series.title}
          onPress={() => navigation.navigate('Series', { seriesId: series.id }, { pop: true })}
        />
      ) : (
        <ListRow
          icon="sparkles"
          title={t('nextSteps.anotherClip')}
          subtitle={t('discovery:recommendation.title')}
          onPress={() => navigation.navigate('Recommendation')}
        />
      )}
    </ListCard>
  );
}
