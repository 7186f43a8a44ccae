import { decodeAudioFile } from '@cuebird/scorer/audio/decodeAudioFile';
import { runFfmpeg } from '@cuebird/scorer/audio/ffmpeg';
import { temporaryFileTask, temporaryWriteTask } from 'tempy';

import { PROGRAM_TIMEOUT_MS } from '../tools/runProgram';
import { limitPeaks } from './levels';
import { SAMPLE_RATE_HZ } from './samples';

export const SPEECH_BIT_RATE_KBPS = 40;

export function readAudioFile(filePath: string): Promise<Float32Array> {
  return decodeAudioFile(filePath, { sampleRateHz: SAMPLE_RATE_HZ });
}

/** Runs ffmpeg with samples as its first input, followed by args. */
export async function runFfmpegOnSamples(samples: Float32Array, args: string[]): Promise<void> {
  await temporaryWriteTask(new Uint8Array(limitPeaks(samples).buffer), (inputPath) =>
    runFfmpeg(['-f', 'f32le', '-ar', `${SAMPLE_RATE_HZ}`, '-i', inputPath, '-y', ...args], {
      timeoutMs: PROGRAM_TIMEOUT_MS,
    }),
  );
}

/** Returns ffmpeg's output arguments for AAC audio in a streamable MP4 container. */
export function getAacArguments(bitRateKbps: number): string[] {
  return ['-c:a', 'aac', '-b:a', `${bitRateKbps}k`, '-movflags', '+faststart', '-bitexact'];
}

export function writeM4aFile(
  outputPath: string,
  samples: Float32Array,
  bitRateKbps = SPEECH_BIT_RATE_KBPS,
): Promise<void> {
  return runFfmpegOnSamples(samples, [...getAacArguments(bitRateKbps), outputPath]);
}

export function resampleAudio(samples: Float32Array, sampleRateHz: number): Promise<Float32Array> {
  return temporaryFileTask(
    async (wavPath) => {
      await runFfmpegOnSamples(samples, [wavPath]);
      return decodeAudioFile(wavPath, { sampleRateHz });
    },
    { extension: 'wav' },
  );
}
