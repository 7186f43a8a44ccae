import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { temporaryDirectoryTask } from 'tempy';
import { expect, it } from 'vitest';

import { loadCatalogue } from '../loadCatalogue';

it.each([
  ['truncated JSON', '{"id": "sce', /clip\.json[^]*SyntaxError/],
  ['a missing field', '{"id": "scene"}', /clip\.json[^]*mediaFile/],
])('names the file and the cause of %s', async (_name, content, expectedMessage) => {
  const catalogue = temporaryDirectoryTask(async (directory) => {
    await writeFile(path.join(directory, 'clip.json'), content);
    return loadCatalogue(directory);
  });

  await expect(catalogue).rejects.toThrow(expectedMessage);
});
