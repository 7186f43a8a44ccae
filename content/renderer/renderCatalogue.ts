// Usage: npm run content:render -- [id-prefix ...] [--references] [--check]
import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { GOOD_SCORE_MIN } from '@cuebird/domain/scoring/scoreRules';
import { createScorer } from '@cuebird/scorer/createScorer';
import type { Scorer } from '@cuebird/scorer/scorerTypes';
import { flatMapAsync, forEachAsync, groupBy, mapValues, median } from 'es-toolkit';

import { loadCatalogue, STARTER_CATALOGUE_DIRECTORY } from '../catalogue/loadCatalogue';
import { renderItem, type RenderOptions } from './renderItem';
import { scoreItem } from './scoreItem';
import type { ItemScript } from './scripts/itemScript';
import { loadScripts } from './scripts/loadScripts';

const CONCURRENCY = { concurrency: Math.ceil(availableParallelism() / 2) };

/** A failure sets the exit code, and the other items still render. */
async function renderAndReport(script: ItemScript, options: RenderOptions): Promise<void> {
  try {
    const stages = await renderItem(script, options);
    if (stages.length > 0) console.log(`${script.id}: ${stages.join(', ')}`);
  } catch (error) {
    console.error(`${script.id} failed: ${String(error)}`);
    process.exitCode = 1;
  }
}

async function removeItemsWithoutScript(scripts: ItemScript[]): Promise<void> {
  const { directory, clips, episodes } = await loadCatalogue();
  for (const item of [...clips, ...episodes]) {
    if (scripts.some((script) => script.id === item.id)) continue;
    await rm(path.join(directory, item.lang, item.id), { recursive: true });
    console.log(`${item.id}: removed`);
  }
}

/** Prints the scores of every line, and sets the exit code if a spoken line is not graded good. */
async function checkRecognition(scripts: ItemScript[], scorer: Scorer): Promise<void> {
  const scores = await flatMapAsync(
    scripts,
    (script) => scoreItem(script, STARTER_CATALOGUE_DIRECTORY, scorer),
    CONCURRENCY,
  );
  const groups = groupBy(scores, ({ lang, mode }) => `${lang} ${mode}`);
  console.table(
    mapValues(groups, (group) => {
      const values = group.map((score) => score.overall);
      return { lineCount: values.length, median: median(values), minimum: Math.min(...values) };
    }),
  );
  for (const { id, text, mode, overall } of scores) {
    if (mode === 'song' || overall >= GOOD_SCORE_MIN) continue;
    console.error(`${id}: "${text}" scores ${overall}, expected at least ${GOOD_SCORE_MIN}`);
    process.exitCode = 1;
  }
}

async function renderCatalogue(): Promise<void> {
  const { positionals: idPrefixes, values: flags } = parseArgs({
    allowPositionals: true,
    options: {
      references: { type: 'boolean', default: false },
      check: { type: 'boolean', default: false },
    },
  });
  const allScripts = loadScripts();
  const scripts = allScripts.filter(
    ({ id }) => idPrefixes.length === 0 || idPrefixes.some((prefix) => id.startsWith(prefix)),
  );
  if (scripts.length === 0) throw new Error(`No id starts with ${idPrefixes.join(' or ')}`);

  const options: RenderOptions = {
    outputDirectory: STARTER_CATALOGUE_DIRECTORY,
    scorer: await createScorer(),
    shouldRefreshReferences: flags.references,
  };
  await forEachAsync(scripts, (script) => renderAndReport(script, options), CONCURRENCY);
  if (process.exitCode) return;
  await removeItemsWithoutScript(allScripts);
  console.log(`Items up to date: ${scripts.length}`);
  if (flags.check) await checkRecognition(scripts, options.scorer);
}

await renderCatalogue().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
