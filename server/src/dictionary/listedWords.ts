import type { ListedWord, WordState } from '@cuebird/domain/dictionary/word';
import type { LearningLanguage } from '@cuebird/domain/languages';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';

import { wordProgress } from '../word-plan/tables';
import { convertToWordSummary, WORD_SUMMARY_COLUMNS, type WordSummaryRow } from './wordQueries';

/** For a query of words that left-joins wordProgress on isProgressOf. */
export const LISTED_WORD_COLUMNS = {
  ...WORD_SUMMARY_COLUMNS,
  state: sql<WordState>`coalesce(${wordProgress.state}, 'new')`,
};

export function isProgressOf(userId: string, wordIdColumn: Column): SQL | undefined {
  return and(eq(wordProgress.userId, userId), eq(wordProgress.wordId, wordIdColumn));
}

export function convertToListedWord(
  row: WordSummaryRow & { state: WordState },
  lang: LearningLanguage,
): ListedWord {
  return { state: row.state, ...convertToWordSummary(row, lang) };
}
