import type { Clip, Line } from '@cuebird/domain/clips/clip';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { useAudioClipPlayer } from '@/hooks/useAudioClipPlayer';
import { useClipPlayer, useClipPlayerState } from '@/hooks/useClipPlayer';
import { useDraft, type DraftEditor, type DraftSource } from '@/hooks/useDraft';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useSpeech } from '@/hooks/useSpeech';
import { useIsRecording, useTakeRecorder, type Recorder } from '@/hooks/useTakeRecorder';
import { pauseAllAudio } from '@/services/audio/audioFocus';
import type { ClipPlayback } from '@/services/audio/clipPlayback';
import { showToast } from '@/services/toasts';
import type { DraftTake } from '@/services/works/draftTakes';
import { getTakeUri } from '@/services/works/workFiles';

import { addReplayMargin, findPromptLine, getLineCue } from './lineTiming';
import { useClipMediaQuery } from './useClipMediaQuery';

const SLOW_RATE = 0.7;

/** The state and commands that the parts of the Studio share. */
export interface StudioController {
  clip: Clip;
  draft: DraftEditor;
  playback: ClipPlayback;
  recorder: Recorder;
  line: Line;
  /** Another character's line that the selected line answers, when the learner plays one role. */
  promptLine: Line | undefined;
  take: DraftTake | undefined;
  unrecordedLines: Line[];
  isRecording: boolean;
  isPlayingTake: boolean;
  rate: number;
  toggleRate(): void;
  selectLine(line: Line): void;
  playOriginal(): void;
  playTake(): Promise<void>;
  stopPlayback(): void;
  recordLine(): Promise<void>;
}

export function useStudio(source: DraftSource, initialLineIndex?: number): StudioController {
  const { clip } = source;
  const { t } = useTranslation('studio');
  const account = useAccount();
  const draft = useDraft(source);
  const { data: videoUri = null, refetch: refetchVideoUri } = useClipMediaQuery(
    clip.id,
    clip.mediaUrl,
  );
  const backingUri = useClipMediaQuery(clip.id, clip.tempo ? clip.backgroundUrl : null).data;
  const playback = useClipPlayer(videoUri);
  const hasVideoFailed = useClipPlayerState(playback, (state) => state.hasFailed);
  const isScreenActive = useIsScreenActive();
  const recorder = useTakeRecorder();
  const isRecording = useIsRecording(recorder);
  const takePlayer = useAudioClipPlayer();
  const backingPlayer = useAudioClipPlayer();
  const speech = useSpeech(clip.lang);
  const [rate, setRate] = useState(1);

  const unrecordedLines = draft.roleLines.filter(({ index }) => !draft.currentTakes.has(index));
  const [lineIndex, setLineIndex] = useState(initialLineIndex ?? unrecordedLines.at(0)?.index);
  const line = draft.roleLines.find(({ index }) => index === lineIndex) ?? draft.roleLines[0];
  const promptLine = findPromptLine(clip, line, source.speaker);
  const take = draft.currentTakes.get(line.index);
  const hasOriginalVoice = line.waveform.length > 0;

  function playLine(startMs: number, playbackRate: number): void {
    if (hasOriginalVoice)
      return void playback.playRange({ startMs, endMs: line.endMs, rate: playbackRate });
    playback.seekTo(line.startMs);
    void speech.speak(line.text, playbackRate);
  }

  // The learner hears a line before recording it; in a role, together with the line that it answers.
  const cueLine = useEffectEvent(() => {
    if (isRecording) return;
    if (take || !isScreenActive) playback.seekTo(line.startMs);
    else playLine((promptLine ?? line).startMs, rate);
  });
  const canPlayLine = videoUri !== null && (hasOriginalVoice || speech.voiceStatus !== 'loading');
  useEffect(() => {
    if (canPlayLine) cueLine();
  }, [canPlayLine, line.index, playback]);

  const { requestPermission } = recorder;
  useEffect(() => void requestPermission(), [requestPermission]);

  useEffect(() => {
    // A stream that fails offline is replaced by the file that has been cached since it started.
    if (hasVideoFailed) void refetchVideoUri();
  }, [hasVideoFailed, refetchVideoUri]);

  function stopPlayback(): void {
    pauseAllAudio();
    // The muted video under a take holds no audio focus.
    playback.pause();
  }

  async function recordLine(): Promise<void> {
    const cue = getLineCue(clip, line);
    const recordedUri = await recorder.recordTake(cue, {
      async prepareCountdown() {
        playback.seekTo(cue.cueMs);
        if (!backingUri) return;
        const backingRange = {
          startMs: Math.max(0, cue.cueMs - cue.countdownMs),
          endMs: line.endMs,
        };
        // The count-in starts with the music, which takes a moment to load.
        await backingPlayer.startAudio(backingUri, backingRange);
      },
      onSpeechStart() {
        if (account.services.canRecordDuringVideoPlayback)
          void playback.playRange({ endMs: line.endMs, isMuted: true });
      },
    });
    backingPlayer.stopAudio();
    playback.pause();
    if (recordedUri)
      await draft
        .saveTake(line.index, recordedUri)
        .catch(() => showToast({ message: t('saveFailed') }));
  }

  return {
    clip,
    draft,
    playback,
    recorder,
    line,
    promptLine,
    take,
    unrecordedLines,
    isRecording,
    isPlayingTake: takePlayer.isPlaying,
    rate,
    recordLine,
    stopPlayback,
    toggleRate() {
      const newRate = rate === 1 ? SLOW_RATE : 1;
      setRate(newRate);
      playLine(line.startMs, newRate);
    },
    selectLine({ index }) {
      if (isRecording) return;
      stopPlayback();
      setLineIndex(index);
    },
    playOriginal() {
      if (!hasOriginalVoice && speech.voiceStatus === 'missing')
        showToast({ message: t('voiceMissing') });
      playLine(line.startMs, rate);
    },
    async playTake() {
      const uri = take && (await getTakeUri(account, take));
      if (!uri) return;
      const takeEnd = takePlayer.playAudio(
        uri,
        take.speechRange ? addReplayMargin(take.speechRange) : undefined,
      );
      void playback.playRange({ startMs: line.startMs, endMs: line.endMs, isMuted: true });
      await takeEnd;
    },
  };
}
