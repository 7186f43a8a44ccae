import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import {
  renderedClipSchema,
  renderedEpisodeSchema,
  type RenderedCatalogue,
} from './renderedCatalogue';

export const STARTER_CATALOGUE_DIRECTORY = path.resolve(import.meta.dirname, '../rendered');

async function readManifest<Manifest>(
  filePath: string,
  schema: z.ZodType<Manifest>,
): Promise<Manifest> {
  const text = new TextDecoder().decode(await readFile(filePath));
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${filePath} is not a valid manifest:\n${reason}`, { cause: error });
  }
}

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
      manifestPaths.map((manifestPath) => readManifest(path.join(directory, manifestPath), schema)),
    );
  }

  return {
    directory,
    clips: await readManifests('clip.json', renderedClipSchema),
    episodes: await readManifests('episode.json', renderedEpisodeSchema),
  };
}
