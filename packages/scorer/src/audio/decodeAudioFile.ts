import { FfmpegExitError, getInputArguments, runFfmpeg } from './ffmpeg';

const DECODE_TIMEOUT_MS = 60_000;

/** The file is empty, corrupt, in an unsupported container, or has no audio. */
export class UnreadableMediaError extends Error {
  override name = 'UnreadableMediaError';
}

interface DecodeOptions {
  sampleRateHz: number;
  startMs?: number;
  /** Audio after this duration is not decoded. */
  maxDurationMs?: number;
}

/** Decodes the first audio stream of filePath to mono PCM from -1 to 1. */
export async function decodeAudioFile(
  filePath: string,
  { sampleRateHz, startMs, maxDurationMs }: DecodeOptions,
): Promise<Float32Array> {
  const args = [
    ...(startMs === undefined ? [] : ['-ss', `${startMs}ms`]),
    ...getInputArguments(filePath),
    ...(maxDurationMs === undefined ? [] : ['-t', `${maxDurationMs}ms`]),
    ...['-map', '0:a:0', '-ac', '1', '-ar', String(sampleRateHz)],
    // Without a limit, a float downmix sums stereo channels to 3 dB above full scale.
    ...['-rematrix_maxval', '1', '-f', 'f32le', 'pipe:1'],
  ];
  const bytes = await runFfmpeg(args, { timeoutMs: DECODE_TIMEOUT_MS }).catch((error: unknown) => {
    if (!(error instanceof FfmpegExitError)) throw error;
    throw new UnreadableMediaError(`${filePath} is not a readable audio file`, { cause: error });
  });
  if (bytes.length === 0) throw new UnreadableMediaError(`${filePath} contains no audio samples`);
  // The copy aligns the bytes, which a pooled Buffer does not guarantee.
  return new Float32Array(new Uint8Array(bytes).buffer);
}
