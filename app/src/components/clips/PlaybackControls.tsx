import type { ClipSummary, Line } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';

import { useClipPlayerState } from '@/hooks/useClipPlayer';
import type { ClipPlayback } from '@/services/audio/clipPlayback';

import { PlaybackProgress } from './PlaybackProgress';
import { PlayOverlay } from './PlayOverlay';
import { Subtitle } from './Subtitle';
import { useCurrentLine } from './useCurrentLine';

interface Props {
  clip: ClipSummary;
  lines: Line[];
  playback: ClipPlayback;
}

/** The overlays of a clip or a mix: play and pause, subtitles and progress. */
export function PlaybackControls({ clip, lines, playback }: Props): ReactElement {
  const isPlaying = useClipPlayerState(playback, (state) => state.isPlaying);
  const line = useCurrentLine(playback, lines);
  return (
    <>
      <PlayOverlay
        playback={playback}
        isPaused={!isPlaying}
        isInCorner={line !== undefined}
        onToggle={playback.togglePlayback}
      />
      {line && <Subtitle clip={clip} line={line} />}
      <PlaybackProgress playback={playback} durationSec={clip.durationSec} />
    </>
  );
}
