import { foldReading, splitGlosses } from '@cuebird/domain/dictionary/searchKeys';
import { normalizeWordText } from '@cuebird/domain/dictionary/wordText';
import type { StudyLanguage } from '@cuebird/domain/languages';
import { chunk, uniq } from 'es-toolkit';

import type { DictionaryEntry } from './sources/entry';
import type { words } from './tables';

const BATCH_SIZE = 5000;
const MAX_GLOSS_LENGTH = 24;

function convertToRow(
  studyLanguage: StudyLanguage,
  entry: DictionaryEntry,
): typeof words.$inferInsert {
  const isEnglish = studyLanguage === 'en';
  const searchText = isEnglish ? entry.britishHeadword : entry.phonetic;
  // An English definition is a description, which nobody would type to find the word.
  const glosses = splitGlosses(isEnglish ? { zh: entry.meaning.zh } : entry.meaning);
  return {
    studyLanguage,
    glosses: glosses.filter((gloss) => gloss.length <= MAX_GLOSS_LENGTH),
    searchKey: searchText ? foldReading(studyLanguage, searchText) : null,
    ...entry,
    forms: uniq(entry.forms.map(normalizeWordText)),
  };
}

/**
 * Returns entries as JSON arrays of rows, for saveWords. JSON text passes between threads and into
 * PostgreSQL several times faster than objects and separate parameters do.
 */
export function serializeWords(studyLanguage: StudyLanguage, entries: DictionaryEntry[]): string[] {
  return chunk(entries, BATCH_SIZE).map((batch) =>
    JSON.stringify(batch.map((entry) => convertToRow(studyLanguage, entry))),
  );
}
