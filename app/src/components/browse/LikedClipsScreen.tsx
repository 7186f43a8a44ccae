import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useLikedClipPages } from '@/data/discovery';

import { ClipBrowser } from './ClipBrowser';

export function LikedClipsScreen(): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const query = useLikedClipPages();
  return (
    <ClipBrowser
      title={t('liked.title')}
      query={query}
      emptyState={
        <EmptyState
          title={t('liked.emptyTitle')}
          message={t('liked.emptyMessage')}
          action={{ label: t('browse.all'), onPress: () => navigation.navigate('Browse') }}
        />
      }
    />
  );
}
