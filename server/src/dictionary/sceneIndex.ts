import {
  getStudyLanguage,
  LEARNING_LANGUAGES,
  type LearningLanguage,
} from '@cuebird/domain/languages';
import { and, eq } from 'drizzle-orm';
import { chunk, uniqBy } from 'es-toolkit';

import { clipLines, clips } from '../clips/tables';
import type { Database } from '../database/connection';
import { wordScenes } from './tables';
import { findWordIds } from './wordLookup';
import { equalsAny } from './wordQueries';

const INSERT_BATCH_SIZE = 2000;

async function indexLanguage(
  transaction: Database,
  lang: LearningLanguage,
  clipIds: string[] | undefined,
): Promise<void> {
  const lines = await transaction
    .select({ clipId: clipLines.clipId, lineIndex: clipLines.index, words: clipLines.words })
    .from(clipLines)
    .innerJoin(clips, eq(clips.id, clipLines.clipId))
    .where(
      and(
        eq(clips.lang, lang),
        eq(clips.status, 'approved'),
        eq(clips.membersOnly, false),
        clipIds && equalsAny(clips.id, clipIds),
      ),
    )
    .orderBy(clipLines.index);
  if (lines.length === 0) return;

  const occurrences = lines.flatMap(({ words, ...line }) =>
    words.map(({ baseForm, reading }, wordIndex) => ({
      ...line,
      lang,
      wordIndex,
      baseForm,
      reading,
    })),
  );
  const baseForms = occurrences.map(({ baseForm }) => baseForm);
  const readings = occurrences.map(({ reading }) => reading);
  const wordIds = await findWordIds(transaction, getStudyLanguage(lang), baseForms, readings);
  const scenes = occurrences.flatMap((occurrence, index) => {
    const wordId = wordIds[index];
    return wordId ? { ...occurrence, wordId } : [];
  });
  const firstScenes = uniqBy(scenes, ({ clipId, wordId }) => `${clipId}/${wordId}`);
  for (const batch of chunk(firstScenes, INSERT_BATCH_SIZE)) {
    await transaction.insert(wordScenes).values(batch).onConflictDoNothing();
  }
}

/** Rebuilds the scenes of clipIds, or of every clip. Only public, free clips have scenes. */
export async function indexScenes(transaction: Database, clipIds?: string[]): Promise<void> {
  await transaction.delete(wordScenes).where(clipIds && equalsAny(wordScenes.clipId, clipIds));
  for (const lang of LEARNING_LANGUAGES) await indexLanguage(transaction, lang, clipIds);
}
