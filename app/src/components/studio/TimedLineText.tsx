import type { LineWord } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';

import { LineText, type LineTextProps } from '@/components/lines/LineText';
import { useClipPlayerState } from '@/hooks/useClipPlayer';
import { useRecordingState } from '@/hooks/useTakeRecorder';

import { getLineCue } from './lineTiming';
import type { StudioController } from './useStudio';

interface Props extends Pick<LineTextProps<LineWord>, 'variant' | 'weight' | 'onWordPress'> {
  studio: StudioController;
}

/** The selected line, filling word by word at the original's pace while it plays or is recorded. */
export function TimedLineText({
  studio: { clip, line, playback, recorder, isRecording },
  ...textProps
}: Props): ReactElement {
  const { cueMs, countdownMs } = getLineCue(clip, line);

  function countStartedWords(positionMs: number): number {
    return line.words.filter((word) => word.startMs <= positionMs).length;
  }

  const playedCount = useClipPlayerState(playback, (state) =>
    state.isPlaying ? countStartedWords(state.positionMs) : 0,
  );
  // The recorder's clock also runs where the video cannot play during a recording.
  const recordedCount = useRecordingState(recorder, (state) =>
    state.phase === 'speaking' ? countStartedWords(cueMs + state.elapsedMs - countdownMs) : 0,
  );
  const filledCount = isRecording ? recordedCount : playedCount;
  return (
    <LineText
      line={line}
      getWordProps={(_word, wordIndex) => ({ color: wordIndex < filledCount ? 'primary' : 'text' })}
      {...textProps}
    />
  );
}
