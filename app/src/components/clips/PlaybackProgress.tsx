import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useClipPlayerState } from '@/hooks/useClipPlayer';
import type { ClipPlayback } from '@/services/audio/clipPlayback';
import { createStylesHook } from '@/theme/theme';

interface Props {
  playback: ClipPlayback;
  durationSec: number;
}

/** A thin bar along the bottom edge of a video. */
export function PlaybackProgress({ playback, durationSec }: Props): ReactElement {
  const styles = useStyles();
  const positionMs = useClipPlayerState(playback, (state) => state.positionMs);
  const progress = Math.min(1, positionMs / (Math.max(1, durationSec) * 1000));
  return <View style={[styles.bar, { width: `${progress * 100}%` }]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.primary },
}));
