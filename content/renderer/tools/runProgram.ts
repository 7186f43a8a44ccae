import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const PROGRAM_TIMEOUT_MS = 10 * 60_000;

/** Runs one of the renderer's external programs. Relative paths resolve in workingDirectory. */
export async function runProgram(
  program: string,
  args: (string | number)[],
  workingDirectory: string,
): Promise<void> {
  const options = { cwd: workingDirectory, timeout: PROGRAM_TIMEOUT_MS };
  try {
    await promisify(execFile)(program, args.map(String), options);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
      throw new Error(`${program} is not on PATH. docs/content.md lists the prerequisites.`, {
        cause: error,
      });
    }
    throw error;
  }
}
