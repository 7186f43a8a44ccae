import { MAX_TAKE_DURATION_MS } from '@cuebird/domain/works/work';
import { clamp } from 'es-toolkit';

const END_MARGIN_MS = 500;
const TRAILING_SILENCE_MS = 800;
const LATE_START_ALLOWANCE_MS = 1_500;
const MAX_OVERRUN_MS = 4_000;
const SILENCE_FLOOR_DB = -70;
// iOS meters the average level and Android the peak, so both thresholds are relative.
const SPEECH_ABOVE_NOISE_DB = 15;
const SPEECH_BELOW_PEAK_DB = 22;

export interface RecordingPlan {
  /** Capture runs during the countdown, so that an early first sound is not cut off. */
  countdownMs: number;
  expectedSpeechMs: number;
}

interface Capture {
  phase: 'countdown' | 'speaking';
  plan: RecordingPlan;
  elapsedMs: number;
  levelDb: number;
  noiseDb: number;
  peakDb: number;
  lastSpeechMs: number | null;
}

export type RecordingState =
  { phase: 'idle' | 'preparing' } | Capture | { phase: 'stopping'; isDiscarded: boolean };

export type RecordingAction =
  | { type: 'requested' }
  | { type: 'captureStarted'; plan: RecordingPlan }
  | { type: 'levelMeasured'; elapsedMs: number; levelDb: number }
  | { type: 'stopPressed' }
  | { type: 'interrupted' }
  | { type: 'completed' };

export const IDLE_STATE: RecordingState = { phase: 'idle' };

export function isCapturing(state: RecordingState): state is Capture {
  return state.phase === 'countdown' || state.phase === 'speaking';
}

/** Returns the input level from 0 to 1. */
export function getInputLevel(state: RecordingState): number {
  return isCapturing(state) ? clamp((state.levelDb + 55) / 45, 0, 1) : 0;
}

function hasSpeechEnded({ plan, elapsedMs, lastSpeechMs }: Capture): boolean {
  const expectedEndMs = plan.countdownMs + plan.expectedSpeechMs + END_MARGIN_MS;
  const latestEndMs = Math.min(
    expectedEndMs + plan.expectedSpeechMs + MAX_OVERRUN_MS,
    MAX_TAKE_DURATION_MS - 1000,
  );
  if (elapsedMs >= latestEndMs) return true;
  if (lastSpeechMs === null) return elapsedMs >= expectedEndMs + LATE_START_ALLOWANCE_MS;
  return elapsedMs >= Math.max(expectedEndMs, lastSpeechMs + TRAILING_SILENCE_MS);
}

function applyLevel(capture: Capture, elapsedMs: number, measuredDb: number): RecordingState {
  const levelDb = Math.max(measuredDb, SILENCE_FLOOR_DB);
  const noiseDb = Math.min(capture.noiseDb, levelDb);
  const peakDb = Math.max(capture.peakDb, levelDb);
  const isSpeech =
    levelDb >= Math.max(noiseDb + SPEECH_ABOVE_NOISE_DB, peakDb - SPEECH_BELOW_PEAK_DB);
  const next: Capture = {
    phase: elapsedMs < capture.plan.countdownMs ? 'countdown' : 'speaking',
    plan: capture.plan,
    elapsedMs,
    levelDb,
    noiseDb,
    peakDb,
    lastSpeechMs: isSpeech ? elapsedMs : capture.lastSpeechMs,
  };
  return hasSpeechEnded(next) ? { phase: 'stopping', isDiscarded: false } : next;
}

export function reduceRecording(state: RecordingState, action: RecordingAction): RecordingState {
  switch (action.type) {
    case 'requested':
      return { phase: 'preparing' };
    case 'captureStarted':
      if (state.phase !== 'preparing') return state;
      return {
        phase: 'countdown',
        plan: action.plan,
        elapsedMs: 0,
        levelDb: SILENCE_FLOOR_DB,
        noiseDb: 0,
        peakDb: SILENCE_FLOOR_DB,
        lastSpeechMs: null,
      };
    case 'levelMeasured':
      return isCapturing(state) ? applyLevel(state, action.elapsedMs, action.levelDb) : state;
    case 'stopPressed':
    case 'interrupted':
      if (state.phase === 'idle' || state.phase === 'stopping') return state;
      return {
        phase: 'stopping',
        isDiscarded: action.type === 'interrupted' || state.phase !== 'speaking',
      };
    case 'completed':
      return IDLE_STATE;
  }
}
