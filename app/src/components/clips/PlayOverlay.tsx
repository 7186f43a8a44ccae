import { useEvent } from 'expo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ClipPlayback } from '@/services/audio/clipPlayback';
import { createStylesHook, useTheme } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

interface Props {
  playback: ClipPlayback;
  isPaused: boolean;
  /** Shows a small icon in the corner, which leaves the speaker's face visible. */
  isInCorner?: boolean;
  onToggle(): void;
}

/** Makes the whole video a play and pause button, and shows when the video is buffering. */
export function PlayOverlay({ playback, isPaused, isInCorner, onToggle }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { videoPlayer } = playback;
  const { status } = useEvent(videoPlayer, 'statusChange', { status: videoPlayer.status });
  // Every seek reports `loading` for a moment.
  const isBuffering = useDebouncedValue(status === 'loading');
  const discStyle = [styles.disc, isInCorner && styles.cornerDisc];
  return (
    <Touchable label={t(isPaused ? 'play' : 'pause')} onPress={onToggle} style={styles.overlay}>
      {isPaused && (
        <View style={discStyle}>
          <Icon name="play" color="onMedia" size={isInCorner ? 18 : 28} />
        </View>
      )}
      {!isPaused && isBuffering && (
        <View style={discStyle}>
          <ActivityIndicator color={colors.onMedia} aria-label={t('loading')} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mediaScrim,
  },
  cornerDisc: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, width: 38, height: 38 },
}));
