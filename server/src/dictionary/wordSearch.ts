import { foldReading, splitGlosses } from '@cuebird/domain/dictionary/searchKeys';
import type { ListedWord } from '@cuebird/domain/dictionary/word';
import { createWordId, normalizeWordText } from '@cuebird/domain/dictionary/wordText';
import { getStudyLanguage } from '@cuebird/domain/languages';
import { and, arrayOverlaps, desc, eq, like, notLike, or, sql } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import type { Database } from '../database/connection';
import { wordProgress } from '../word-plan/tables';
import { convertToListedWord, isProgressOf, LISTED_WORD_COLUMNS } from './listedWords';
import { VARIANT_ID_SUFFIX } from './sources/entry';
import { words } from './tables';

const MAX_RESULT_COUNT = 30;

function createPrefixPattern(text: string): string {
  return `${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/**
 * Searches the whole dictionary by the start of a headword or reading, by an inflected form, and
 * by a gloss in another language. Exact matches come first, then the commonest words.
 */
export async function searchWords(
  database: Database,
  learner: Learner,
  searchText: string,
): Promise<ListedWord[]> {
  const search = normalizeWordText(searchText);
  if (!search) return [];
  const studyLanguage = getStudyLanguage(learner.learnLang);
  const wordId = createWordId(studyLanguage, search);
  const reading = foldReading(studyLanguage, search) || search;
  const isForm = arrayOverlaps(words.forms, [search]);
  const isGloss = arrayOverlaps(words.glosses, [search, ...splitGlosses({ en: search })]);
  const rows = await database
    .select(LISTED_WORD_COLUMNS)
    .from(words)
    .leftJoin(wordProgress, isProgressOf(learner.id, words.id))
    .where(
      and(
        eq(words.studyLanguage, studyLanguage),
        notLike(words.id, `%${VARIANT_ID_SUFFIX}`),
        or(
          like(words.id, createPrefixPattern(wordId)),
          like(words.searchKey, createPrefixPattern(reading)),
          isForm,
          isGloss,
        ),
      ),
    )
    .orderBy(
      desc(eq(words.id, wordId)),
      desc(sql`(${isForm} or ${isGloss} or ${words.searchKey} = ${reading}) is true`),
      words.frequencyRank,
      words.id,
    )
    .limit(MAX_RESULT_COUNT);
  return rows.map((row) => convertToListedWord(row, learner.learnLang));
}
