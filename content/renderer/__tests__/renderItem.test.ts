import { cp, rm } from 'node:fs/promises';

import { createScorer } from '@cuebird/scorer/createScorer';
import { temporaryDirectory } from 'tempy';
import { assert, describe, expect, it, onTestFinished } from 'vitest';

import { loadCatalogue, STARTER_CATALOGUE_DIRECTORY } from '../../catalogue/loadCatalogue';
import { hashSources } from '../hashSources';
import { getItemFiles } from '../manifests';
import { renderItem } from '../renderItem';
import type { ItemScript } from '../scripts/itemScript';
import { loadScripts } from '../scripts/loadScripts';
import type { SpokenLine } from '../scripts/scriptSchemas';

const scorer = await createScorer();
const script = loadScripts().find(({ id }) => id === 'en-gb-last-ferry-2');
assert(script?.type === 'clip');

const changeFirstLine = (changes: Partial<SpokenLine>) => ({
  ...script,
  spokenLines: script.spokenLines.with(0, { ...script.spokenLines[0], ...changes }),
});

/** Copies the committed clip to a temporary catalogue. */
async function copyRenderedClip(clipScript: ItemScript) {
  const outputDirectory = temporaryDirectory();
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const files = getItemFiles(clipScript, outputDirectory);
  const source = getItemFiles(clipScript, STARTER_CATALOGUE_DIRECTORY).directory;
  await cp(source, files.directory, { recursive: true });
  return {
    files,
    renderScript: (item: ItemScript) =>
      renderItem(item, { outputDirectory, scorer, shouldRefreshReferences: false }),
    readClip: async () => (await loadCatalogue(outputDirectory)).clips[0],
  };
}

describe('renderItem', () => {
  it('updates a translation and the content hash without rendering media', async () => {
    const { renderScript, readClip } = await copyRenderedClip(script);
    const { contentHash } = await readClip();

    const stages = await renderScript(changeFirstLine({ translations: { zh: '新的译文' } }));

    const clip = await readClip();
    expect(stages).toEqual([]);
    expect(clip.lines[0].translations).toEqual({ zh: '新的译文' });
    expect(clip.contentHash).not.toBe(contentHash);
  });

  it('renders only the file that is missing', async () => {
    const { files, renderScript } = await copyRenderedClip(script);
    await rm(files.cover);

    expect(await renderScript(script)).toEqual(['cover']);
    expect(await renderScript(script)).toEqual([]);
  });
});

describe('hashSources', () => {
  it('invalidates the audio when a line is reworded', () => {
    expect(hashSources(changeFirstLine({ text: 'Hello.' })).audio).not.toBe(
      hashSources(script).audio,
    );
  });

  it('invalidates the frames but not the audio when the background changes', () => {
    const hashes = hashSources({ ...script, background: 'library' });

    expect(hashes.frames).not.toBe(hashSources(script).frames);
    expect(hashes.audio).toBe(hashSources(script).audio);
  });
});
