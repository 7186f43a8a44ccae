import { union } from 'es-toolkit';
import { z } from 'zod';

import { wordSchema } from '../dictionary/word';
import { localDateSchema } from '../localDate';
import { wordBookSchema, type WordBook } from '../word-books/wordBook';
import { getProgressState, wordProgressSchema } from './wordProgress';

const pauseSchema = z.object({ pausedDate: localDateSchema, resumedDate: localDateSchema });
export type Pause = z.infer<typeof pauseSchema>;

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
  /** A deck that version 1.0.0 stored on a device lacks this. */
  pastPauses: z.array(pauseSchema).default([]),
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

/** The cards of today alone, or also those of the next days. */
export const deckScopeSchema = z.enum(['today', 'offlineDays']);
export type DeckScope = z.infer<typeof deckScopeSchema>;

export function countRemainingWords(book: WordBook): number {
  return book.wordCount - book.learningCount - book.masteredCount;
}

function countBookCards(cards: DeckCard[], state: 'learning' | 'mastered'): number {
  return cards.filter(
    ({ progress, isInBook }) => isInBook && progress && getProgressState(progress) === state,
  ).length;
}

export const deckChangesSchema = z.object({
  progressByWordId: z.record(z.string(), wordProgressSchema.nullable()),
  completedDates: z.array(localDateSchema),
});
/** What a device recorded after it downloaded its deck. */
export type DeckChanges = z.infer<typeof deckChangesSchema>;

/** A change that the deck already contains has no further effect. */
export function applyDeckChanges(deck: Deck, changes: DeckChanges): Deck {
  const cards = deck.cards.map((card) => {
    const progress = changes.progressByWordId[card.word.id];
    return progress === undefined ? card : { ...card, progress };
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
    completedDates: union(deck.completedDates, changes.completedDates),
  };
}
