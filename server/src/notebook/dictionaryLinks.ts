import type { StudyLanguage } from '@cuebird/domain/languages';
import type { EntryState } from '@cuebird/domain/notebook/notebookEntry';

import type { Database } from '../database/connection';
import { filterStoredWordIds, findWordIds } from '../dictionary/wordLookup';

/** Clears each wordId from a device that names no word of studyLanguage. */
export async function removeInvalidWordIds(
  database: Database,
  studyLanguage: StudyLanguage,
  entries: EntryState[],
): Promise<EntryState[]> {
  const wordIds = entries.flatMap(({ wordId }) =>
    wordId?.startsWith(studyLanguage) ? wordId : [],
  );
  const storedIds = await filterStoredWordIds(database, wordIds);
  return entries.map((entry) =>
    entry.wordId && storedIds.has(entry.wordId) ? entry : { ...entry, wordId: null },
  );
}

/** Looks up the text of each entry that has no wordId. */
export async function addMissingWordIds(
  database: Database,
  studyLanguage: StudyLanguage,
  entries: EntryState[],
): Promise<EntryState[]> {
  const unlinkedEntries = entries.filter((entry) => entry.wordId === null);
  const texts = unlinkedEntries.map((entry) => entry.text);
  const readings = unlinkedEntries.map((entry) => entry.source?.lineWord.reading);
  const wordIds = await findWordIds(database, studyLanguage, texts, readings);
  const wordIdsByText = new Map(texts.map((text, index) => [text, wordIds[index]]));
  return entries.map((entry) =>
    entry.wordId ? entry : { ...entry, wordId: wordIdsByText.get(entry.text) ?? null },
  );
}
