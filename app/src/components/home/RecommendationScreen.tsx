import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipDetail } from '@/components/clips/ClipDetail';
import { ClipDetailSkeleton } from '@/components/clips/ClipDetailSkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useRecommendationQuery } from '@/data/discovery';
import { createId } from '@/services/ids';

import { ReasonCard } from './ReasonCard';

export function RecommendationScreen(): ReactElement {
  const { t } = useTranslation('discovery');
  const [requestId, setRequestId] = useState(createId);
  const { data: recommendation, error } = useRecommendationQuery(requestId);
  const requestAnother = (): void => setRequestId(createId());

  if (!recommendation) {
    return (
      <Screen title={t('recommendation.title')}>
        {error ? <ErrorState error={error} onRetry={requestAnother} /> : <ClipDetailSkeleton />}
      </Screen>
    );
  }
  return (
    <ClipDetail
      clipId={recommendation.clip.id}
      headerTitle={t('recommendation.title')}
      banner={<ReasonCard recommendation={recommendation} onRequestAnother={requestAnother} />}
    />
  );
}
