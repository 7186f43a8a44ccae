import { foldReading } from '@cuebird/domain/dictionary/searchKeys';
import { getStudyLanguage } from '@cuebird/domain/languages';
import type { ClipStatus } from '@cuebird/domain/clips/clip';
import { eq, inArray } from 'drizzle-orm';
import { chunk, difference } from 'es-toolkit';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { enqueueMediaDeletion } from '../media/jobs';
import type { PreparedLine } from '../scoring/prepareLines';
import { normalizeSearchText } from './searchText';
import { clipLines, clips, series } from './tables';

const LINE_INSERT_BATCH_SIZE = 500;

export type ClipColumns = Omit<typeof clips.$inferInsert, 'lineCount' | 'searchText'>;

function listMediaKeys(clip: ClipColumns): (string | null)[] {
  return [clip.mediaKey ?? null, clip.coverKey ?? null, clip.backgroundKey ?? null];
}

async function notifyFeatures(
  context: ServerContext,
  transaction: Database,
  clipIds: string[],
): Promise<void> {
  for (const feature of context.features)
    await feature.afterClipsChanged?.(context, transaction, clipIds);
}

async function createSearchText(
  transaction: Database,
  clip: ClipColumns,
  lines: PreparedLine[],
): Promise<string> {
  const seriesRows = clip.seriesId
    ? await transaction.select().from(series).where(eq(series.id, clip.seriesId))
    : [];
  const titles = [clip, ...seriesRows].flatMap((item) => [
    item.title,
    ...Object.values(item.titleTranslations ?? {}),
  ]);
  const lineTexts = lines.flatMap((line) => [
    line.text,
    foldReading(getStudyLanguage(clip.lang), line.words.map((word) => word.reading).join('')),
    ...Object.values(line.translations),
  ]);
  return normalizeSearchText([...titles, ...(clip.tags ?? []), ...lineTexts].join(' '));
}

/** Inserts or replaces a clip and its lines, and deletes the media that it no longer uses. */
export async function saveClip(
  context: ServerContext,
  transaction: Database,
  clip: ClipColumns,
  lines: PreparedLine[],
): Promise<void> {
  const previousRows = await transaction.select().from(clips).where(eq(clips.id, clip.id));
  const columns = {
    ...clip,
    lineCount: lines.length,
    searchText: await createSearchText(transaction, clip, lines),
  };
  const [savedClip] = await transaction
    .insert(clips)
    .values(columns)
    .onConflictDoUpdate({ target: clips.id, set: columns })
    .returning();
  await transaction.delete(clipLines).where(eq(clipLines.clipId, clip.id));
  for (const batch of chunk(lines, LINE_INSERT_BATCH_SIZE)) {
    await transaction.insert(clipLines).values(batch.map((line) => ({ ...line, clipId: clip.id })));
  }
  await enqueueMediaDeletion(
    transaction,
    difference(previousRows.flatMap(listMediaKeys), listMediaKeys(savedClip)),
  );
  await notifyFeatures(context, transaction, [clip.id]);
}

export async function setClipStatus(
  context: ServerContext,
  transaction: Database,
  clipIds: string[],
  status: Exclude<ClipStatus, 'deleted'>,
): Promise<void> {
  await transaction.update(clips).set({ status }).where(inArray(clips.id, clipIds));
  await notifyFeatures(context, transaction, clipIds);
}

/** Deletes the clips' media and lines. The rows stay, so that works on them keep their reports. */
export async function deleteClips(
  context: ServerContext,
  transaction: Database,
  clipIds: string[],
): Promise<void> {
  const deletedClips = await transaction.select().from(clips).where(inArray(clips.id, clipIds));
  await enqueueMediaDeletion(transaction, deletedClips.flatMap(listMediaKeys));
  await transaction.delete(clipLines).where(inArray(clipLines.clipId, clipIds));
  await transaction
    .update(clips)
    .set({
      status: 'deleted',
      ownerId: null,
      mediaKey: null,
      coverKey: null,
      backgroundKey: null,
      searchText: '',
    })
    .where(inArray(clips.id, clipIds));
  await notifyFeatures(context, transaction, clipIds);
}
