import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { temporaryDirectoryTask } from 'tempy';
import { describe, expect, it } from 'vitest';
import { stringify } from 'yaml';

import { loadScripts } from '../loadScripts';

const line = { speaker: 'mia', text: 'Good morning.', translations: { zh: '早上好。' } };
const scene = {
  title: 'Morning',
  titleTranslations: { zh: '早晨' },
  level: 'A1',
  tags: ['conversation'],
  background: 'cafe',
  ambience: 'cafe',
  cast: ['mia'],
  lines: [line],
};
const clip = { ...scene, slug: 'morning' };

function loadFile(fileName: string, content: unknown) {
  return temporaryDirectoryTask(async (directory) => {
    await mkdir(path.join(directory, 'en-GB'));
    const text = typeof content === 'string' ? content : stringify(content);
    await writeFile(path.join(directory, 'en-GB', fileName), text);
    return loadScripts(directory);
  });
}

function loadLine(changes: object) {
  return loadFile('scenes.yaml', [{ ...clip, lines: [{ ...line, ...changes }] }]);
}

describe('loadScripts', () => {
  it('numbers the episodes of a series', async () => {
    const series = {
      slug: 'week',
      title: 'A Week',
      titleTranslations: {},
      description: { en: 'Seven days.', zh: '七天。' },
      episodes: [scene, scene],
    };

    expect(await loadFile('series.yaml', [series])).toMatchObject([
      { id: 'en-gb-week-1', series: { id: 'en-gb-week', episodeNumber: 1 } },
      { id: 'en-gb-week-2', series: { id: 'en-gb-week', episodeNumber: 2 } },
    ]);
  });

  it('reads a file saved with a byte order mark and CRLF line endings', async () => {
    const text = `\uFEFF${stringify([clip]).replaceAll('\n', '\r\n')}`;

    expect(await loadFile('scenes.yaml', text)).toEqual(await loadFile('scenes.yaml', [clip]));
  });

  it('names the file and line of a YAML syntax error', async () => {
    await expect(loadFile('feed.yaml', '- slug: a\n  title: b: c')).rejects.toThrow(
      /feed\.yaml.*line 2/,
    );
  });

  it('names a misspelt field', async () => {
    await expect(loadLine({ expresion: 'happy' })).rejects.toThrow(/scenes\.yaml[^]*"expresion"/);
  });

  it('rejects a speaker who is not on screen', async () => {
    await expect(loadLine({ speaker: 'otto' })).rejects.toThrow(
      'en-gb-morning, line 1: speaker "otto" is not in cast',
    );
  });

  it('rejects a line without a translation', async () => {
    await expect(loadLine({ translations: {} })).rejects.toThrow('translations.zh is missing');
  });

  it('rejects a reading for a word that is not in the line', async () => {
    await expect(loadLine({ readings: { 长: 'zhǎng' } })).rejects.toThrow('readings has "长"');
  });

  it('rejects two items with one id', async () => {
    await expect(loadFile('scenes.yaml', [clip, clip])).rejects.toThrow('the id is not unique');
  });
});
