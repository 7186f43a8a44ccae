import Slider from '@react-native-community/slider';
import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook, useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import type { Playback } from './usePlayback';

const AUDIO_FRAME_HEIGHT = 120;

interface Props {
  playback: Playback;
  isAudio: boolean;
  /** The line at the playback position. */
  caption: string | undefined;
  maxHeight?: number;
  failureMessage: string;
}

export function MediaPreview({
  playback,
  isAudio,
  caption,
  maxHeight,
  failureMessage,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation(['uploads', 'common']);
  const { formatDurationMs } = useFormat();
  const { isPlaying, positionMs, durationMs } = playback;

  if (playback.hasFailed)
    return <Notice tint="fair" icon="videocam-off" message={failureMessage} />;
  return (
    <View style={styles.card}>
      <View style={[styles.frame, { maxHeight: isAudio ? AUDIO_FRAME_HEIGHT : maxHeight }]}>
        <View style={styles.aspectSpacer} />
        <VideoView
          player={playback.player}
          nativeControls={false}
          playsInline
          surfaceType="textureView"
          style={styles.layer}
        />
        {isAudio && (
          <Column align="center" style={[styles.layer, styles.audioArtwork]}>
            <Icon name="headset" color="accent" size={40} />
          </Column>
        )}
        {caption !== undefined && (
          <Text
            color="onMedia"
            weight="medium"
            align="center"
            numberOfLines={2}
            style={styles.caption}
          >
            {caption}
          </Text>
        )}
      </View>
      <Row gap="xs" style={styles.controls}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          color="primary"
          label={t(isPlaying ? 'common:pause' : 'common:play')}
          isDisabled={durationMs === null}
          onPress={playback.togglePlayback}
        />
        <Slider
          accessibilityLabel={t('lines.position')}
          aria-valuenow={Math.round(positionMs / 1000)}
          value={positionMs}
          maximumValue={durationMs ?? 1}
          onSlidingComplete={playback.seekTo}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <Text variant="caption" color="muted" isTabular>
          {formatDurationMs(positionMs)} / {formatDurationMs(durationMs ?? 0)}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.card },
  frame: { alignItems: 'center', overflow: 'hidden', backgroundColor: colors.media },
  aspectSpacer: { width: '100%', aspectRatio: 16 / 9 },
  layer: { position: 'absolute', width: '100%', height: '100%' },
  audioArtwork: { paddingTop: SPACING.lg, backgroundColor: colors.soft },
  caption: {
    position: 'absolute',
    bottom: SPACING.sm,
    maxWidth: '92%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
    backgroundColor: colors.mediaScrim,
  },
  controls: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  slider: { flex: 1, height: MIN_TOUCH_SIZE, marginRight: SPACING.sm },
}));
