import type { Line } from '@cuebird/domain/clips/clip';

import { useClipPlayerState } from '@/hooks/useClipPlayer';
import type { ClipPlayback } from '@/services/audio/clipPlayback';

// Playback of one line stops a little after its end, which in a song is inside the next line.
const OVERRUN_TOLERANCE_MS = 120;

/** Returns the line that is being spoken or was spoken last; undefined before the first. */
export function useCurrentLine(playback: ClipPlayback, lines: Line[]): Line | undefined {
  return useClipPlayerState(playback, ({ positionMs, isPlaying, hasStarted }) => {
    const timeMs = Math.ceil(positionMs) - (isPlaying ? 0 : OVERRUN_TOLERANCE_MS);
    return hasStarted ? lines.findLast((line) => line.startMs <= timeMs) : undefined;
  });
}
