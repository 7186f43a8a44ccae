import { loadCatalogue } from '@cuebird/content/catalogue/loadCatalogue';
import type { RenderedCatalogue } from '@cuebird/content/catalogue/renderedCatalogue';

import type { ServerContext } from '../context';
import { runWithSetupLock } from '../database/migrate';
import { indexClipsWithoutScenes } from '../dictionary/sceneIndex';

/** Loads all content concurrently. catalogueDirectory defaults to the starter catalogue. */
export async function importContent(
  context: ServerContext,
  catalogueDirectory?: string,
): Promise<RenderedCatalogue> {
  const catalogue = await loadCatalogue(catalogueDirectory);
  await runWithSetupLock(context, async () => {
    const imports = context.features.map((feature) => feature.importContent?.(context, catalogue));
    // The lock is held until every import has ended, also when one fails.
    await Promise.all(imports).finally(() => Promise.allSettled(imports));
    // Scenes join clips to words, which were imported side by side.
    await indexClipsWithoutScenes(context.database);
  });
  return catalogue;
}
