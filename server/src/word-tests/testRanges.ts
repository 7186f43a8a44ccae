import { getStudyLanguage } from '@cuebird/domain/languages';
import { gradeTest } from '@cuebird/domain/word-tests/grading';
import type { RangeSize, TestRange } from '@cuebird/domain/word-tests/wordTest';
import { and, count, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import type { Database } from '../database/connection';
import { isProgressOf } from '../dictionary/listedWords';
import { hasScene } from '../dictionary/sceneQueries';
import { words } from '../dictionary/tables';
import { isCurrentEntryOf } from '../notebook/notebookQueries';
import { notebookEntries } from '../notebook/tables';
import { getWordBookInfo } from '../word-books/bookQueries';
import { bookWords } from '../word-books/tables';
import { wordPlans, wordProgress } from '../word-plan/tables';
import { getWordTest } from './testQueries';

/** Returns a condition on the words table that holds for the words of range. */
async function createRangeCondition(
  database: Database,
  learner: Learner,
  range: TestRange,
): Promise<SQL | undefined> {
  const studyLanguage = getStudyLanguage(learner.learnLang);
  const isOneOf = (wordIds: SQLWrapper | string[]): SQL | undefined =>
    and(eq(words.studyLanguage, studyLanguage), inArray(words.id, wordIds));
  const bookWordIds = database.select({ wordId: bookWords.wordId }).from(bookWords);
  switch (range.kind) {
    case 'book': {
      const book = await getWordBookInfo(database, range.bookId);
      return isOneOf(bookWordIds.where(eq(bookWords.bookId, book.id)));
    }
    case 'plan':
      return isOneOf(
        bookWordIds
          .innerJoin(wordPlans, eq(wordPlans.bookId, bookWords.bookId))
          .innerJoin(wordProgress, isProgressOf(learner.id, bookWords.wordId))
          .where(eq(wordPlans.userId, learner.id)),
      );
    case 'notebook':
      return isOneOf(
        database
          .select({ wordId: notebookEntries.wordId })
          .from(notebookEntries)
          .where(isCurrentEntryOf(learner.id, studyLanguage)),
      );
    case 'missed': {
      const test = await getWordTest(database, learner.id, range.testId);
      const misses = test.answers ? gradeTest(test, test.answers).misses : [];
      return isOneOf(misses.map(({ question }) => question.word.id));
    }
  }
}

export async function getRangeSize(
  database: Database,
  learner: Learner,
  range: TestRange,
): Promise<RangeSize> {
  const [size] = await database
    .select({
      wordCount: count(),
      sceneWordCount: count(sql`nullif(${hasScene(words.id, learner.learnLang)}, false)`),
    })
    .from(words)
    .where(await createRangeCondition(database, learner, range));
  return size;
}

/** Returns the ids of up to wordCount random words of range. */
export async function drawWordIds(
  database: Database,
  learner: Learner,
  range: TestRange,
  { wordCount, needsScene }: { wordCount: number; needsScene: boolean },
): Promise<string[]> {
  const rows = await database
    .select({ id: words.id })
    .from(words)
    .where(
      and(
        await createRangeCondition(database, learner, range),
        needsScene ? hasScene(words.id, learner.learnLang) : undefined,
      ),
    )
    .orderBy(sql`random()`)
    .limit(wordCount);
  return rows.map((row) => row.id);
}
