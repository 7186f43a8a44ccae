import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ClipVideo } from '@/components/lines/ClipVideo';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { ToastHost } from '@/components/ui/ToastHost';
import { Touchable } from '@/components/ui/Touchable';
import { useIsScreenVisible } from '@/hooks/useIsScreenActive';
import { useRecordingState } from '@/hooks/useTakeRecorder';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { getLineCue } from './lineTiming';
import type { StudioController } from './useStudio';

interface Props {
  studio: StudioController;
  style: StyleProp<ViewStyle>;
}

export function StudioVideo({ studio, style }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('studio');
  const isVisible = useIsScreenVisible();
  const { beatMs, countdownMs } = getLineCue(studio.clip, studio.line);
  const remainingBeatCount = useRecordingState(studio.recorder, (state) =>
    state.phase === 'countdown' ? Math.ceil((countdownMs - state.elapsedMs) / beatMs) : 0,
  );
  // The frame is always close to 16:9, so such a video loses only its margins.
  const isCroppable =
    studio.clip.kind !== 'book' && Math.abs(studio.clip.aspectRatio - 16 / 9) < 0.1;
  return (
    <ClipVideo
      playback={studio.playback}
      coverUrl={studio.clip.coverUrl}
      hasAspectRatio={false}
      contentFit={isCroppable ? 'cover' : 'contain'}
      style={style}
    >
      {remainingBeatCount > 0 && (
        <Column fill align="center" justify="center">
          <Column align="center" justify="center" style={styles.countdown}>
            <Text variant="display" color="onMedia" isTabular allowFontScaling={false}>
              {remainingBeatCount}
            </Text>
          </Column>
        </Column>
      )}
      {!studio.isRecording && (
        <Touchable
          label={t(studio.rate === 1 ? 'playSlowly' : 'playAtNormalSpeed')}
          style={styles.rateButton}
          onPress={studio.toggleRate}
        >
          <Text variant="caption" weight="bold" color="onMedia" style={styles.rate}>
            {studio.rate}×
          </Text>
        </Touchable>
      )}
      {isVisible && <ToastHost layer="content" offset={{ bottom: SPACING.sm }} />}
    </ClipVideo>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  countdown: {
    width: 84,
    height: 84,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mediaScrim,
  },
  rateButton: { position: 'absolute', top: 0, right: 0, padding: SPACING.sm + 2 },
  rate: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
    backgroundColor: colors.mediaScrim,
  },
}));
