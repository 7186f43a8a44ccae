import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { WORK_DIRECTORY } from './workDirectory';

const SCRIPT_DIRECTORY = fileURLToPath(new URL('python/', import.meta.url));

/** A file of float32 rows, which load_table in job.py reads. */
export interface Table {
  path: string;
  columnCount: number;
}

/** Each of blocks holds a whole number of rows. */
export async function writeTable(
  name: string,
  blocks: Float32Array[],
  columnCount: number,
): Promise<Table> {
  const path = join(WORK_DIRECTORY, `${name}.f32`);
  await writeFile(path, blocks);
  return { path, columnCount };
}

/** Runs a training script with the `python` on PATH, passing job as a JSON file. */
export async function runPythonJob(scriptName: string, name: string, job: object): Promise<void> {
  console.log(`Training ${name}`);
  const jobPath = join(WORK_DIRECTORY, `${name}.json`);
  await writeFile(jobPath, JSON.stringify(job));
  const child = spawn('python', ['-u', join(SCRIPT_DIRECTORY, scriptName), jobPath], {
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${scriptName} exited with code ${exitCode} on ${jobPath}`);
}
