import { execFile } from 'node:child_process';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { afterAll, expect, it } from 'vitest';

const COMMAND_PATH = fileURLToPath(new URL('../scoreBatch.ts', import.meta.url));
const AUDIO_URL = new URL('../../src/__tests__/audio/light.ogg', import.meta.url);
const ROW = { file: 'light.ogg', lang: 'en-US', text: 'light' };
const MANIFEST_LINES = [
  'not JSON',
  JSON.stringify({ ...ROW, id: 'missing', file: 'missing.ogg' }),
  JSON.stringify({ ...ROW, id: 'french', lang: 'fr' }),
  JSON.stringify({ ...ROW, id: 'dictionary' }),
  JSON.stringify({ ...ROW, id: 'given', phonemes: [['L', 'AY1', 'D']] }),
];

const directory = await mkdtemp(join(tmpdir(), 'cuebird-batch-'));
afterAll(() => rm(directory, { recursive: true }));
await copyFile(AUDIO_URL, join(directory, ROW.file));
// As a Windows editor saves it: a byte order mark, CRLF, and a blank last line.
await writeFile(join(directory, 'takes.jsonl'), `\uFEFF${MANIFEST_LINES.join('\r\n')}\r\n\r\n`);
const { stdout } = await promisify(execFile)(
  process.execPath,
  ['--import', 'tsx', COMMAND_PATH, 'takes.jsonl'],
  { env: { ...process.env, INIT_CWD: directory } },
);
const outputs = stdout
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
const getOutput = (id: string) => outputs.find((output) => output.id === id);

it('prints one line for each row, and continues after a bad one', () => {
  expect(outputs.map(({ status }) => status)).toEqual([
    'error',
    'error',
    'error',
    'scored',
    'scored',
  ]);
});

it('prints the scores and the scoring time of a take', () => {
  expect(getOutput('dictionary')).toMatchObject({
    completeness: 100,
    scoringMs: expect.any(Number),
    wordScores: [{ text: 'light', score: expect.any(Number) }],
  });
});

it('uses the given phonemes in place of the dictionary', () => {
  expect(getOutput('given').wordScores[0].phonemeScores.at(-1).phoneme).toBe('D');
});

it.each([
  ['missing', 'missing.ogg'],
  ['french', 'lang'],
])('names the cause of the error in row %s', (id, cause) => {
  expect(getOutput(id).error).toContain(cause);
});
