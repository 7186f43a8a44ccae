import { splitGlosses } from '@cuebird/domain/dictionary/searchKeys';
import type { ListedWord } from '@cuebird/domain/dictionary/word';
import { getStudyLanguage } from '@cuebird/domain/languages';
import { and, arrayOverlaps, eq, like, notLike, or, sql } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import type { Database } from '../database/connection';
import { wordProgress } from '../word-plan/tables';
import { convertToListedWord, isProgressOf, LISTED_WORD_COLUMNS } from './listedWords';
import { createSearchTerms, isFormOfWord } from './searchTerms';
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
  const terms = createSearchTerms(getStudyLanguage(learner.learnLang), searchText);
  if (!terms) return [];
  const { studyLanguage, text, wordId, reading } = terms;
  const isForm = isFormOfWord(terms, words);
  const isGloss = arrayOverlaps(words.glosses, [text, ...splitGlosses({ en: text })]);
  const matchRank = sql`case
    when ${words.id} = ${wordId} or ${words.headword} = ${text} then 0
    when ${words.searchKey} = ${reading} or ${isGloss} then 1
    when ${isForm} then 2
    else 3
  end`;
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
    .orderBy(matchRank, words.frequencyRank, words.id)
    .limit(MAX_RESULT_COUNT);
  return rows.map((row) => convertToListedWord(row, learner.learnLang));
}
