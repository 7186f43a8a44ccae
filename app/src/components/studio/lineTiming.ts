import type { Clip, Line } from '@cuebird/domain/clips/clip';
import type { TimeRange } from '@cuebird/domain/scoring/assessment';

import type { RecordingPlan } from '@/services/recording/recordingState';

const SPEECH_COUNT_IN = { beatMs: 400, beatCount: 3 };
const MIN_SONG_BEAT_COUNT = 3;
const REPLAY_MARGIN_MS = 150;
const MAX_PROMPT_GAP_MS = 5_000;

interface LineCue extends RecordingPlan {
  beatMs: number;
  /** The position in the clip at which the countdown ends. */
  cueMs: number;
}

/** A song counts in for one bar at its own tempo, up to the first note of the line. */
export function getLineCue({ tempo }: Clip, line: Line): LineCue {
  const beatMs = tempo?.beatMs ?? SPEECH_COUNT_IN.beatMs;
  const beatCount = tempo
    ? Math.max(tempo.beatsPerBar, MIN_SONG_BEAT_COUNT)
    : SPEECH_COUNT_IN.beatCount;
  const cueMs = tempo ? line.words[0].startMs : line.startMs;
  return { beatMs, cueMs, countdownMs: beatMs * beatCount, expectedSpeechMs: line.endMs - cueMs };
}

/** Returns the line of another character that line answers, when the learner dubs only speaker. */
export function findPromptLine(
  { lines }: Clip,
  line: Line,
  speaker: string | null,
): Line | undefined {
  const previousLine = lines.find(({ index }) => index === line.index - 1);
  if (speaker === null || !previousLine || previousLine.speaker === speaker) return undefined;
  return line.startMs - previousLine.endMs <= MAX_PROMPT_GAP_MS ? previousLine : undefined;
}

/** Widens a measured range, so that a replay does not clip its first and last sound. */
export function addReplayMargin(
  { startMs, endMs }: TimeRange,
  marginMs = REPLAY_MARGIN_MS,
): TimeRange {
  return { startMs: Math.max(0, startMs - marginMs), endMs: endMs + marginMs };
}
