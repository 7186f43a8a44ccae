import { isHeteronym } from '@cuebird/domain/dictionary/heteronyms';
import { createWordId, normalizeWordText } from '@cuebird/domain/dictionary/wordText';
import type { StudyLanguage } from '@cuebird/domain/languages';
import { and, getTableColumns, arrayOverlaps, eq, or } from 'drizzle-orm';
import { pick, uniq } from 'es-toolkit';

import type { Database } from '../database/connection';
import { words, type WordRow } from './tables';
import { equalsAny } from './wordQueries';

/** A possessive or a contracted verb, as in "Mia's" and "they'll". */
const CLITIC_PATTERN = /'(s|d|ll|re|ve|m)$/;

type MatchedWord = Pick<WordRow, 'id' | 'phonetic'>;

export interface WordMatch {
  /** The word whose headword is the text. */
  headwordMatch: MatchedWord | undefined;
  /** The commonest word of which the text is a form. */
  formMatch: MatchedWord | undefined;
}

/** Returns a function that gives the matches of each of texts, after one query for all of them. */
export async function createWordMatcher(
  database: Database,
  studyLanguage: StudyLanguage,
  texts: string[],
): Promise<(text: string) => WordMatch> {
  const forms = uniq(texts.map(normalizeWordText));
  const headwordIds = forms.map((form) => createWordId(studyLanguage, form));
  const rows = await database
    .select(pick(getTableColumns(words), ['id', 'phonetic', 'forms']))
    .from(words)
    .where(
      and(
        eq(words.studyLanguage, studyLanguage),
        or(
          equalsAny(words.id, headwordIds),
          forms.length > 0 ? arrayOverlaps(words.forms, forms) : undefined,
        ),
      ),
    )
    .orderBy(words.frequencyRank, words.id);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const rowsByForm = new Map(
    rows.toReversed().flatMap((row) => row.forms.map((form) => [form, row] as const)),
  );
  return (text) => ({
    headwordMatch: rowsById.get(createWordId(studyLanguage, text)),
    formMatch: rowsByForm.get(normalizeWordText(text)),
  });
}

/**
 * Returns the dictionary word that each text of a sentence denotes: "saw" finds "see". A Mandarin
 * character finds none if its entry in readings belongs to another word.
 */
export async function findWordIds(
  database: Database,
  studyLanguage: StudyLanguage,
  texts: string[],
  readings: (string | null | undefined)[] = [],
): Promise<(string | undefined)[]> {
  const stems = texts.map((text) => normalizeWordText(text).replace(CLITIC_PATTERN, ''));
  const matchText = await createWordMatcher(database, studyLanguage, [...texts, ...stems]);
  return texts.map((text, index) => {
    const word = [text, stems[index]]
      .map(matchText)
      .flatMap((match) => match.formMatch ?? match.headwordMatch ?? [])
      .at(0);
    const reading = studyLanguage === 'zh' && readings[index];
    return word && reading && isHeteronym(text, reading, word.phonetic) ? undefined : word?.id;
  });
}
