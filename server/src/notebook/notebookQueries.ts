import type { StudyLanguage } from '@cuebird/domain/languages';
import type { EntryState, Notebook, SourceMedia } from '@cuebird/domain/notebook/notebookEntry';
import { and, desc, eq, getTableColumns, or, type SQL } from 'drizzle-orm';
import { omit, pick, uniq } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import { isClipLocked, isClipVisible } from '../clips/clipAccess';
import { clips } from '../clips/tables';
import type { ServerContext } from '../context';
import { equalsAny } from '../dictionary/equalsAny';
import { loadWordsWithoutScenes } from '../dictionary/wordQueries';
import { episodes } from '../listen/tables';
import { signMediaUrl, signOptionalMediaUrl } from '../media/mediaUrls';
import { addMissingWordIds } from './dictionaryLinks';
import { notebookEntries } from './tables';

export const ENTRY_STATE_COLUMNS = omit(getTableColumns(notebookEntries), [
  'userId',
  'studyLanguage',
  'normalizedText',
]);

export function isEntryOf(userId: string, studyLanguage: StudyLanguage): SQL | undefined {
  return and(eq(notebookEntries.userId, userId), eq(notebookEntries.studyLanguage, studyLanguage));
}

export function isCurrentEntryOf(userId: string, studyLanguage: StudyLanguage): SQL | undefined {
  return and(isEntryOf(userId, studyLanguage), eq(notebookEntries.isDeleted, false));
}

function listSourceIds(entries: EntryState[], kind: SourceMedia['kind']): string[] {
  return uniq(entries.flatMap(({ source }) => (source?.kind === kind ? source.id : [])));
}

// A device can name any source, so both loaders check access.

async function loadClipMedia(
  context: ServerContext,
  learner: Learner,
  clipIds: string[],
): Promise<SourceMedia[]> {
  const rows = await context.database.select().from(clips).where(equalsAny(clips.id, clipIds));
  return rows.flatMap((clip) => {
    if (!clip.mediaKey || !isClipVisible(clip, learner) || isClipLocked(clip, learner)) return [];
    return {
      kind: 'clip',
      ...pick(clip, ['id', 'title']),
      mediaUrl: signMediaUrl(context, clip.mediaKey),
      coverUrl: signOptionalMediaUrl(context, clip.coverKey),
      aspectRatio: clip.width / clip.height,
    };
  });
}

async function loadEpisodeMedia(
  context: ServerContext,
  learner: Learner,
  episodeIds: string[],
): Promise<SourceMedia[]> {
  const rows = await context.database
    .select(pick(getTableColumns(episodes), ['id', 'title', 'mediaKey']))
    .from(episodes)
    .where(
      and(
        equalsAny(episodes.id, episodeIds),
        or(eq(episodes.status, 'approved'), eq(episodes.ownerId, learner.id)),
        learner.isMember ? undefined : eq(episodes.membersOnly, false),
      ),
    );
  return rows.map(({ mediaKey, ...episode }) => ({
    kind: 'episode',
    ...episode,
    mediaUrl: signMediaUrl(context, mediaKey),
    coverUrl: null,
    aspectRatio: null,
  }));
}

/** Adds the dictionary words and the playable sources to entries. */
export async function describeEntries(
  context: ServerContext,
  learner: Learner,
  entries: EntryState[],
): Promise<Notebook> {
  const wordIds = entries.flatMap((entry) => entry.wordId ?? []);
  const [words, clipMedia, episodeMedia] = await Promise.all([
    loadWordsWithoutScenes(context.database, learner.learnLang, wordIds),
    loadClipMedia(context, learner, listSourceIds(entries, 'clip')),
    loadEpisodeMedia(context, learner, listSourceIds(entries, 'episode')),
  ]);
  const wordsById = new Map(words.map((word) => [word.id, word]));
  return {
    items: entries.map((entry) => ({ word: wordsById.get(entry.wordId ?? '') ?? null, ...entry })),
    media: [...clipMedia, ...episodeMedia],
  };
}

export async function getNotebook(
  context: ServerContext,
  learner: Learner,
  studyLanguage: StudyLanguage,
): Promise<Notebook> {
  const entries = await context.database
    .select(ENTRY_STATE_COLUMNS)
    .from(notebookEntries)
    .where(isCurrentEntryOf(learner.id, studyLanguage))
    .orderBy(desc(notebookEntries.addedAtMs));
  // The dictionary may have gained a word since its entry was added.
  const linkedEntries = await addMissingWordIds(context.database, studyLanguage, entries);
  return describeEntries(context, learner, linkedEntries);
}
