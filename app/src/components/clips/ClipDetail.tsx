import { ApiRefusal } from '@cuebird/domain/api/responses';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useClipQuery } from '@/data/clips';

import { ClipOverview, type ClipOverviewProps } from './ClipOverview';
import { ClipPlaceholder } from './ClipPlaceholder';

type Props = Omit<ClipOverviewProps, 'clip'> & { clipId: string };

/** Loads a clip and shows it as a screen, or as the detail pane of a SplitView. */
export function ClipDetail({ clipId, ...overviewProps }: Props): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const { data: clip, error, refetch } = useClipQuery(clipId);
  // A dub made on the next screen changes bestScore.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  // Checked first, because a cached copy outlives a takedown.
  if (error instanceof ApiRefusal && error.errorCode === 'notFound') {
    return (
      <Screen>
        <EmptyState
          pose="puzzled"
          title={t('clip.missingTitle')}
          message={t('clip.missingMessage')}
          action={{ label: t('browse.all'), onPress: () => navigation.navigate('Browse') }}
        />
      </Screen>
    );
  }
  if (clip) return <ClipOverview key={clip.id} clip={clip} {...overviewProps} />;
  return <ClipPlaceholder title={overviewProps.headerTitle} query={{ error, refetch }} />;
}
