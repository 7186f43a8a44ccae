import { execFile } from 'node:child_process';
import { resolve as resolvePath } from 'node:path';

/** Playlist formats are absent on purpose: they make ffmpeg open other files. */
const ALLOWED_CONTAINERS = ['mov', 'mp4', 'matroska', 'webm', 'ogg', 'wav', 'mp3', 'flac'];
const MAX_OUTPUT_BYTES = 1024 ** 3;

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

/**
 * Runs ffmpeg and resolves to its standard output. Rejects with FfmpegExitError on a non-zero
 * exit code, and with a plain Error when ffmpeg cannot start or exceeds timeoutMs.
 */
export function runFfmpeg(args: string[], { timeoutMs }: { timeoutMs: number }): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    execFile(
      'ffmpeg',
      ['-nostdin', '-hide_banner', '-loglevel', 'error', ...args],
      {
        encoding: 'buffer',
        timeout: timeoutMs,
        killSignal: 'SIGKILL',
        maxBuffer: MAX_OUTPUT_BYTES,
      },
      (error, stdout, stderr) => {
        if (error === null) {
          resolve(stdout);
        } else if (typeof error.code === 'number') {
          const message = `ffmpeg exited with code ${error.code}: ${stderr.toString().trim()}`;
          reject(new FfmpegExitError(message));
        } else if (error.killed) {
          reject(new Error(`ffmpeg exceeded timeoutMs ${timeoutMs}`, { cause: error }));
        } else {
          reject(new Error(`ffmpeg could not run: ${error.message}`, { cause: error }));
        }
      },
    );
  });
}
