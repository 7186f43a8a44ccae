import { foldReading } from '@cuebird/domain/dictionary/searchKeys';
import {
  MAX_HEADWORD_LENGTH,
  PARTS_OF_SPEECH,
  type PartOfSpeech,
} from '@cuebird/domain/dictionary/word';
import { createWordId } from '@cuebird/domain/dictionary/wordText';
import type { StudyLanguage, Translations } from '@cuebird/domain/languages';
import { formatSyllable, parsePinyin } from '@cuebird/scorer/text/mandarin/pinyin';
import { compact } from 'es-toolkit';
import { isKana } from 'wanakana';

import type { Database } from '../database/connection';
import { PARTS_OF_SPEECH_BY_MARK } from '../dictionary/sources/english/chineseGlosses';
import type { DictionaryEntry } from '../dictionary/sources/entry';
import { createWordMatcher, type WordMatch } from '../dictionary/wordLookup';
import type { WordListRow } from './wordListFile';

export type ResolvedRow = { row: WordListRow } & (
  | { kind: 'stored'; wordId: string }
  | { kind: 'new'; wordId: string; entry: DictionaryEntry }
  | { kind: 'unusable'; reason: string }
);

const HEADWORD_PATTERNS: Record<StudyLanguage, RegExp> = {
  en: /^[\p{Script=Latin}\P{L}]+$/u,
  ja: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u,
  zh: /^(?!.*[\p{Script=Hiragana}\p{Script=Katakana}]).*\p{Script=Han}/u,
};

/** Files each text under the language that it is written in. */
function sortByLanguage(...texts: string[]): Translations {
  const isChinese = (text: string): boolean =>
    (text.match(/\p{Script=Han}/gu)?.length ?? 0) * 4 >= (text.match(/[a-z]/gi)?.length ?? 1);
  return Object.fromEntries(compact(texts).map((text) => [isChinese(text) ? 'zh' : 'en', text]));
}

/** Reads the first of "noun", "n.", "adj-na" or "v5u; vi". */
function parsePartOfSpeech(text: string): PartOfSpeech | null {
  const mark = /[a-z]+/.exec(text.toLowerCase())?.[0] ?? '';
  return (
    PARTS_OF_SPEECH.find((each) => [mark, PARTS_OF_SPEECH_BY_MARK[mark]].includes(each)) ?? null
  );
}

function formatReading(studyLanguage: StudyLanguage, { headword, reading }: WordListRow): string {
  if (studyLanguage === 'zh') return parsePinyin(reading)?.map(formatSyllable).join(' ') ?? '';
  if (studyLanguage === 'ja') return reading || (isKana(headword) ? headword : '');
  return reading.replace(/^[/[]|[/\]]$/g, '');
}

function createEntry(studyLanguage: StudyLanguage, row: WordListRow, id: string): DictionaryEntry {
  return {
    id,
    headword: row.headword,
    phonetic: formatReading(studyLanguage, row),
    partOfSpeech: parsePartOfSpeech(row.partOfSpeech),
    meaning: sortByLanguage(row.otherMeaning, row.meaning),
    example: row.example
      ? { text: row.example, translations: sortByLanguage(row.exampleTranslation) }
      : undefined,
    forms: [],
  };
}

function resolveRow(
  studyLanguage: StudyLanguage,
  row: WordListRow,
  { headwordMatch, formMatch }: WordMatch,
): ResolvedRow {
  if (!HEADWORD_PATTERNS[studyLanguage].test(row.headword)) {
    return { row, kind: 'unusable', reason: `not in language ${studyLanguage}` };
  }
  const hasMeaning = Boolean(row.meaning || row.otherMeaning);
  // Kana can spell several unrelated words, so the file's own meaning is the safer one.
  const trustsForms = !hasMeaning || !isKana(row.headword);
  const match = headwordMatch ?? (trustsForms ? formMatch : undefined);
  const reading = foldReading(studyLanguage, row.reading);
  const isHomograph =
    studyLanguage !== 'en' &&
    hasMeaning &&
    reading !== '' &&
    match !== undefined &&
    reading !== foldReading(studyLanguage, match.phonetic);
  if (match && !isHomograph) return { row, kind: 'stored', wordId: match.id };
  if (!hasMeaning) {
    return { row, kind: 'unusable', reason: 'no meaning in the file or the dictionary' };
  }
  const idText = headwordMatch ? `${row.headword}/${reading}` : row.headword;
  const wordId = createWordId(studyLanguage, idText.slice(0, MAX_HEADWORD_LENGTH));
  return { row, kind: 'new', wordId, entry: createEntry(studyLanguage, row, wordId) };
}

/** Finds each row's dictionary word. A word that the dictionary lacks is made from the row. */
export async function resolveRows(
  database: Database,
  studyLanguage: StudyLanguage,
  rows: WordListRow[],
): Promise<ResolvedRow[]> {
  const headwords = rows.map((row) => row.headword);
  const matchText = await createWordMatcher(database, studyLanguage, headwords);
  const newEntriesById = new Map<string, DictionaryEntry>();
  return rows.map((row) => {
    const match = matchText(row.headword);
    match.headwordMatch ??= newEntriesById.get(createWordId(studyLanguage, row.headword));
    const resolvedRow = resolveRow(studyLanguage, row, match);
    if (resolvedRow.kind === 'new') newEntriesById.set(resolvedRow.wordId, resolvedRow.entry);
    return resolvedRow;
  });
}
