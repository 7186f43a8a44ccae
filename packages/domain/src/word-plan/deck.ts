import { groupBy, union } from 'es-toolkit';
import { z } from 'zod';

import { wordSchema } from '../dictionary/word';
import { localDateSchema } from '../localDate';
import { wordBookSchema, type WordBook } from '../word-books/wordBook';
import type { PlanEvent } from './planEvent';
import { getProgressState, replayWordEvents, wordProgressSchema } from './wordProgress';

export const wordPlanSchema = z.object({
  bookId: z.string(),
  dailyCount: z.int(),
  /** The days that the book's remaining words take. */
  days: z.int(),
  startDate: localDateSchema,
  /** The finish date when the pace was last set, plus the days paused since. */
  targetFinishDate: localDateSchema,
  examDate: localDateSchema.nullable(),
  pausedDate: localDateSchema.nullable(),
});
export type WordPlan = z.infer<typeof wordPlanSchema>;

const deckCardSchema = z.object({
  word: wordSchema,
  progress: wordProgressSchema.nullable(),
  /** False for a review from an earlier book or from the notebook. */
  isInBook: z.boolean(),
});
export type DeckCard = z.infer<typeof deckCardSchema>;

/** Everything that a device needs to study today and the next days without a connection. */
export const deckSchema = z.object({
  plan: wordPlanSchema,
  book: wordBookSchema,
  skippedCount: z.int(),
  completedDates: z.array(localDateSchema),
  /** Element n is the number of words due n days after the requested date; 0 includes overdue. */
  scheduledReviewCounts: z.array(z.int()),
  /** Words answered today, words due soon, and the next new words in the order of study. */
  cards: z.array(deckCardSchema),
});
export type Deck = z.infer<typeof deckSchema>;

export function countRemainingWords(book: WordBook): number {
  return book.wordCount - book.learningCount - book.masteredCount;
}

function countBookCards(cards: DeckCard[], state: 'learning' | 'mastered'): number {
  return cards.filter(
    ({ progress, isInBook }) => isInBook && progress && getProgressState(progress) === state,
  ).length;
}

/** Returns the deck after events that the device recorded since it downloaded the deck. */
export function applyPlanEvents(deck: Deck, events: PlanEvent[]): Deck {
  const cardEvents = events.filter((event) => event.kind !== 'dayCompleted');
  const dayEvents = events.filter((event) => event.kind === 'dayCompleted');
  const eventsByWordId = groupBy(cardEvents, (event) => event.wordId);

  const cards = deck.cards.map((card) => {
    const wordEvents = eventsByWordId[card.word.id];
    return wordEvents ? { ...card, progress: replayWordEvents(wordEvents, card.progress) } : card;
  });
  const countChange = (state: 'learning' | 'mastered'): number =>
    countBookCards(cards, state) - countBookCards(deck.cards, state);

  return {
    ...deck,
    cards,
    book: {
      ...deck.book,
      learningCount: deck.book.learningCount + countChange('learning'),
      masteredCount: deck.book.masteredCount + countChange('mastered'),
    },
    completedDates: union(
      deck.completedDates,
      dayEvents.map((event) => event.localDate),
    ),
  };
}
