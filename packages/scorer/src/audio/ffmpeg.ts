import { execFile, type ExecFileException } from 'node:child_process';
import { resolve as resolvePath } from 'node:path';
import { promisify } from 'node:util';
import { noop } from 'es-toolkit';

/** Playlist formats are absent on purpose: they make ffmpeg open other files. */
const ALLOWED_CONTAINERS = ['mov', 'mp4', 'matroska', 'webm', 'ogg', 'wav', 'mp3', 'flac'];
const MAX_OUTPUT_BYTES = 1024 ** 3;

/** Opens untrusted media on standard input. The cache protocol makes it seekable, as m4a needs. */
export const STDIN_ARGUMENTS = [
  ...['-protocol_whitelist', 'cache,pipe'],
  ...['-format_whitelist', ALLOWED_CONTAINERS.join(',')],
  ...['-read_ahead_limit', '-1', '-i', 'cache:pipe:0'],
];

/** ffmpeg ran and reported a failure, which is usually caused by its input. */
export class FfmpegExitError extends Error {
  override name = 'FfmpegExitError';
}

/** Returns the ffmpeg or ffprobe arguments that open filePath as an untrusted local media file. */
export function getInputArguments(filePath: string): string[] {
  return [
    ...['-protocol_whitelist', 'file'],
    ...['-format_whitelist', ALLOWED_CONTAINERS.join(',')],
    ...['-i', `file:${resolvePath(filePath)}`],
  ];
}

function convertExecutionError(error: ExecFileException, timeoutMs: number): Error {
  if (typeof error.code === 'number') {
    const message = `ffmpeg exited with code ${error.code}: ${String(error.stderr).trim()}`;
    return new FfmpegExitError(message);
  }
  return error.killed
    ? new Error(`ffmpeg exceeded timeoutMs ${timeoutMs}`, { cause: error })
    : new Error(`ffmpeg could not run: ${error.message}`, { cause: error });
}

/**
 * Starts ffmpeg, and returns a function that sends its standard input and then behaves like
 * runFfmpeg. timeoutMs counts from that call.
 */
export function startFfmpeg(
  args: string[],
  { timeoutMs }: { timeoutMs: number },
): (input?: Uint8Array) => Promise<Buffer> {
  const execution = promisify(execFile)(
    'ffmpeg',
    ['-nostdin', '-hide_banner', '-loglevel', 'error', ...args],
    { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES },
  );
  const { child } = execution;
  // The returned function reports an early exit, when it awaits execution.
  execution.catch(noop);
  child.stdin?.on('error', noop);

  return async (input) => {
    const timer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
    child.stdin?.end(input);
    try {
      return (await execution).stdout;
    } catch (error) {
      throw convertExecutionError(error as ExecFileException, timeoutMs);
    } finally {
      clearTimeout(timer);
    }
  };
}

/**
 * Runs ffmpeg and resolves to its standard output. Rejects with FfmpegExitError on a non-zero
 * exit code, and with a plain Error when ffmpeg cannot start or exceeds timeoutMs.
 */
export function runFfmpeg(args: string[], options: { timeoutMs: number }): Promise<Buffer> {
  return startFfmpeg(args, options)();
}
