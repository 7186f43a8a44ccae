import { foldReading, splitGlosses } from '@cuebird/domain/dictionary/searchKeys';
import { normalizeWordText } from '@cuebird/domain/dictionary/wordText';
import type { StudyLanguage } from '@cuebird/domain/languages';
import { getTableColumns, sql } from 'drizzle-orm';
import { chunk, mapValues, omit, snakeCase, uniq } from 'es-toolkit';

import type { Database } from '../database/connection';
import type { DictionaryEntry } from './sources/entry';
import { words } from './tables';

const INSERT_BATCH_SIZE = 5000;
const MAX_GLOSS_LENGTH = 24;
const COLUMNS = getTableColumns(words);
const RECORD_TYPE = Object.entries(COLUMNS)
  .map(([name, column]) => `"${name}" ${column.getSQLType()}`)
  .join(', ');

function convertToRow(
  studyLanguage: StudyLanguage,
  entry: DictionaryEntry,
): typeof words.$inferInsert {
  const isEnglish = studyLanguage === 'en';
  const searchText = isEnglish ? entry.britishHeadword : entry.phonetic;
  // An English definition is a description, which nobody would type to find the word.
  const glosses = splitGlosses(isEnglish ? { zh: entry.meaning.zh } : entry.meaning);
  return {
    ...entry,
    studyLanguage,
    forms: uniq(entry.forms.map(normalizeWordText)),
    glosses: glosses.filter((gloss) => gloss.length <= MAX_GLOSS_LENGTH),
    searchKey: searchText ? foldReading(studyLanguage, searchText) : null,
  };
}

/** Inserts entries, replacing the stored words with the same ids. */
export async function saveWords(
  transaction: Database,
  studyLanguage: StudyLanguage,
  entries: DictionaryEntry[],
): Promise<void> {
  for (const batch of chunk(entries, INSERT_BATCH_SIZE)) {
    // One JSON parameter is several times faster to build and send than a parameter a value.
    const rows = JSON.stringify(batch.map((entry) => convertToRow(studyLanguage, entry)));
    await transaction
      .insert(words)
      .select(sql`select * from jsonb_to_recordset(${rows}::jsonb) as (${sql.raw(RECORD_TYPE)})`)
      .onConflictDoUpdate({
        target: words.id,
        set: mapValues(omit(COLUMNS, ['id']), (_column, name) =>
          sql.raw(`excluded.${snakeCase(name)}`),
        ),
      });
  }
}
