import type { VideoPlayer } from 'expo-video';
import { createStore, type StoreApi } from 'zustand';

import { abandonAudioFocus, requestAudioFocus } from './audioFocus';

const TIME_UPDATE_INTERVAL_SEC = 0.05;
// A seek or a stall also emits playingChange, so a pause by the system is confirmed after a delay.
const SYSTEM_PAUSE_DELAY_MS = 1_000;

export interface PlaybackRange {
  /** Defaults to the current position. */
  startMs?: number;
  /** Defaults to the end of the video. */
  endMs?: number;
  rate?: number;
  isMuted?: boolean;
}

export interface ClipPlaybackState {
  isPlaying: boolean;
  positionMs: number;
  /** False until the first play or seek, while a cover is shown. */
  hasStarted: boolean;
  hasFailed: boolean;
}

/** Plays time ranges of a video. */
export interface ClipPlayback {
  videoPlayer: VideoPlayer;
  store: StoreApi<ClipPlaybackState>;
  /** Subscribes to the native player. Returns a function that unsubscribes. */
  attach(): () => void;
  /** Resolves to true at the end of the range, and to false if playback is interrupted. */
  playRange(range?: PlaybackRange): Promise<boolean>;
  pause(): void;
  togglePlayback(): void;
  seekTo(positionMs: number): void;
  reload(): Promise<void>;
}

/** Sets what expo-video leaves off, or defaults differently on iOS and Android. */
export function configureVideoPlayer(videoPlayer: VideoPlayer): void {
  videoPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  videoPlayer.audioMixingMode = 'mixWithOthers';
  videoPlayer.preservesPitch = true;
}

export function createClipPlayback(videoPlayer: VideoPlayer, uri: string | null): ClipPlayback {
  const store = createStore<ClipPlaybackState>(() => ({
    isPlaying: false,
    positionMs: 0,
    hasStarted: false,
    hasFailed: false,
  }));
  let activeRange: { endMs: number; resolve(hasReachedEnd: boolean): void } | null = null;
  let isAtEnd = false;
  /** A released native player throws on every call. */
  let isAttached = false;
  let systemPauseTimer: ReturnType<typeof setTimeout> | undefined;

  function endRange(hasReachedEnd: boolean): void {
    clearTimeout(systemPauseTimer);
    activeRange?.resolve(hasReachedEnd);
    activeRange = null;
    store.setState({ isPlaying: false });
  }

  function pause(): void {
    if (isAttached && activeRange) videoPlayer.pause();
    endRange(false);
  }

  function seekTo(positionMs: number): void {
    if (!isAttached) return;
    isAtEnd = false;
    videoPlayer.currentTime = positionMs / 1000;
    store.setState({ positionMs, hasStarted: true });
  }

  function handleTimeUpdate(): void {
    if (!activeRange) return;
    // The event's own time can date from before a seek.
    const positionMs = videoPlayer.currentTime * 1000;
    store.setState({ positionMs });
    if (positionMs < activeRange.endMs) return;
    videoPlayer.pause();
    endRange(true);
  }

  /** Ends the range when a call or unplugged headphones pause the native player. */
  function handlePlayingChange({ isPlaying }: { isPlaying: boolean }): void {
    clearTimeout(systemPauseTimer);
    if (isPlaying || !activeRange) return;
    systemPauseTimer = setTimeout(() => {
      if (!videoPlayer.playing && videoPlayer.status === 'readyToPlay') pause();
    }, SYSTEM_PAUSE_DELAY_MS);
  }

  function attach(): () => void {
    isAttached = true;
    const subscriptions = [
      videoPlayer.addListener('timeUpdate', handleTimeUpdate),
      videoPlayer.addListener('playingChange', handlePlayingChange),
      videoPlayer.addListener('playToEnd', () => {
        isAtEnd = true;
        videoPlayer.pause();
        endRange(true);
      }),
      videoPlayer.addListener('statusChange', ({ status }) => {
        store.setState({ hasFailed: status === 'error' });
        if (status === 'error') endRange(false);
      }),
    ];
    return () => {
      isAttached = false;
      subscriptions.forEach((subscription) => subscription.remove());
      abandonAudioFocus(pause);
      endRange(false);
    };
  }

  async function playRange({
    startMs,
    endMs = Infinity,
    rate = 1,
    isMuted = false,
  }: PlaybackRange = {}): Promise<boolean> {
    if (!isAttached || store.getState().hasFailed) return false;
    endRange(false);
    if (!isMuted) requestAudioFocus(pause);
    if (startMs !== undefined || isAtEnd) seekTo(startMs ?? 0);
    videoPlayer.muted = isMuted;
    videoPlayer.playbackRate = rate;
    videoPlayer.play();
    store.setState({ isPlaying: true, hasStarted: true });
    return new Promise((resolve) => {
      activeRange = { endMs, resolve };
    });
  }

  return {
    videoPlayer,
    store,
    attach,
    playRange,
    pause,
    togglePlayback: () => (activeRange ? pause() : void playRange()),
    seekTo,
    reload: () => videoPlayer.replaceAsync(uri),
  };
}
