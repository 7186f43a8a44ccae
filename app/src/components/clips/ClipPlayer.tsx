import type { Clip, Line, LineWord } from '@cuebird/domain/clips/clip';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';

import { ClipVideo } from '@/components/lines/ClipVideo';
import { LineText } from '@/components/lines/LineText';
import { DetailPaneContext } from '@/components/ui/SplitView';
import { useClipPlayerState } from '@/hooks/useClipPlayer';
import { useLayout } from '@/hooks/useLayout';
import type { ClipPlayback } from '@/services/audio/clipPlayback';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { ClipBackdrop } from './ClipBackdrop';
import { ClipCover } from './ClipCover';
import { LockOverlay } from './LockOverlay';
import { PlaybackProgress } from './PlaybackProgress';
import { PlayOverlay } from './PlayOverlay';
import { useCurrentLine } from './useCurrentLine';

/** The tallest frames that leave room for the lines below. */
const MIN_ASPECT_RATIOS = { regular: 4 / 3, shortScreen: 16 / 9, detailPane: 2.3 };

interface Props {
  clip: Clip;
  playback: ClipPlayback;
  onWordPress(line: Line, word: LineWord): void;
}

function useMinAspectRatio(): number {
  const { isShort } = useLayout();
  if (use(DetailPaneContext)) return MIN_ASPECT_RATIOS.detailPane;
  return isShort ? MIN_ASPECT_RATIOS.shortScreen : MIN_ASPECT_RATIOS.regular;
}

/** The clip with subtitles, or its cover under a lock when the server withholds the media. */
export function ClipPlayer({ clip, playback, onWordPress }: Props): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const aspectRatio = Math.max(clip.aspectRatio, useMinAspectRatio());
  const isPlaying = useClipPlayerState(playback, (state) => state.isPlaying);
  const line = useCurrentLine(playback, clip.lines);
  const frameStyle = [styles.frame, isTablet && styles.roundedFrame];

  if (clip.mediaUrl === null) {
    return (
      <ClipCover clip={clip} variant="plain" aspectRatio={aspectRatio} style={frameStyle}>
        <LockOverlay />
      </ClipCover>
    );
  }
  return (
    <View style={frameStyle}>
      {aspectRatio > clip.aspectRatio && <ClipBackdrop coverUrl={clip.coverUrl} />}
      <ClipCover clip={clip} variant="plain" aspectRatio={clip.aspectRatio} style={styles.poster} />
      <ClipVideo playback={playback} style={[styles.video, { aspectRatio }]}>
        <PlayOverlay
          playback={playback}
          isPaused={!isPlaying}
          isInCorner={line !== undefined}
          onToggle={playback.togglePlayback}
        />
        {line && (
          <View testID="subtitle" style={styles.subtitle}>
            <LineText
              line={line}
              variant={isTablet ? 'section' : 'body'}
              weight="semibold"
              color="onMedia"
              readingColor="onMedia"
              justify="center"
              onWordPress={(word) => onWordPress(line, word)}
            />
          </View>
        )}
        <PlaybackProgress playback={playback} durationSec={clip.durationSec} />
      </ClipVideo>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: 0 },
  // The video view is transparent until its first frame is decoded.
  poster: {
    position: 'absolute',
    alignSelf: 'center',
    width: 'auto',
    height: '100%',
    borderRadius: 0,
  },
  roundedFrame: { borderRadius: RADIUS.card },
  video: { alignItems: 'center', justifyContent: 'flex-end', backgroundColor: 'transparent' },
  subtitle: {
    maxWidth: '94%',
    marginBottom: SPACING.sm + 2,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.mediaScrim,
  },
}));
