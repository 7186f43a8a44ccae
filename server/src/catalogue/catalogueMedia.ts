import { createReadStream } from 'node:fs';
import path from 'node:path';

import type { RenderedCatalogue } from '@cuebird/content/catalogue/renderedCatalogue';

import type { MediaStore } from '../media/mediaStore';

/** Copies a file of a catalogue item into mediaStore, unless it is there, and returns its key. */
export async function storeCatalogueFile(
  mediaStore: MediaStore,
  catalogue: RenderedCatalogue,
  item: { id: string; contentHash: string },
  relativePath: string,
): Promise<string> {
  const key = `catalogue/${item.id}/${item.contentHash}/${path.basename(relativePath)}`;
  if ((await mediaStore.getSize(key)) === null) {
    await mediaStore.writeFile(key, createReadStream(path.join(catalogue.directory, relativePath)));
  }
  return key;
}
