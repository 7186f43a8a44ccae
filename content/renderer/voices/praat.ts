import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sumBy } from 'es-toolkit';
import { temporaryDirectoryTask } from 'tempy';

import { readAudioFile } from '../audio/audioFiles';
import { applyBandPass, type FrequencyBand } from '../audio/filters';
import { limitPeaks } from '../audio/levels';
import { getDurationMs, mixAudio, SAMPLE_RATE_HZ } from '../audio/samples';
import type { CurvePoint } from '../tools/interpolateCurve';
import { runProgram } from '../tools/runProgram';
import { shiftPitchHz, type Utterance, type Voice } from './voice';

/** The range in which Praat searches for each source's pitch. A tight one avoids octave errors. */
const SOURCE_PITCH_RANGES_HZ: Record<Voice['source'], [number, number]> = {
  slt: [110, 350],
  rms: [60, 220],
  pico: [100, 400],
  mei: [140, 700],
  m001: [60, 320],
  gcin: [75, 260],
};

/** Excludes the DC offset that overlap-add accumulates when it raises the pitch. */
const VOICE_BAND: FrequencyBand = [60, 14_000];
const PITCH_STEP_MS = 10;
/** A DurationTier interpolates between its points, so each step takes two that are close. */
const DURATION_STEP_MS = 0.05;
/** Praat truncates its output at three times the duration of its input. */
const MAX_STRETCH_RATIO = 2;
const INT16_MAX = 32_767;

async function runPraatScript(
  scriptName: string,
  directory: string,
  args: number[],
): Promise<Float32Array> {
  const scriptPath = path.join(import.meta.dirname, scriptName);
  await runProgram('praat_nogui', ['--run', scriptPath, directory, ...args], directory);
  return applyBandPass(await readAudioFile(path.join(directory, 'output.wav')), VOICE_BAND);
}

/** Gives source.wav in directory the formants and pitch of the utterance's speaker. */
export function changeVoice(directory: string, utterance: Utterance): Promise<Float32Array> {
  return runPraatScript('changeVoice.praat', directory, [
    utterance.formantRatio,
    shiftPitchHz(1, utterance.semitones),
    utterance.pitchRange,
    ...SOURCE_PITCH_RANGES_HZ[utterance.source],
  ]);
}

/** The next sourceMs of the input become targetMs of the output. */
export interface TimeSegment {
  sourceMs: number;
  targetMs: number;
}

interface Prosody {
  segments: TimeSegment[];
  /** Returns the pitch at a time of the output. */
  getPitchHz: (timeMs: number) => number;
}

/** Praat's tiers are indexed by the time of the input. */
function createTiers({ segments, getPitchHz }: Prosody): Record<string, CurvePoint[]> {
  const pitchPoints: CurvePoint[] = [];
  const durationPoints: CurvePoint[] = [];
  let sourceStartMs = 0;
  let targetStartMs = 0;
  for (const { sourceMs, targetMs } of segments.filter((segment) => segment.sourceMs > 0)) {
    const ratio = targetMs / sourceMs;
    durationPoints.push(
      [sourceStartMs + DURATION_STEP_MS, ratio],
      [sourceStartMs + sourceMs - DURATION_STEP_MS, ratio],
    );
    for (let offsetMs = 0; offsetMs < targetMs; offsetMs += PITCH_STEP_MS) {
      pitchPoints.push([sourceStartMs + offsetMs / ratio, getPitchHz(targetStartMs + offsetMs)]);
    }
    sourceStartMs += sourceMs;
    targetStartMs += targetMs;
  }
  return { PitchTier: pitchPoints, DurationTier: durationPoints };
}

/** Returns Praat's short text format. */
function formatTier(className: string, points: CurvePoint[]): string {
  const rows = points.map(([timeMs, value]) => `${timeMs / 1000} ${value}`);
  const endSec = points[points.length - 1][0] / 1000;
  return ['"ooTextFile"', `"${className}"`, `0 ${endSec} ${points.length}`, ...rows, ''].join('\n');
}

/** Resynthesizes samples of voice.source with the given timing and pitch and voice's formants. */
export function imposeProsody(
  samples: Float32Array,
  voice: Voice,
  { segments, getPitchHz }: Prosody,
): Promise<Float32Array> {
  // Playing the input at a higher rate raises its formants, and shortens it by the same ratio.
  const sampleRateHz = Math.round(SAMPLE_RATE_HZ * voice.formantRatio);
  const pitchRangeHz = SOURCE_PITCH_RANGES_HZ[voice.source].map((hz) => hz * voice.formantRatio);
  const tiers = createTiers({
    segments: segments.map((segment) => ({
      ...segment,
      sourceMs: segment.sourceMs / voice.formantRatio,
    })),
    getPitchHz,
  });
  const outputMs = sumBy(segments, (segment) => segment.targetMs);
  const paddedMs = Math.max(getDurationMs(samples), outputMs / MAX_STRETCH_RATIO);
  const input = limitPeaks(mixAudio([{ samples, startMs: 0 }], paddedMs));

  return temporaryDirectoryTask(async (directory) => {
    const pcm = Int16Array.from(input, (sample) => sample * INT16_MAX);
    await writeFile(path.join(directory, 'source.pcm'), pcm);
    for (const [className, points] of Object.entries(tiers)) {
      await writeFile(path.join(directory, `target.${className}`), formatTier(className, points));
    }
    const args = [sampleRateHz, ...pitchRangeHz];
    const output = await runPraatScript('imposeProsody.praat', directory, args);
    return mixAudio([{ samples: output, startMs: 0 }], outputMs);
  });
}
