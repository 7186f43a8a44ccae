import { statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { LEARNING_LANGUAGES } from '@cuebird/domain/languages';
import { GOOD_SCORE_MIN } from '@cuebird/domain/scoring/scoreRules';
import { createScorer } from '@cuebird/scorer/createScorer';
import { countBy, sumBy, windowed } from 'es-toolkit';
import { assert, describe, expect, it } from 'vitest';

import { hashSources } from '../../renderer/hashSources';
import { createManifest } from '../../renderer/manifests';
import { scoreItem } from '../../renderer/scoreItem';
import { loadScripts } from '../../renderer/scripts/loadScripts';
import { loadCatalogue } from '../loadCatalogue';

const MAX_CATALOGUE_BYTES = 60_000_000;

const { directory, clips, episodes } = await loadCatalogue();
const items = [...clips, ...episodes];
const filePaths = await readdir(directory, { recursive: true });
const scripts = loadScripts();
const scorer = await createScorer();

describe('the starter catalogue', () => {
  it('has an item for each script and no other', () => {
    expect(items.map(({ id }) => id).sort()).toEqual(scripts.map(({ id }) => id).sort());
  });

  it('is up to date with the scripts, voices and artwork', () => {
    const staleScripts = scripts.filter((script) => {
      const item = items.find(({ id }) => id === script.id);
      const result = item && { ...item, sourceHashes: hashSources(script) };
      return !result || createManifest(script, result).contentHash !== item.contentHash;
    });

    expect(
      staleScripts.map(({ id }) => id),
      'Run npm run content:render',
    ).toEqual([]);
  });

  it('has every file that a manifest names', () => {
    const expectedPaths = [
      ...items.map((item) => item.mediaFile),
      ...clips.flatMap((clip) => [clip.coverFile, clip.backgroundFile]),
    ];

    expect(filePaths).toEqual(expect.arrayContaining(expectedPaths));
  });

  it('stays within its size budget', () => {
    const byteCount = sumBy(filePaths, (filePath) => statSync(path.join(directory, filePath)).size);

    expect(byteCount).toBeLessThan(MAX_CATALOGUE_BYTES);
  });

  it('keeps lines in order, without overlaps, and words inside their lines', () => {
    for (const { id, lines, durationMs } of items) {
      const timesMs = lines.flatMap(({ startMs, endMs, reference }) => {
        assert(reference, `${id} has a line without a reference`);
        const offsetsMs = reference.wordTimings.flatMap((word) => [word.startMs, word.endMs]);
        return [startMs, ...offsetsMs.map((offsetMs) => startMs + offsetMs), endMs];
      });
      timesMs.push(durationMs);

      expect(timesMs, id).toEqual(timesMs.toSorted((first, second) => first - second));
    }
  });

  it('leaves a learner at least 0.7 s before each spoken line of a clip', () => {
    const gapsMs = clips
      .filter((clip) => clip.kind !== 'song')
      .flatMap(({ lines }) =>
        lines.map((line, index) => line.startMs - (lines[index - 1]?.endMs ?? 0)),
      );

    expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(700);
  });
});

describe.each(LEARNING_LANGUAGES)('the starter catalogue in %s', (lang) => {
  const languageScripts = scripts.filter((script) => script.lang === lang);
  const clipScripts = languageScripts.filter((script) => script.type === 'clip');

  it('has enough clips of every kind and episodes in every channel', () => {
    const counts = countBy(languageScripts, (script): string =>
      script.type === 'clip' ? script.kind : script.theme,
    );
    const minimumCounts = {
      ...{ series: 6, dub: 2, feed: 6, vocab: 4, song: 3 },
      ...{ anime: 2, literature: 2, vocabulary: 2, dailyLife: 2, songs: 2, speeches: 2 },
    };

    for (const [category, minimumCount] of Object.entries(minimumCounts)) {
      expect(counts[category], category).toBeGreaterThanOrEqual(minimumCount);
    }
  });

  it('never shows one background on two covers in a row', () => {
    const repeatingIds = windowed(clipScripts, 2)
      .filter(([previous, script]) => previous.background === script.background)
      .map(([, script]) => script.id);

    expect(repeatingIds).toEqual([]);
  });

  it('has a first scene in which the scorer recognises every line', async () => {
    const scores = await scoreItem(clipScripts[0], directory, scorer);

    expect(scores.filter((score) => score.overall < GOOD_SCORE_MIN)).toEqual([]);
  });
});
