import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import type { Upload } from '@cuebird/domain/uploads/upload';
import { useState } from 'react';

import type { ApiClient } from '@/data/apiClient';
import { showErrorToast } from '@/services/toasts';

import { usePlayback, type Playback } from './usePlayback';

/** A file that holds part or all of the uploaded media. */
export interface MediaSegment extends TimeRange {
  uri: string;
}

export interface SegmentPlayback {
  playback: Playback;
  segmentIndex: number;
  /** The playback position on the timeline of the uploaded media. */
  timeMs: number;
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

/** Plays lines from whichever segment holds them, as the scenes of a long video do. */
export function useSegmentPlayback(segments: MediaSegment[]): SegmentPlayback {
  const [segmentIndex, setSegmentIndex] = useState(0);
  const [initialUri] = useState(segments.at(0)?.uri ?? null);
  const playback = usePlayback(initialUri);

  async function loadSegment(index: number): Promise<void> {
    if (index === segmentIndex) return;
    setSegmentIndex(index);
    await playback.player.replaceAsync(segments[index].uri);
    playback.seekTo(0);
  }

  return {
    playback,
    segmentIndex,
    timeMs: (segments.at(segmentIndex)?.startMs ?? 0) + playback.positionMs,
    selectSegment: (index) => void loadSegment(index).catch(showErrorToast),
    getLinePlayer(line) {
      const index = segments.findIndex((segment) => containsTime(segment, line.startMs));
      if (index === -1 || playback.hasFailed) return undefined;
      const offsetMs = segments[index].startMs;
      const range = { startMs: line.startMs - offsetMs, endMs: line.endMs - offsetMs };
      return () =>
        void loadSegment(index)
          .then(() => playback.playRange(range))
          .catch(showErrorToast);
    },
  };
}
