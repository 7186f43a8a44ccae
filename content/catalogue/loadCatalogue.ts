import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { z } from 'zod';

import {
  renderedClipSchema,
  renderedEpisodeSchema,
  type RenderedCatalogue,
} from './renderedCatalogue';

export const STARTER_CATALOGUE_DIRECTORY = path.resolve(import.meta.dirname, '../rendered');

/** Reads every `clip.json` and `episode.json` below directory. */
export async function loadCatalogue(
  directory: string = STARTER_CATALOGUE_DIRECTORY,
): Promise<RenderedCatalogue> {
  const filePaths = (await readdir(directory, { recursive: true })).sort();

  function readManifests<Manifest>(
    fileName: string,
    schema: z.ZodType<Manifest>,
  ): Promise<Manifest[]> {
    const manifestPaths = filePaths.filter((filePath) => path.basename(filePath) === fileName);
    return Promise.all(
      manifestPaths.map(async (manifestPath) =>
        schema.parse(JSON.parse(await readFile(path.join(directory, manifestPath), 'utf8'))),
      ),
    );
  }

  return {
    directory,
    clips: await readManifests('clip.json', renderedClipSchema),
    episodes: await readManifests('episode.json', renderedEpisodeSchema),
  };
}
