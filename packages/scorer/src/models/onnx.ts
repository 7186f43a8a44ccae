import { chunk } from 'es-toolkit';
import { InferenceSession, Tensor } from 'onnxruntime-node';

/** Sessions use one thread, because the server runs one scorer in each of its worker threads. */
export function loadSession(modelPath: string): Promise<InferenceSession> {
  return InferenceSession.create(modelPath, { intraOpNumThreads: 1, interOpNumThreads: 1 });
}

export function readFloats({ data, type }: Tensor): Float32Array {
  if (!(data instanceof Float32Array)) throw new TypeError(`expected float32 output, got ${type}`);
  return data;
}

export function packRows(rows: number[][]): Float32Array {
  const columnCount = rows.at(0)?.length ?? 0;
  const values = new Float32Array(rows.length * columnCount);
  for (const [index, row] of rows.entries()) values.set(row, index * columnCount);
  return values;
}

/** Runs a model that maps each of a sequence of rows to a row of logits. */
export async function computeLogits(
  session: InferenceSession,
  rows: number[][],
): Promise<number[][]> {
  if (rows.length === 0) return [];
  const input = new Tensor('float32', packRows(rows), [rows.length, rows[0].length]);
  const { logits } = await session.run({ rows: input });
  return chunk([...readFloats(logits)], logits.dims[1]);
}
