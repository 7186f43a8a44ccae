import type { Example, Word, WordScene, WordSummary } from '@cuebird/domain/dictionary/word';
import type { LearningLanguage } from '@cuebird/domain/languages';
import {
  and,
  getTableColumns,
  desc,
  eq,
  exists,
  isNull,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { capitalize, escapeRegExp, pick } from 'es-toolkit';

import { clipLines, clips } from '../clips/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { signMediaUrl, signOptionalMediaUrl } from '../media/mediaUrls';
import { words, wordScenes, type WordRow } from './tables';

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

/** Like inArray, but sends one array parameter, so that it takes any number of values. */
export function equalsAny(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)}::text[])`;
}

/** Returns the word with the spelling and pronunciation of lang. */
export function convertToWordSummary(row: WordSummaryRow, lang: LearningLanguage): WordSummary {
  const isBritish = lang === 'en-GB';
  return {
    ...pick(row, ['id', 'partOfSpeech', 'meaning']),
    headword: (isBritish && row.britishHeadword) || row.headword,
    phonetic: (isBritish && row.britishPhonetic) || row.phonetic,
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

/** Returns a condition that holds when a clip in lang says the word. */
export function hasScene(wordIdColumn: Column, lang: LearningLanguage): SQL {
  return exists(
    new QueryBuilder({ casing: 'snake_case' })
      .select({ wordId: wordScenes.wordId })
      .from(wordScenes)
      .where(and(eq(wordScenes.wordId, wordIdColumn), eq(wordScenes.lang, lang))),
  );
}

/** Prefers catalogue clips to uploads, then clips made for teaching words, and songs least. */
async function loadScenes(
  context: ServerContext,
  lang: LearningLanguage,
  wordIds: string[],
): Promise<Map<string, WordScene>> {
  const bestScenes = context.database
    .selectDistinctOn(
      [wordScenes.wordId],
      pick(getTableColumns(wordScenes), ['wordId', 'clipId', 'lineIndex', 'wordIndex']),
    )
    .from(wordScenes)
    .innerJoin(clips, eq(clips.id, wordScenes.clipId))
    .where(and(equalsAny(wordScenes.wordId, wordIds), eq(wordScenes.lang, lang)))
    .orderBy(
      wordScenes.wordId,
      desc(isNull(clips.ownerId)),
      desc(eq(clips.kind, 'vocab')),
      eq(clips.kind, 'song'),
      clips.sortOrder,
    )
    .as('best_scenes');
  const rows = await context.database
    .select({
      scene: { wordId: bestScenes.wordId, wordIndex: bestScenes.wordIndex },
      clip: pick(getTableColumns(clips), [
        'id',
        'title',
        'mediaKey',
        'coverKey',
        'width',
        'height',
      ]),
      line: pick(getTableColumns(clipLines), [
        'index',
        'startMs',
        'endMs',
        'text',
        'translations',
        'words',
      ]),
    })
    .from(bestScenes)
    .innerJoin(clips, eq(clips.id, bestScenes.clipId))
    .innerJoin(
      clipLines,
      and(eq(clipLines.clipId, bestScenes.clipId), eq(clipLines.index, bestScenes.lineIndex)),
    );
  const scenes = new Map<string, WordScene>();
  for (const { scene, clip, line } of rows) {
    if (!clip.mediaKey) continue;
    scenes.set(scene.wordId, {
      ...pick(line, ['startMs', 'endMs', 'text', 'translations']),
      clipId: clip.id,
      clipTitle: clip.title,
      mediaUrl: signMediaUrl(context, clip.mediaKey),
      coverUrl: signOptionalMediaUrl(context, clip.coverKey),
      aspectRatio: clip.width / clip.height,
      lineIndex: line.index,
      lineWord: line.words[scene.wordIndex],
    });
  }
  return scenes;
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
      ...convertToWordSummary(row, lang),
      secondSense: row.secondSense ?? undefined,
      example: lang === 'en-GB' ? respellExample(row) : row.example,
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
  return loadedWords.map((word) => ({ ...word, scene: scenes.get(word.id) ?? null }));
}
