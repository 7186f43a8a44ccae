import type { Clip } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipVideo } from '@/components/lines/ClipVideo';
import { useLayout } from '@/hooks/useLayout';
import type { ClipPlayback } from '@/services/audio/clipPlayback';
import { RADIUS } from '@/theme/tokens';

import { ClipBackdrop } from './ClipBackdrop';
import { ClipCover } from './ClipCover';
import { LockOverlay } from './LockOverlay';
import { PlaybackControls } from './PlaybackControls';

/** The tallest frames that leave room for the lines below. */
const MIN_ASPECT_RATIOS = { regular: 4 / 3, compact: 16 / 9 };

interface Props {
  clip: Clip;
  playback: ClipPlayback;
}

/** The clip with subtitles, or its cover under a lock when the server withholds the media. */
export function ClipPlayer({ clip, playback }: Props): ReactElement {
  const { isTablet, isSplit, isShort } = useLayout();
  const minAspectRatio = MIN_ASPECT_RATIOS[isShort || isSplit ? 'compact' : 'regular'];
  const aspectRatio = Math.max(clip.aspectRatio, minAspectRatio);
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
        <PlaybackControls clip={clip} lines={clip.lines} playback={playback} />
      </ClipVideo>
    </View>
  );
}

const styles = StyleSheet.create({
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
  video: { backgroundColor: 'transparent' },
});
