import type { RenderedCatalogue, RenderedClip } from '@cuebird/content/catalogue/renderedCatalogue';
import { isNotNull } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { storeCatalogueFile } from '../catalogue/catalogueMedia';
import type { ServerContext } from '../context';
import { prepareLines } from '../scoring/prepareLines';
import { saveClip } from './clipChanges';
import { clips, series, type ClipRow } from './tables';

type MediaKeys = Pick<ClipRow, 'mediaKey' | 'coverKey' | 'backgroundKey'>;

async function storeClipMedia(
  context: ServerContext,
  catalogue: RenderedCatalogue,
  clip: RenderedClip,
): Promise<MediaKeys> {
  const storeFile = (relativePath: string): Promise<string> =>
    storeCatalogueFile(context.mediaStore, catalogue, clip, relativePath);
  return {
    mediaKey: await storeFile(clip.mediaFile),
    coverKey: await storeFile(clip.coverFile),
    backgroundKey: clip.backgroundFile && (await storeFile(clip.backgroundFile)),
  };
}

async function saveCatalogueClip(
  context: ServerContext,
  clip: RenderedClip,
  mediaKeys: MediaKeys,
): Promise<void> {
  const lines = await prepareLines(context.textPreparer, clip.lines, clip.lang);
  const columns = {
    ...omit(clip, ['lines', 'series', 'mediaFile', 'coverFile', 'backgroundFile']),
    ...mediaKeys,
    status: 'approved' as const,
    seriesId: clip.series?.id ?? null,
    episodeNumber: clip.series?.episodeNumber ?? null,
  };
  await context.database.transaction(async (transaction) => {
    if (clip.series) {
      const seriesColumns = { ...omit(clip.series, ['episodeNumber']), lang: clip.lang };
      await transaction
        .insert(series)
        .values(seriesColumns)
        .onConflictDoUpdate({ target: series.id, set: seriesColumns });
    }
    await saveClip(context, transaction, columns, lines);
  });
}

export async function importClips(
  context: ServerContext,
  catalogue: RenderedCatalogue,
): Promise<void> {
  const storedClips = await context.database
    .select({ id: clips.id, contentHash: clips.contentHash })
    .from(clips)
    .where(isNotNull(clips.contentHash));
  const storedHashes = new Map(storedClips.map((clip) => [clip.id, clip.contentHash]));
  for (const clip of catalogue.clips) {
    // Also for an unchanged clip: the media store can be newer than the database.
    const mediaKeys = await storeClipMedia(context, catalogue, clip);
    if (storedHashes.get(clip.id) !== clip.contentHash)
      await saveCatalogueClip(context, clip, mediaKeys);
  }
}
