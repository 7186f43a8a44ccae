import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import { useCallback, useEffect, useRef, useState } from 'react';

import { i18n } from '@/i18n/i18n';
import {
  playAudioClip,
  type AudioClipPlayback,
  type PlaybackOutcome,
} from '@/services/audio/audioClipPlayback';
import { showToast } from '@/services/toasts';

import { useIsScreenActive } from './useIsScreenActive';

export interface AudioClipPlayer {
  isPlaying: boolean;
  /** A failure is also shown as a toast. */
  playAudio(uri: string, range?: TimeRange): Promise<PlaybackOutcome>;
  /** Like playAudio, but resolves as soon as the sound starts. */
  startAudio(uri: string, range?: TimeRange): Promise<void>;
  stopAudio(): void;
}

/** Plays short audio, such as a take or a question. It stops when its screen loses focus. */
export function useAudioClipPlayer(): AudioClipPlayer {
  const playbackRef = useRef<AudioClipPlayback | null>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const isScreenActive = useIsScreenActive();

  const stopAudio = useCallback(() => playbackRef.current?.stop(), []);
  const playAudio = useCallback(async (uri: string, range?: TimeRange, onStart?: () => void) => {
    const playback = playAudioClip(uri, range, onStart);
    playbackRef.current = playback;
    setIsPlaying(true);
    const outcome = await playback.outcome;
    if (playbackRef.current === playback) setIsPlaying(false);
    if (outcome === 'failed') showToast({ message: i18n.t('audioFailed') });
    return outcome;
  }, []);
  useEffect(() => (isScreenActive ? stopAudio : undefined), [isScreenActive, stopAudio]);

  function startAudio(uri: string, range?: TimeRange): Promise<void> {
    return new Promise((resolve) => void playAudio(uri, range, resolve).finally(resolve));
  }

  return { isPlaying, playAudio, startAudio, stopAudio };
}
