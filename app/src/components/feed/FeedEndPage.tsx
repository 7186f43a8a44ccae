import type { Clip } from '@cuebird/domain/clips/clip';
import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';

import { FeedSkeleton } from './FeedSkeleton';

interface Props {
  query: UseInfiniteQueryResult<Clip[]>;
  onRestart(): void;
}

/** The page after the loaded clips: more clips loading, a failure, or the end of the feed. */
export function FeedEndPage({ query, onRestart }: Props): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();

  if (!query.data || query.hasNextPage) {
    if (!query.error || query.isFetching) return <FeedSkeleton />;
    return <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        title={t('feed.emptyTitle')}
        message={t('home.emptyMessage')}
        action={{ label: t('home.upload'), onPress: () => navigation.navigate('CreationCenter') }}
      />
    );
  }
  return (
    <Column fill align="center" justify="center">
      <View>
        <EmptyState
          pose="cheering"
          title={t('feed.endTitle')}
          message={t('feed.endMessage')}
          action={{
            label: t('recommendation.request'),
            icon: 'sparkles',
            onPress: () => navigation.navigate('Recommendation'),
          }}
        />
      </View>
      <Button label={t('feed.restart')} variant="plain" onPress={onRestart} />
    </Column>
  );
}
