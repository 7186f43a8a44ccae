import { createHeteronymId, isHeteronym } from '@cuebird/domain/dictionary/heteronyms';
import { createWordId, normalizeWordText } from '@cuebird/domain/dictionary/wordText';
import type { StudyLanguage } from '@cuebird/domain/languages';
import { and, arrayOverlaps, eq, getTableColumns, or } from 'drizzle-orm';
import { compact, pick, uniq } from 'es-toolkit';

import type { Database } from '../database/connection';
import { equalsAny } from './equalsAny';
import { words, type WordRow } from './tables';

/** A possessive or a contracted verb, as in "Mia's" and "they'll". */
const CLITIC_PATTERN = /'(s|d|ll|re|ve|m)$/;

type MatchedWord = Pick<WordRow, 'id' | 'headword' | 'phonetic'>;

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
    .select(pick(getTableColumns(words), ['id', 'headword', 'phonetic', 'forms']))
    .from(words)
    .where(
      and(
        eq(words.studyLanguage, studyLanguage),
        or(equalsAny(words.id, headwordIds), arrayOverlaps(words.forms, forms)),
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

/** English forms omit the texts that are usually words of their own; other languages' do not. */
function selectMatch(studyLanguage: StudyLanguage, match: WordMatch): MatchedWord | undefined {
  const { formMatch, headwordMatch } = match;
  return studyLanguage === 'en' ? (formMatch ?? headwordMatch) : (headwordMatch ?? formMatch);
}

/** Returns those of wordIds that the dictionary has. */
export async function filterStoredWordIds(
  database: Database,
  wordIds: string[],
): Promise<Set<string>> {
  if (wordIds.length === 0) return new Set();
  const rows = await database
    .select({ id: words.id })
    .from(words)
    .where(equalsAny(words.id, wordIds));
  return new Set(rows.map((row) => row.id));
}

/**
 * Returns the dictionary word that each text of a sentence denotes: "saw" finds "see". The entry
 * in readings tells the words of a Mandarin character apart.
 */
export async function findWordIds(
  database: Database,
  studyLanguage: StudyLanguage,
  texts: string[],
  readings: (string | null | undefined)[] = [],
): Promise<(string | undefined)[]> {
  if (texts.length === 0) return [];
  const stems = texts.map((text) => normalizeWordText(text).replace(CLITIC_PATTERN, ''));
  const matchText = await createWordMatcher(database, studyLanguage, [...texts, ...stems]);
  const matchedWords = texts.map((text, index) =>
    [text, stems[index]]
      .map(matchText)
      .map((match) => selectMatch(studyLanguage, match))
      .find(Boolean),
  );
  if (studyLanguage !== 'zh') return matchedWords.map((word) => word?.id);

  const wordIds = matchedWords.map((word, index) => {
    const reading = readings[index];
    return word && reading && isHeteronym(texts[index], reading, word.phonetic)
      ? createHeteronymId(createWordId('zh', word.headword), reading)
      : word?.id;
  });
  const storedIds = await filterStoredWordIds(database, uniq(compact(wordIds)));
  return wordIds.map((wordId) => (wordId && storedIds.has(wordId) ? wordId : undefined));
}
