import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import { getInputArguments, runFfmpeg } from '@cuebird/scorer/audio/ffmpeg';

import type { TakePlacement } from './placeTake';

const MIX_TIMEOUT_MS = 120_000;
const ORIGINAL_FADE_SEC = 0.08;
const TAKE_FADE_SEC = 0.02;
const MONO_FORMAT =
  'aresample=44100:rematrix_maxval=1,aformat=sample_fmts=fltp:channel_layouts=mono';

export interface MixVoice extends TakePlacement {
  /** A file of mono 32-bit float samples, with no header. */
  pcmPath: string;
  sampleRateHz: number;
  /** The original line that the take replaces. */
  lineRange: TimeRange;
}

interface MixSources {
  videoPath: string;
  backgroundPath: string | null;
  voices: MixVoice[];
}

/** Returns an ffmpeg expression of time t: 1 during a dubbed line, fading to 0 outside it. */
function createDubbedExpression(voices: MixVoice[]): string {
  const terms = voices.map(
    ({ lineRange: { startMs, endMs } }) =>
      `clip(1+min(t-${startMs / 1000},${endMs / 1000}-t)/${ORIGINAL_FADE_SEC},0,1)`,
  );
  return `min(1,${terms.join('+')})`;
}

function createGainFilters(expression: string): string {
  // The gain is evaluated once a frame, so short frames make the fades smooth.
  return `${MONO_FORMAT},asetnsamples=256,volume='${expression}':eval=frame`;
}

function getVoiceInputArguments({ pcmPath, sampleRateHz }: MixVoice): string[] {
  return ['-f', 'f32le', '-ar', String(sampleRateHz), '-i', `file:${pcmPath}`];
}

function createVoiceFilters({ sourceRange, tempo, gain, startMs }: MixVoice): string {
  const durationSec = (sourceRange.endMs - sourceRange.startMs) / 1000;
  return [
    `atrim=start=${sourceRange.startMs}ms:end=${sourceRange.endMs}ms`,
    'asetpts=N/SR/TB',
    MONO_FORMAT,
    `afade=type=in:duration=${TAKE_FADE_SEC}`,
    `afade=type=out:start_time=${durationSec - TAKE_FADE_SEC}:duration=${TAKE_FADE_SEC}`,
    ...(tempo === 1 ? [] : [`atempo=${tempo}`]),
    `volume=${gain}`,
    `adelay=${startMs}`,
  ].join();
}

/**
 * Writes an MP4 with the clip's video stream and a new audio track. During each dubbed line the
 * take and the background track replace the original; elsewhere the original stays.
 */
export async function renderMix(
  { videoPath, backgroundPath, voices }: MixSources,
  outputPath: string,
): Promise<void> {
  const dubbedExpression = createDubbedExpression(voices);
  const tracks = [
    {
      inputArguments: getInputArguments(videoPath),
      filters: createGainFilters(`1-${dubbedExpression}`),
    },
    ...(backgroundPath
      ? [
          {
            inputArguments: getInputArguments(backgroundPath),
            filters: createGainFilters(dubbedExpression),
          },
        ]
      : []),
    ...voices.map((voice) => ({
      inputArguments: getVoiceInputArguments(voice),
      filters: createVoiceFilters(voice),
    })),
  ];
  const trackLabels = tracks.map((_track, index) => `[track${index}]`);
  const filterGraph = [
    ...tracks.map(({ filters }, index) => `[${index}:a:0]${filters}${trackLabels[index]}`),
    `${trackLabels.join('')}amix=inputs=${tracks.length}:normalize=0,alimiter=limit=0.95:level=false[mix]`,
  ].join(';');
  await runFfmpeg(
    [
      ...tracks.flatMap(({ inputArguments }) => inputArguments),
      ...['-filter_complex', filterGraph, '-map', '0:v:0', '-map', '[mix]', '-map_metadata', '-1'],
      ...['-c:v', 'copy', '-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '112k'],
      ...['-movflags', '+faststart', outputPath],
    ],
    { timeoutMs: MIX_TIMEOUT_MS },
  );
}
