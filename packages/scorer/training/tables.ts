import { readFile, writeFile } from 'node:fs/promises';

import { getStagePath } from './stageCache';

/** A file of float32 rows, which load_table in job.py reads. */
export interface Table {
  path: string;
  columnCount: number;
}

export function getTable(name: string, columnCount: number): Table {
  return { path: getStagePath(`${name}.f32`), columnCount };
}

/** Each of blocks holds a whole number of rows. */
export async function writeTable(table: Table, blocks: Float32Array[]): Promise<Table> {
  await writeFile(table.path, blocks);
  return table;
}

export async function readFloatFile(filePath: string): Promise<Float32Array> {
  return new Float32Array(new Uint8Array(await readFile(filePath)).buffer);
}
