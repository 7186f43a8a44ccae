import { listPossibleBaseForms } from '@cuebird/domain/dictionary/japaneseInflections';
import { foldReading } from '@cuebird/domain/dictionary/searchKeys';
import { createWordId, normalizeWordText } from '@cuebird/domain/dictionary/wordText';
import type { StudyLanguage } from '@cuebird/domain/languages';
import { arrayOverlaps, or, type Column, type SQL } from 'drizzle-orm';

import { equalsAny } from './equalsAny';

/** A search text in each of the forms in which the dictionary stores words. */
export interface SearchTerms {
  studyLanguage: StudyLanguage;
  text: string;
  wordId: string;
  reading: string;
}

/** Returns null when searchText has no letter or digit. */
export function createSearchTerms(
  studyLanguage: StudyLanguage,
  searchText: string,
): SearchTerms | null {
  const text = normalizeWordText(searchText);
  if (!text) return null;
  const reading = foldReading(studyLanguage, text) || text;
  return { studyLanguage, text, reading, wordId: createWordId(studyLanguage, text) };
}

/** Returns a condition that holds when the search is an inflection or another spelling of a word. */
export function isFormOfWord(
  { studyLanguage, text, reading }: SearchTerms,
  columns: Record<'id' | 'forms' | 'searchKey', Column>,
): SQL | undefined {
  // English inflections are stored; Japanese has too many for that.
  const baseForms = studyLanguage === 'ja' ? listPossibleBaseForms(reading) : [];
  if (baseForms.length === 0) return arrayOverlaps(columns.forms, [text]);
  const baseFormIds = baseForms.map((baseForm) => createWordId(studyLanguage, baseForm));
  return or(
    arrayOverlaps(columns.forms, [text, ...baseForms]),
    equalsAny(columns.id, baseFormIds),
    equalsAny(columns.searchKey, baseForms),
  );
}
