import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { abandonAudioFocus, requestAudioFocus } from '@/services/audio/audioFocus';

const TIME_UPDATE_INTERVAL_SEC = 0.1;

export interface Playback {
  player: VideoPlayer;
  isPlaying: boolean;
  hasFailed: boolean;
  positionMs: number;
  /** Null until the media has loaded. */
  durationMs: number | null;
  togglePlayback(): void;
  seekTo(timeMs: number): void;
  playRange(range: TimeRange): void;
}

function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
}

function seekPlayer(player: VideoPlayer, timeMs: number): void {
  player.currentTime = timeMs / 1000;
}

/** Plays a video or audio file, whole or one line at a time, while its screen is active. */
export function usePlayback(uri: string | null): Playback {
  const player = useVideoPlayer(uri, configurePlayer);
  const isScreenActive = useIsScreenActive();
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [positionMs, setPositionMs] = useState(0);
  const stopTimeMs = useRef(Infinity);
  const pausePlayer = useCallback(() => player.pause(), [player]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    const timeMs = Math.round(currentTime * 1000);
    setPositionMs(timeMs);
    if (timeMs >= stopTimeMs.current) {
      stopTimeMs.current = Infinity;
      pausePlayer();
    }
  });
  useEffect(() => {
    if (!isScreenActive) pausePlayer();
  }, [isScreenActive, pausePlayer]);
  useEffect(() => () => abandonAudioFocus(pausePlayer), [pausePlayer]);

  const durationMs = Number.isFinite(player.duration) ? Math.round(player.duration * 1000) : 0;

  function seekTo(timeMs: number): void {
    stopTimeMs.current = Infinity;
    seekPlayer(player, timeMs);
    setPositionMs(timeMs);
  }

  function playUntil(endMs: number): void {
    stopTimeMs.current = endMs;
    requestAudioFocus(pausePlayer);
    player.play();
  }

  return {
    player,
    isPlaying,
    hasFailed: status === 'error',
    positionMs,
    durationMs: durationMs > 0 ? durationMs : null,
    seekTo,
    togglePlayback() {
      if (isPlaying) return pausePlayer();
      if (positionMs >= durationMs - TIME_UPDATE_INTERVAL_SEC * 1000) seekTo(0);
      return playUntil(Infinity);
    },
    playRange({ startMs, endMs }) {
      seekTo(startMs);
      playUntil(endMs);
    },
  };
}
