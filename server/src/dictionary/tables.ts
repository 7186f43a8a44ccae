import type { Example, PartOfSpeech, Sense } from '@cuebird/domain/dictionary/word';
import type { LearningLanguage, StudyLanguage, Translations } from '@cuebird/domain/languages';
import { foreignKey, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { clipLines } from '../clips/tables';

/** One row for each study language and headword, shared by all books. Rows are never deleted. */
export const words = pgTable(
  'words',
  {
    id: text().primaryKey(),
    studyLanguage: text().$type<StudyLanguage>().notNull(),
    /** In English, the American spelling and pronunciation. */
    headword: text().notNull(),
    phonetic: text().notNull(),
    /** Null where the British value is the same. */
    britishHeadword: text(),
    britishPhonetic: text(),
    partOfSpeech: text().$type<PartOfSpeech>(),
    meaning: jsonb().$type<Translations>().notNull(),
    secondSense: jsonb().$type<Sense>(),
    example: jsonb().$type<Example>(),
    /** Lower is commoner. */
    frequencyRank: integer(),
    /** Normalized texts that denote this word: inflections, other spellings and scripts. */
    forms: text().array().notNull(),
    /** The normalized parts of the meaning, which find the word from another language. */
    glosses: text().array().notNull(),
    /** The British spelling, the reading in hiragana, or pinyin without tones. */
    searchKey: text(),
  },
  (table) => [
    index('words_id_prefix_index').on(table.id.op('text_pattern_ops')),
    index('words_search_key_prefix_index').on(table.searchKey.op('text_pattern_ops')),
    index().using('gin', table.forms),
    index().using('gin', table.glosses),
  ],
);
export type WordRow = typeof words.$inferSelect;

/** The first line of each public, free clip that says a word. */
export const wordScenes = pgTable(
  'word_scenes',
  {
    wordId: text()
      .notNull()
      .references(() => words.id),
    clipId: text().notNull(),
    lang: text().$type<LearningLanguage>().notNull(),
    lineIndex: integer().notNull(),
    wordIndex: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.wordId, table.clipId] }),
    index().on(table.clipId, table.lineIndex),
    foreignKey({
      columns: [table.clipId, table.lineIndex],
      foreignColumns: [clipLines.clipId, clipLines.index],
    }).onDelete('cascade'),
  ],
);
