import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClipVideo } from '@/components/lines/ClipVideo';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useClipPlayerState } from '@/hooks/useClipPlayer';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook, useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import type { SegmentPlayback } from './useSegmentPlayback';

const AUDIO_FRAME_HEIGHT = 120;

interface Props {
  segmentPlayback: SegmentPlayback;
  isAudio: boolean;
  /** The line at the playback position. */
  caption: string | undefined;
  maxHeight: number;
  /** Replaces the player and its Retry button when the file cannot be played. */
  failureMessage?: string;
}

export function MediaPreview({
  segmentPlayback: { playback, durationMs },
  isAudio,
  caption,
  maxHeight,
  failureMessage,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation(['uploads', 'common']);
  const { formatDurationMs } = useFormat();
  const [width, onLayout] = useMeasuredWidth();
  const { isPlaying, positionMs, hasFailed } = useClipPlayerState(playback, (state) => state);

  if (hasFailed && failureMessage)
    return <Notice tint="fair" icon="videocam-off" message={failureMessage} />;
  return (
    <View style={styles.card} onLayout={onLayout}>
      <ClipVideo
        playback={playback}
        style={{
          aspectRatio: Math.max(16 / 9, width / (isAudio ? AUDIO_FRAME_HEIGHT : maxHeight)),
        }}
      >
        {isAudio && (
          <Column align="center" style={[StyleSheet.absoluteFill, styles.audioArtwork]}>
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
      </ClipVideo>
      <Row gap="xs" style={styles.controls}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          color="primary"
          label={t(isPlaying ? 'common:pause' : 'common:play')}
          onPress={isPlaying ? playback.pause : playback.playRange}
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
  audioArtwork: { paddingTop: SPACING.lg, backgroundColor: colors.soft },
  caption: {
    position: 'absolute',
    alignSelf: 'center',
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
