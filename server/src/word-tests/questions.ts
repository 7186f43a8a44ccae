import type { Word, WordSummary } from '@cuebird/domain/dictionary/word';
import { getStudyLanguage, type LearningLanguage } from '@cuebird/domain/languages';
import { selectDistractors } from '@cuebird/domain/word-tests/distractors';
import type { NewWordTest } from '@cuebird/domain/word-tests/endpoints';
import { foldSpelling } from '@cuebird/domain/word-tests/grading';
import type { Question, QuestionType, TestRange } from '@cuebird/domain/word-tests/wordTest';
import { eq, gte, inArray, sql } from 'drizzle-orm';
import { compact, minBy, omit, shuffle, uniq } from 'es-toolkit';

import type { Database } from '../database/connection';
import { equalsAny } from '../dictionary/equalsAny';
import { words } from '../dictionary/tables';
import { convertToWordSummary, WORD_SUMMARY_COLUMNS } from '../dictionary/wordQueries';
import { bookWords, wordBooks } from '../word-books/tables';

const CANDIDATE_COUNT = 500;

/** Draws from the range's own book when it is large enough, so that options share one level. */
async function drawDistractorCandidates(
  database: Database,
  lang: LearningLanguage,
  range: TestRange,
): Promise<WordSummary[]> {
  const books = await database
    .select({ id: wordBooks.id, isLarge: gte(wordBooks.wordCount, CANDIDATE_COUNT) })
    .from(wordBooks)
    .where(eq(wordBooks.lang, getStudyLanguage(lang)))
    .orderBy(wordBooks.sortOrder);
  const largeBooks = books.filter((book) => book.isLarge);
  const book =
    largeBooks.find(({ id }) => range.kind === 'book' && id === range.bookId) ?? largeBooks.at(0);
  const candidateIds = database
    .select({ wordId: bookWords.wordId })
    .from(bookWords)
    .where(equalsAny(bookWords.bookId, book ? [book.id] : books.map(({ id }) => id)))
    .orderBy(sql`random()`)
    .limit(CANDIDATE_COUNT);
  const rows = await database
    .select(WORD_SUMMARY_COLUMNS)
    .from(words)
    .where(inArray(words.id, candidateIds));
  return rows.map((row) => convertToWordSummary(row, lang));
}

/** Returns, by word id, what a spelling question accepts: both spellings, or the reading. */
async function loadSpellings(
  database: Database,
  lang: LearningLanguage,
  wordIds: string[],
): Promise<Map<string, string[]>> {
  const studyLanguage = getStudyLanguage(lang);
  const rows = await database
    .select(WORD_SUMMARY_COLUMNS)
    .from(words)
    .where(equalsAny(words.id, wordIds));
  return new Map(
    rows.map((row) => {
      const { headword, phonetic } = convertToWordSummary(row, lang);
      const texts =
        studyLanguage === 'en' ? [headword, row.headword, row.britishHeadword ?? ''] : [phonetic];
      return [row.id, uniq(compact(texts.map((text) => foldSpelling(studyLanguage, text))))];
    }),
  );
}

/** Returns one question for each word, in random order and with the types evenly mixed. */
export async function createQuestions(
  database: Database,
  lang: LearningLanguage,
  testWords: Word[],
  { settings, hasVoice }: NewWordTest,
): Promise<Question[]> {
  const wordIds = testWords.map((word) => word.id);
  const [candidates, spellingsByWordId] = await Promise.all([
    drawDistractorCandidates(database, lang, settings.range),
    loadSpellings(database, lang, wordIds),
  ]);
  const typeCounts: Record<QuestionType, number> = { meaning: 0, spelling: 0, listening: 0 };

  const questions = testWords.map((testWord): Question => {
    const spellings = spellingsByWordId.get(testWord.id) ?? [];
    const isPossible = {
      meaning: true,
      spelling: spellings.length > 0,
      listening: hasVoice || testWord.scene !== null,
    };
    const possibleTypes = settings.types.filter((each) => isPossible[each]);
    const type = minBy(possibleTypes, (each) => typeCounts[each]) ?? 'meaning';
    typeCounts[type]++;

    const word = { ...testWord, scene: type === 'listening' ? testWord.scene : null };
    if (type === 'spelling') return { type, word, spellings };
    const answer = omit(word, ['scene', 'example', 'secondSense']);
    return { type, word, options: shuffle([answer, ...selectDistractors(word, candidates)]) };
  });
  return shuffle(questions);
}
