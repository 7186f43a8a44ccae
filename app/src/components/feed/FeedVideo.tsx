import type { Line } from '@cuebird/domain/clips/clip';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlayOverlay } from '@/components/clips/PlayOverlay';
import { useCurrentLine } from '@/components/clips/useCurrentLine';
import { ClipVideo } from '@/components/lines/ClipVideo';
import { useAccount } from '@/hooks/useAccount';
import { useClipPlayer, useClipPlayerState } from '@/hooks/useClipPlayer';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import type { ClipPlayback } from '@/services/audio/clipPlayback';

/** What is being said. wordIndex is -1 between words. */
export interface SpokenPosition {
  lineIndex: number;
  wordIndex: number;
}

interface Props {
  mediaUrl: string;
  lines: Line[];
  aspectRatio: number;
  /** False for a neighbour of the visible page, which only preloads. */
  isActive: boolean;
  isCovered: boolean;
  onPositionChange(position: SpokenPosition): void;
}

async function playInLoop(playback: ClipPlayback): Promise<void> {
  let hasReachedEnd = true;
  while (hasReachedEnd) hasReachedEnd = await playback.playRange();
}

/** Owns one native player for as long as it is mounted. */
export function FeedVideo({
  mediaUrl,
  lines,
  aspectRatio,
  isActive,
  isCovered,
  onPositionChange,
}: Props): ReactElement {
  const playback = useClipPlayer(useAccount().api.resolveUrl(mediaUrl));
  const isScreenActive = useIsScreenActive();
  const [isPaused, setIsPaused] = useState(false);
  const hasFailed = useClipPlayerState(playback, (state) => state.hasFailed);
  const line = useCurrentLine(playback, lines);
  const wordIndex = useClipPlayerState(
    playback,
    ({ positionMs }) =>
      line?.words.findIndex((word) => word.startMs <= positionMs && positionMs < word.endMs) ?? -1,
  );
  const shouldPlay = isActive && isScreenActive && !isPaused && !isCovered && !hasFailed;
  if (isPaused && !isActive) setIsPaused(false);

  useEffect(() => {
    if (!shouldPlay) return undefined;
    let isCurrent = true;
    // The loop also ends when the system pauses the video, as it does for unplugged headphones.
    void playInLoop(playback).then(() => {
      if (isCurrent && !playback.store.getState().hasFailed) setIsPaused(true);
    });
    return () => {
      isCurrent = false;
      playback.pause();
    };
  }, [playback, shouldPlay]);

  useEffect(() => (isActive ? () => playback.seekTo(0) : undefined), [isActive, playback]);

  useEffect(() => {
    onPositionChange({ lineIndex: line?.index ?? 0, wordIndex });
  }, [line, wordIndex, onPositionChange]);

  return (
    <ClipVideo playback={playback} style={[styles.video, { aspectRatio }]}>
      <PlayOverlay
        playback={playback}
        isPaused={isPaused}
        onToggle={() => setIsPaused(!isPaused)}
      />
    </ClipVideo>
  );
}

const styles = StyleSheet.create({ video: { backgroundColor: 'transparent' } });
