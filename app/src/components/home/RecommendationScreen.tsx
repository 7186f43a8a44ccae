import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipDetail } from '@/components/clips/ClipDetail';
import { ClipPlaceholder } from '@/components/clips/ClipPlaceholder';
import { useRecommendationQuery } from '@/data/discovery';
import { createId } from '@/services/ids';

import { ReasonCard } from './ReasonCard';

export function RecommendationScreen(): ReactElement {
  const { t } = useTranslation('discovery');
  const [requestId, setRequestId] = useState(createId);
  const { data: recommendation, error, refetch } = useRecommendationQuery(requestId);
  const requestAnother = (): void => setRequestId(createId());

  if (!recommendation) {
    return <ClipPlaceholder title={t('recommendation.title')} query={{ error, refetch }} />;
  }
  return (
    <ClipDetail
      clipId={recommendation.clip.id}
      headerTitle={t('recommendation.title')}
      banner={<ReasonCard recommendation={recommendation} onRequestAnother={requestAnother} />}
    />
  );
}
