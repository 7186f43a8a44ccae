import {
  getStudyLanguage,
  LEARNING_LANGUAGES,
  type LearningLanguage,
  type StudyLanguage,
} from '@cuebird/domain/languages';
import { and, eq, notExists, type SQL } from 'drizzle-orm';
import { chunk, uniqBy } from 'es-toolkit';

import { clipLines, clips } from '../clips/tables';
import type { Database } from '../database/connection';
import { equalsAny } from './equalsAny';
import { wordScenes } from './tables';
import { findWordIds } from './wordLookup';

const CLIP_BATCH_SIZE = 200;
const INSERT_BATCH_SIZE = 2000;

async function insertScenes(
  transaction: Database,
  lang: LearningLanguage,
  clipIds: string[],
): Promise<void> {
  const lines = await transaction
    .select({ clipId: clipLines.clipId, lineIndex: clipLines.index, words: clipLines.words })
    .from(clipLines)
    .where(equalsAny(clipLines.clipId, clipIds))
    .orderBy(clipLines.index);
  const occurrences = lines.flatMap(({ clipId, lineIndex, words }) =>
    words.map(({ baseForm, reading }, wordIndex) => ({
      clipId,
      lineIndex,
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
    return wordId ? { wordId, ...occurrence } : [];
  });
  const firstScenes = uniqBy(scenes, ({ clipId, wordId }) => `${clipId}/${wordId}`);
  for (const batch of chunk(firstScenes, INSERT_BATCH_SIZE)) {
    await transaction.insert(wordScenes).values(batch).onConflictDoNothing();
  }
}

/** Only public, free clips have scenes. */
async function indexMatchingClips(transaction: Database, condition?: SQL): Promise<void> {
  const matchingClips = await transaction
    .select({ id: clips.id, lang: clips.lang })
    .from(clips)
    .where(and(eq(clips.status, 'approved'), eq(clips.membersOnly, false), condition));
  for (const lang of LEARNING_LANGUAGES) {
    const clipIds = matchingClips.filter((clip) => clip.lang === lang).map((clip) => clip.id);
    for (const batch of chunk(clipIds, CLIP_BATCH_SIZE)) {
      await insertScenes(transaction, lang, batch);
    }
  }
}

/** Rebuilds the scenes of clipIds, or of every clip. */
export async function indexScenes(transaction: Database, clipIds?: string[]): Promise<void> {
  await transaction.delete(wordScenes).where(clipIds && equalsAny(wordScenes.clipId, clipIds));
  await indexMatchingClips(transaction, clipIds && equalsAny(clips.id, clipIds));
}

export async function deleteScenes(
  transaction: Database,
  studyLanguage: StudyLanguage,
): Promise<void> {
  const langs = LEARNING_LANGUAGES.filter((lang) => getStudyLanguage(lang) === studyLanguage);
  await transaction.delete(wordScenes).where(equalsAny(wordScenes.lang, langs));
}

/** Indexes the clips that were stored before their language's current dictionary. */
export async function indexClipsWithoutScenes(database: Database): Promise<void> {
  const clipScenes = database.select().from(wordScenes).where(eq(wordScenes.clipId, clips.id));
  await database.transaction((transaction) =>
    indexMatchingClips(transaction, notExists(clipScenes)),
  );
}
