import { useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import {
  configureVideoPlayer,
  createClipPlayback,
  type ClipPlayback,
  type ClipPlaybackState,
} from '@/services/audio/clipPlayback';

import { useIsScreenActive } from './useIsScreenActive';

/** Returns a player for the video at uri. It pauses when its screen loses focus. */
export function useClipPlayer(uri: string | null, { startsPlaying = false } = {}): ClipPlayback {
  const videoPlayer = useVideoPlayer(uri, configureVideoPlayer);
  const playback = useMemo(() => createClipPlayback(videoPlayer, uri), [videoPlayer, uri]);
  const isScreenActive = useIsScreenActive();
  // A layout effect is cleaned up before expo-video releases the player.
  useLayoutEffect(() => playback.attach(), [playback]);
  useEffect(() => {
    if (!isScreenActive) playback.pause();
  }, [isScreenActive, playback]);

  // A refetch can replace uri, and so the player, while another screen covers this one.
  const startPlayback = useEffectEvent(() => {
    if (isScreenActive && uri !== null) void playback.playRange();
  });
  useEffect(() => {
    if (startsPlaying) startPlayback();
  }, [playback, startsPlaying]);
  return playback;
}

/** The position changes 20 times a second, so select what depends on it, such as a line index. */
export function useClipPlayerState<Selection>(
  playback: ClipPlayback,
  select: (state: ClipPlaybackState) => Selection,
): Selection {
  return useStore(playback.store, select);
}
