import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import { clamp } from 'es-toolkit';

import type { ClipLineRow, ClipRow } from '../clips/tables';
import { calculateRms, getSpeechAmplitudes } from '../scoring/waveform';

// The margins keep a soft first consonant and the decay of the last word.
const LEAD_MARGIN_MS = 150;
const TAIL_MARGIN_MS = 250;
const MAX_TEMPO = 1.25;
const MAX_GAIN = 40;
const DEFAULT_SPEECH_RMS = 0.1;
const MIN_SPEECH_RMS = 0.03;

export interface TakePlacement {
  /** The part of the take's file that is used. */
  sourceRange: TimeRange;
  tempo: number;
  gain: number;
  /** Where sourceRange starts in the clip. */
  startMs: number;
}

type TimedLine = Pick<ClipLineRow, 'startMs' | 'endMs' | 'reference'>;

function getSpeechOnsetMs(line: TimedLine): number {
  return line.startMs + (line.reference?.speechRange.startMs ?? 0);
}

/**
 * Aligns a take's speech onset and loudness with those of its original line. A take that would run
 * into nextLine is sped up to at most MAX_TEMPO and overlaps beyond that. Songs keep their tempo.
 */
export function placeTake(
  take: { speechRange: TimeRange; speechRms: number },
  line: TimedLine,
  nextLine: TimedLine | undefined,
  clip: Pick<ClipRow, 'kind' | 'durationMs'>,
): TakePlacement {
  const { speechRange } = take;
  const onsetMs = getSpeechOnsetMs(line);
  const availableMs =
    Math.max(line.endMs, nextLine ? getSpeechOnsetMs(nextLine) : clip.durationMs) - onsetMs;
  const tempo =
    clip.kind === 'song'
      ? 1
      : clamp((speechRange.endMs - speechRange.startMs) / availableMs, 1, MAX_TEMPO);
  const leadMs = Math.min(LEAD_MARGIN_MS, speechRange.startMs, onsetMs);
  const originalRms = line.reference
    ? calculateRms(getSpeechAmplitudes(line.reference))
    : DEFAULT_SPEECH_RMS;
  return {
    sourceRange: {
      startMs: speechRange.startMs - leadMs,
      endMs: speechRange.endMs + TAIL_MARGIN_MS,
    },
    tempo,
    gain: Math.min(Math.max(originalRms, MIN_SPEECH_RMS) / take.speechRms, MAX_GAIN),
    startMs: Math.round(onsetMs - leadMs / tempo),
  };
}
