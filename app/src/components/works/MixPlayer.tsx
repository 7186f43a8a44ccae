import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClipVideo } from '@/components/lines/ClipVideo';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useClipPlayer, useClipPlayerState } from '@/hooks/useClipPlayer';
import { createStylesHook } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

const MIN_ASPECT_RATIO = 1;

/** Plays a mix from its start; a tap pauses and resumes it. */
export function MixPlayer({ mixUrl, clip }: { mixUrl: string; clip: ClipSummary }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const playback = useClipPlayer(useAccount().api.resolveUrl(mixUrl));
  const isPlaying = useClipPlayerState(playback, (state) => state.isPlaying);
  const playedPercent = useClipPlayerState(playback, (state) =>
    Math.min(100, state.positionMs / 10 / clip.durationSec),
  );
  useEffect(() => void playback.playRange(), [playback]);
  return (
    <ClipVideo
      playback={playback}
      coverUrl={clip.coverUrl}
      style={[styles.video, { aspectRatio: Math.max(clip.aspectRatio, MIN_ASPECT_RATIO) }]}
    >
      <Touchable
        label={t(isPlaying ? 'pause' : 'play')}
        style={styles.touchArea}
        onPress={() => (isPlaying ? playback.pause() : playback.playRange())}
      >
        {!isPlaying && (
          <View style={styles.playMark}>
            <Icon name="play" color="onMedia" size={30} />
          </View>
        )}
      </Touchable>
      <View style={[styles.progress, { width: `${playedPercent}%` }]} />
    </ClipVideo>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  video: { borderRadius: RADIUS.card },
  touchArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playMark: {
    width: 64,
    height: 64,
    paddingLeft: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mediaScrim,
  },
  progress: { position: 'absolute', bottom: 0, height: 4, backgroundColor: colors.onMedia },
}));
