import type { ClipSummary } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';

import { PlaybackProgress } from '@/components/clips/PlaybackProgress';
import { PlayOverlay } from '@/components/clips/PlayOverlay';
import { ClipVideo } from '@/components/lines/ClipVideo';
import { useAccount } from '@/hooks/useAccount';
import { useClipPlayer, useClipPlayerState } from '@/hooks/useClipPlayer';
import { RADIUS } from '@/theme/tokens';

const MIN_ASPECT_RATIO = 1;

/** Plays a mix from its start; a tap pauses and resumes it. */
export function MixPlayer({ mixUrl, clip }: { mixUrl: string; clip: ClipSummary }): ReactElement {
  const playback = useClipPlayer(useAccount().api.resolveUrl(mixUrl), { startsPlaying: true });
  const isPlaying = useClipPlayerState(playback, (state) => state.isPlaying);
  const aspectRatio = Math.max(clip.aspectRatio, MIN_ASPECT_RATIO);
  return (
    <ClipVideo
      playback={playback}
      coverUrl={clip.coverUrl}
      style={{ aspectRatio, borderRadius: RADIUS.card }}
    >
      <PlayOverlay playback={playback} isPaused={!isPlaying} onToggle={playback.togglePlayback} />
      <PlaybackProgress playback={playback} durationSec={clip.durationSec} />
    </ClipVideo>
  );
}
