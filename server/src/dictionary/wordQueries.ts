import type { Example, Word, WordSummary } from '@cuebird/domain/dictionary/word';
import type { LearningLanguage } from '@cuebird/domain/languages';
import { getTableColumns } from 'drizzle-orm';
import { capitalize, escapeRegExp, pick } from 'es-toolkit';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { equalsAny } from './equalsAny';
import { loadScenes } from './sceneQueries';
import { words, type WordRow } from './tables';

const SUMMARY_COLUMN_NAMES = [
  'id',
  'headword',
  'phonetic',
  'britishHeadword',
  'britishPhonetic',
  'partOfSpeech',
  'meaning',
] as const;
export const WORD_SUMMARY_COLUMNS = pick(getTableColumns(words), SUMMARY_COLUMN_NAMES);
export type WordSummaryRow = Pick<WordRow, (typeof SUMMARY_COLUMN_NAMES)[number]>;

/** Returns the word with the spelling and pronunciation of lang. */
export function convertToWordSummary(row: WordSummaryRow, lang: LearningLanguage): WordSummary {
  const isBritish = lang === 'en-GB';
  return {
    id: row.id,
    headword: (isBritish && row.britishHeadword) || row.headword,
    phonetic: (isBritish && row.britishPhonetic) || row.phonetic,
    partOfSpeech: row.partOfSpeech,
    meaning: row.meaning,
  };
}

/** Examples are stored with the American spelling of their headword. */
function respellExample({
  example,
  headword,
  britishHeadword,
}: Pick<WordRow, 'example' | 'headword' | 'britishHeadword'>): Example | null {
  if (!example || !britishHeadword) return example;
  const headwordPattern = new RegExp(`\\b${escapeRegExp(headword)}(?=s?\\b)`, 'gi');
  const text = example.text.replace(headwordPattern, (match) =>
    match === headword ? britishHeadword : capitalize(britishHeadword),
  );
  return { ...example, text };
}

/** Returns the words in the order of wordIds, in the accent of lang. Unknown ids are left out. */
export async function loadWordsWithoutScenes(
  database: Database,
  lang: LearningLanguage,
  wordIds: string[],
): Promise<Omit<Word, 'scene'>[]> {
  const rows = await database
    .select({ ...WORD_SUMMARY_COLUMNS, secondSense: words.secondSense, example: words.example })
    .from(words)
    .where(equalsAny(words.id, wordIds));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return wordIds
    .flatMap((wordId) => rowsById.get(wordId) ?? [])
    .map((row) => ({
      secondSense: row.secondSense ?? undefined,
      example: lang === 'en-GB' ? respellExample(row) : row.example,
      ...convertToWordSummary(row, lang),
    }));
}

/** Returns the words in the order of wordIds, in the learner's accent and with their scenes. */
export async function loadWords(
  context: ServerContext,
  { learnLang }: { learnLang: LearningLanguage },
  wordIds: string[],
): Promise<Word[]> {
  const [loadedWords, scenes] = await Promise.all([
    loadWordsWithoutScenes(context.database, learnLang, wordIds),
    loadScenes(context, learnLang, wordIds),
  ]);
  return loadedWords.map((word) => ({ scene: scenes.get(word.id) ?? null, ...word }));
}
