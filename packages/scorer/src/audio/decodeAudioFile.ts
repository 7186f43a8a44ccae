import {
  FfmpegExitError,
  getInputArguments,
  runFfmpeg,
  startFfmpeg,
  STDIN_ARGUMENTS,
} from './ffmpeg';

const DECODE_TIMEOUT_MS = 60_000;

/** The file is empty, corrupt, in an unsupported container, or has no audio. */
export class UnreadableMediaError extends Error {
  override name = 'UnreadableMediaError';
}

interface DecodeOptions {
  sampleRateHz: number;
  /** Audio after this duration is not decoded. */
  maxDurationMs?: number;
}

/** Decodes the bytes of one audio file, like decodeAudioFile. It can be called once. */
export type AudioDecoder = (audio: Uint8Array) => Promise<Float32Array>;

function getOutputArguments({ sampleRateHz, maxDurationMs }: DecodeOptions): string[] {
  return [
    ...(maxDurationMs === undefined ? [] : ['-t', `${maxDurationMs}ms`]),
    ...['-map', '0:a:0', '-ac', '1', '-ar', String(sampleRateHz)],
    // Without a limit, a float downmix sums stereo channels to 3 dB above full scale.
    ...['-rematrix_maxval', '1', '-f', 'f32le', 'pipe:1'],
  ];
}

async function readSamples(output: Promise<Buffer>, inputName: string): Promise<Float32Array> {
  const bytes = await output.catch((error: unknown) => {
    if (!(error instanceof FfmpegExitError)) throw error;
    throw new UnreadableMediaError(`${inputName} is not a readable audio file`, { cause: error });
  });
  if (bytes.length === 0) throw new UnreadableMediaError(`${inputName} contains no audio samples`);
  // The copy aligns the bytes, which a pooled Buffer does not guarantee.
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** Decodes the first audio stream of filePath to mono PCM from -1 to 1. */
export function decodeAudioFile(
  filePath: string,
  { startMs, ...options }: DecodeOptions & { startMs?: number },
): Promise<Float32Array> {
  const args = [
    ...(startMs === undefined ? [] : ['-ss', `${startMs}ms`]),
    ...getInputArguments(filePath),
    ...getOutputArguments(options),
  ];
  return readSamples(runFfmpeg(args, { timeoutMs: DECODE_TIMEOUT_MS }), filePath);
}

/** Starts an ffmpeg process that waits for its audio, and exits when this process does. */
export function startAudioDecoder(options: DecodeOptions): AudioDecoder {
  const sendInput = startFfmpeg([...STDIN_ARGUMENTS, ...getOutputArguments(options)], {
    timeoutMs: DECODE_TIMEOUT_MS,
  });
  return (audio) => readSamples(sendInput(audio), 'audio');
}
