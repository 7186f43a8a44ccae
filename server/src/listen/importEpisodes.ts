import { stat } from 'node:fs/promises';
import path from 'node:path';

import type { RenderedCatalogue } from '@cuebird/content/catalogue/renderedCatalogue';
import { isNotNull } from 'drizzle-orm';

import { storeCatalogueFile } from '../catalogue/catalogueMedia';
import type { ServerContext } from '../context';
import { prepareLines } from '../scoring/prepareLines';
import { saveEpisode } from './saveEpisode';
import { episodes } from './tables';

export async function importEpisodes(
  context: ServerContext,
  catalogue: RenderedCatalogue,
): Promise<void> {
  const storedEpisodes = await context.database
    .select({ id: episodes.id, contentHash: episodes.contentHash })
    .from(episodes)
    .where(isNotNull(episodes.contentHash));
  const storedHashes = new Map(storedEpisodes.map(({ id, contentHash }) => [id, contentHash]));

  for (const { mediaFile, ...episode } of catalogue.episodes) {
    const mediaKey = await storeCatalogueFile(context.mediaStore, catalogue, episode, mediaFile);
    if (storedHashes.get(episode.id) === episode.contentHash) continue;
    await saveEpisode(context.database, {
      ...episode,
      mediaKey,
      status: 'approved',
      sizeBytes: (await stat(path.join(catalogue.directory, mediaFile))).size,
      lines: await prepareLines(context.textPreparer, episode.lines, episode.lang),
    });
  }
}
