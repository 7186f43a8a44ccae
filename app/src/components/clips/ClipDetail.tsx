import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { isNotFoundError } from '@/data/apiClient';
import { useClipQuery } from '@/data/clips';

import { ClipOverview, type ClipOverviewProps } from './ClipOverview';
import { ClipPlaceholder } from './ClipPlaceholder';
import { MissingClipScreen } from './MissingClipScreen';

type Props = Omit<ClipOverviewProps, 'clip'> & { clipId: string };

/** Loads a clip and shows it as a screen, or as the detail pane of a SplitView. */
export function ClipDetail({ clipId, ...overviewProps }: Props): ReactElement {
  const { data: clip, error, refetch } = useClipQuery(clipId);
  // A dub made on the next screen changes bestScore.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  // Checked first, because a cached copy outlives a takedown.
  if (isNotFoundError(error)) return <MissingClipScreen />;
  if (clip) return <ClipOverview key={clip.id} clip={clip} {...overviewProps} />;
  return <ClipPlaceholder title={overviewProps.headerTitle} query={{ error, refetch }} />;
}
