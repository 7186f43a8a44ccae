import type { Page } from '@cuebird/domain/api/pages';
import type { ListedWord } from '@cuebird/domain/dictionary/word';
import type { BookWordsQuery } from '@cuebird/domain/word-books/endpoints';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { Learner } from '../accounts/learners';
import type { Database } from '../database/connection';
import { convertToListedWord, isProgressOf, LISTED_WORD_COLUMNS } from '../dictionary/listedWords';
import { createSearchTerms, isFormOfWord, type SearchTerms } from '../dictionary/searchTerms';
import { words } from '../dictionary/tables';
import { createPage, decodeCursor } from '../http/cursors';
import { wordProgress } from '../word-plan/tables';
import { getWordBookInfo } from './bookQueries';
import { bookWords } from './tables';

const sortKeySchema = z.object({ matchRank: z.int32(), position: z.int32() });

/** Returns 0 for the word itself, 1 for a prefix match, 2 for any other match, and null for none. */
function rankMatch(terms: SearchTerms): SQL<number> {
  const { wordId: id, forms, searchKey, searchText } = bookWords;
  return sql`case
    when ${id} = ${terms.wordId} or ${isFormOfWord(terms, { id, forms, searchKey })} then 0
    when starts_with(${id}, ${terms.wordId}) or starts_with(${searchKey}, ${terms.reading}) then 1
    when strpos(${searchText}, ${terms.text}) > 0 then 2
  end`;
}

export async function listBookWords(
  database: Database,
  learner: Learner,
  bookId: string,
  query: BookWordsQuery,
): Promise<Page<ListedWord>> {
  const book = await getWordBookInfo(database, bookId);
  const after = decodeCursor(query.cursor, sortKeySchema) ?? { matchRank: 0, position: -1 };
  const terms = createSearchTerms(book.lang, query.search ?? '');
  const matchRank = terms ? rankMatch(terms) : sql<number>`0::integer`;
  const { wordId, position } = bookWords;

  // PostgreSQL drops this subquery's join when no state is asked for.
  const pageWords = database
    .select({ wordId, position, matchRank: matchRank.as('match_rank') })
    .from(bookWords)
    .leftJoin(wordProgress, isProgressOf(learner.id, wordId))
    .where(
      and(
        eq(bookWords.bookId, bookId),
        query.state && eq(LISTED_WORD_COLUMNS.state, query.state),
        terms
          ? sql`(${matchRank}, ${position}) > (${after.matchRank}, ${after.position})`
          : gt(position, after.position),
      ),
    )
    .orderBy((columns) => [columns.matchRank, position])
    .limit(query.limit + 1)
    .as('page_words');
  const rows = await database
    .select({
      matchRank: pageWords.matchRank,
      position: pageWords.position,
      ...LISTED_WORD_COLUMNS,
    })
    .from(pageWords)
    .innerJoin(words, eq(words.id, pageWords.wordId))
    .leftJoin(wordProgress, isProgressOf(learner.id, words.id))
    .orderBy((columns) => [columns.matchRank, columns.position]);
  return createPage(
    rows,
    query.limit,
    (row) => convertToListedWord(row, learner.learnLang),
    (row) => ({ matchRank: row.matchRank, position: row.position }),
  );
}
