import { loadCatalogue } from '@cuebird/content/catalogue/loadCatalogue';
import type { RenderedCatalogue } from '@cuebird/content/catalogue/renderedCatalogue';

import type { ServerContext } from '../context';
import { runWithSetupLock } from '../database/migrate';

/** Loads each feature's content. catalogueDirectory defaults to the starter catalogue. */
export async function importContent(
  context: ServerContext,
  catalogueDirectory?: string,
): Promise<RenderedCatalogue> {
  const catalogue = await loadCatalogue(catalogueDirectory);
  await runWithSetupLock(context, async () => {
    for (const feature of context.features) await feature.importContent?.(context, catalogue);
  });
  return catalogue;
}
