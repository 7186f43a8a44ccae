import type { ClipSummary } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';

import { PlaybackControls } from '@/components/clips/PlaybackControls';
import { ClipVideo } from '@/components/lines/ClipVideo';
import { useClipQuery } from '@/data/clips';
import { useAccount } from '@/hooks/useAccount';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { RADIUS } from '@/theme/tokens';

const MIN_ASPECT_RATIO = 1;

/** Plays a mix from its start, with subtitles; a tap pauses and resumes it. */
export function MixPlayer({ mixUrl, clip }: { mixUrl: string; clip: ClipSummary }): ReactElement {
  const playback = useClipPlayer(useAccount().api.resolveUrl(mixUrl), { startsPlaying: true });
  const lines = useClipQuery(clip.id).data?.lines ?? [];
  const aspectRatio = Math.max(clip.aspectRatio, MIN_ASPECT_RATIO);
  return (
    <ClipVideo
      playback={playback}
      coverUrl={clip.coverUrl}
      style={{ aspectRatio, borderRadius: RADIUS.card }}
    >
      <PlaybackControls clip={clip} lines={lines} playback={playback} />
    </ClipVideo>
  );
}
