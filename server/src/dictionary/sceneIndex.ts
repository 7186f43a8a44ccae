import { getStudyLanguage } from '@cuebird/domain/languages';
import { and, getTableColumns, eq } from 'drizzle-orm';
import { pick, uniqBy } from 'es-toolkit';

import { clipLines, clips, type ClipRow } from '../clips/tables';
import type { Database } from '../database/connection';
import { wordScenes } from './tables';
import { findWordIds } from './wordLookup';
import { equalsAny } from './wordQueries';

async function indexClip(database: Database, clip: Pick<ClipRow, 'id' | 'lang'>): Promise<void> {
  const lines = await database
    .select(pick(getTableColumns(clipLines), ['index', 'words']))
    .from(clipLines)
    .where(eq(clipLines.clipId, clip.id))
    .orderBy(clipLines.index);
  const occurrences = lines.flatMap((line) =>
    line.words.map((word, wordIndex) => ({ word, lineIndex: line.index, wordIndex })),
  );
  const baseForms = occurrences.map(({ word }) => word.baseForm);
  const wordIds = await findWordIds(database, getStudyLanguage(clip.lang), baseForms);
  const scenes = occurrences.flatMap(({ lineIndex, wordIndex }, index) => {
    const wordId = wordIds[index];
    return wordId ? { wordId, clipId: clip.id, lang: clip.lang, lineIndex, wordIndex } : [];
  });
  if (scenes.length > 0) {
    await database.insert(wordScenes).values(uniqBy(scenes, (scene) => scene.wordId));
  }
}

/** Rebuilds the scenes of clipIds, or of every clip. Only public, free clips have scenes. */
export async function indexScenes(transaction: Database, clipIds?: string[]): Promise<void> {
  await transaction.delete(wordScenes).where(clipIds && equalsAny(wordScenes.clipId, clipIds));
  const publicClips = await transaction
    .select(pick(getTableColumns(clips), ['id', 'lang']))
    .from(clips)
    .where(
      and(
        eq(clips.status, 'approved'),
        eq(clips.membersOnly, false),
        clipIds && equalsAny(clips.id, clipIds),
      ),
    );
  for (const clip of publicClips) await indexClip(transaction, clip);
}
