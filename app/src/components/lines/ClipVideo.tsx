import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { ClipBackdrop } from '@/components/clips/ClipBackdrop';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { useClipPlayerState } from '@/hooks/useClipPlayer';
import { useCoverSource } from '@/hooks/useCoverSource';
import type { ClipPlayback } from '@/services/audio/clipPlayback';
import { showErrorToast } from '@/services/toasts';
import { createStylesHook } from '@/theme/theme';

interface Props {
  playback: ClipPlayback;
  /** A relative URL. The cover shows until the first play or seek. */
  coverUrl?: string | null;
  /** Set to false when style gives the height; otherwise the frame is 16:9. */
  hasAspectRatio?: boolean;
  contentFit?: 'contain' | 'cover';
  style?: StyleProp<ViewStyle>;
  /** Overlays, such as subtitles and controls. */
  children?: ReactNode;
}

export function ClipVideo({
  playback,
  coverUrl,
  hasAspectRatio = true,
  contentFit = 'contain',
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const coverSource = useCoverSource(coverUrl);
  const hasStarted = useClipPlayerState(playback, (state) => state.hasStarted);
  const hasFailed = useClipPlayerState(playback, (state) => state.hasFailed);
  return (
    <View style={[styles.frame, hasAspectRatio && styles.widescreen, style]}>
      {coverUrl && contentFit === 'contain' ? <ClipBackdrop coverUrl={coverUrl} /> : null}
      {/* Android's default SurfaceView ignores rounded corners and stacking order. */}
      <VideoView
        player={playback.videoPlayer}
        nativeControls={false}
        contentFit={contentFit}
        surfaceType="textureView"
        allowsVideoFrameAnalysis={false}
        style={styles.layer}
      />
      {coverSource && (!hasStarted || hasFailed) ? (
        <Image
          source={coverSource}
          accessibilityLabel=""
          contentFit={contentFit}
          style={styles.layer}
        />
      ) : null}
      {hasFailed ? (
        <Column gap="md" align="center" justify="center" style={[styles.layer, styles.failure]}>
          <Text color="onMedia" weight="medium">
            {t('videoFailed')}
          </Text>
          <Button
            label={t('retry')}
            icon="refresh"
            variant="onMedia"
            size="small"
            onPress={() => playback.reload().catch(showErrorToast)}
          />
        </Column>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { width: '100%', overflow: 'hidden', backgroundColor: colors.media },
  widescreen: { aspectRatio: 16 / 9 },
  layer: { position: 'absolute', width: '100%', height: '100%' },
  failure: { backgroundColor: colors.mediaScrim },
}));
