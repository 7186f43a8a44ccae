import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { WORK_DIRECTORY } from './workDirectory';

const STAGE_DIRECTORY = join(WORK_DIRECTORY, 'stages');

export function getStagePath(fileName: string): string {
  return join(STAGE_DIRECTORY, fileName);
}

/** Stores the result of computeResult under name, so that an interrupted run resumes after it. */
export async function runStage<Result>(
  name: string,
  computeResult: () => Promise<Result>,
): Promise<Result> {
  const resultPath = getStagePath(`${name}.result`);
  if (!existsSync(resultPath)) {
    console.log(`Running stage ${name}`);
    await mkdir(STAGE_DIRECTORY, { recursive: true });
    await writeFile(`${resultPath}.partial`, serialize(await computeResult()));
    await rename(`${resultPath}.partial`, resultPath);
  }
  return deserialize(await readFile(resultPath));
}

export function removeStages(): Promise<void> {
  return rm(STAGE_DIRECTORY, { recursive: true });
}
