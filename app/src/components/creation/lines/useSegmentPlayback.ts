import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import type { Upload } from '@cuebird/domain/uploads/upload';
import type { VideoPlayer } from 'expo-video';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import type { ApiClient } from '@/data/apiClient';
import { useClipPlayer, useClipPlayerState } from '@/hooks/useClipPlayer';
import type { ClipPlayback } from '@/services/audio/clipPlayback';

/** A file that holds part or all of the uploaded media. */
export interface MediaSegment extends TimeRange {
  uri: string;
}

export interface SegmentPlayback {
  playback: ClipPlayback;
  hasMedia: boolean;
  segmentIndex: number;
  /** Where the segment starts on the timeline of the uploaded media. */
  offsetMs: number;
  /** Null until the segment has loaded. */
  durationMs: number | null;
  selectSegment(index: number): void;
  /** Returns a function that plays the line, or undefined when no segment holds its start. */
  getLinePlayer(line: TimeRange): (() => void) | undefined;
}

export function containsTime(range: TimeRange, timeMs: number): boolean {
  return timeMs >= range.startMs && timeMs < range.endMs;
}

export function createWholeSegment(uri: string): MediaSegment {
  return { uri, startMs: 0, endMs: Infinity };
}

export function listOutputSegments(api: ApiClient, upload: Upload): MediaSegment[] {
  return upload.outputs.map((output) => ({ ...output, uri: api.resolveUrl(output.mediaUrl) }));
}

/** Reads the duration from the player, since a local file can load before a listener is added. */
function useDurationMs(player: VideoPlayer): number | null {
  const subscribeToStatus = useCallback(
    (onChange: () => void) => {
      const subscription = player.addListener('statusChange', onChange);
      return () => subscription.remove();
    },
    [player],
  );
  const durationSec = useSyncExternalStore(subscribeToStatus, () => player.duration);
  return Number.isFinite(durationSec) && durationSec > 0 ? Math.round(durationSec * 1000) : null;
}

/** Plays lines from whichever segment holds them, as the scenes of a long video do. */
export function useSegmentPlayback(segments: MediaSegment[]): SegmentPlayback {
  const [selection, setSelection] = useState<{ index: number; range?: TimeRange }>({ index: 0 });
  const segment = segments.at(selection.index);
  const playback = useClipPlayer(segment?.uri ?? null);
  const hasFailed = useClipPlayerState(playback, (state) => state.hasFailed);
  const durationMs = useDurationMs(playback.videoPlayer);
  // Each segment has its own player, which exists only after the render that selects it.
  useEffect(() => {
    if (selection.range) void playback.playRange(selection.range);
  }, [playback, selection]);

  return {
    playback,
    hasMedia: segment !== undefined,
    segmentIndex: selection.index,
    offsetMs: segment?.startMs ?? 0,
    durationMs,
    selectSegment: (index) => setSelection({ index }),
    getLinePlayer(line) {
      const index = segments.findIndex((candidate) => containsTime(candidate, line.startMs));
      if (index === -1 || hasFailed) return undefined;
      const offsetMs = segments[index].startMs;
      const range = { startMs: line.startMs - offsetMs, endMs: line.endMs - offsetMs };
      return () => setSelection({ index, range });
    },
  };
}
