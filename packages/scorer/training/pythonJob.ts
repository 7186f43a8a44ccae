import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { getStagePath } from './stageCache';

const SCRIPT_DIRECTORY = fileURLToPath(new URL('python/', import.meta.url));

/**
 * Runs a training script with the `python` on PATH, passing job as a JSON file. The script's random
 * seed derives from name. Resolves to the path of the ONNX model that it wrote.
 */
export async function runPythonJob(scriptName: string, name: string, job: object): Promise<string> {
  const jobPath = getStagePath(`${name}.json`);
  const modelPath = getStagePath(`${name}.onnx`);
  await writeFile(jobPath, JSON.stringify({ ...job, name, modelPath }));
  const child = spawn('python', ['-u', '-B', join(SCRIPT_DIRECTORY, scriptName), jobPath], {
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${scriptName} exited with code ${exitCode} on ${jobPath}`);
  return modelPath;
}
