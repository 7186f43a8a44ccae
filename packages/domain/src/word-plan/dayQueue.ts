import { clamp, sortBy } from 'es-toolkit';

import type { LocalDate } from '../localDate';
import { countRemainingWords, type Deck, type DeckCard } from './deck';
import { getReviewLimit } from './pace';
import type { WordProgress } from './wordProgress';

/** A forgotten word returns after this many other cards, or sooner when no other is left. */
export const RETRY_GAP_CARD_COUNT = 5;

interface StartedCard extends DeckCard {
  progress: WordProgress;
}

export interface DayQueue {
  newCards: DeckCard[];
  reviewCards: StartedCard[];
  /** Words forgotten today and not yet recalled, the earliest first. */
  retryCards: StartedCard[];
  answeredCards: StartedCard[];
  learnedCount: number;
  reviewedCount: number;
  /** Exceeds the length of newCards when the downloaded deck has run out. */
  newLeftCount: number;
  /** Cards recalled today, and cards still to recall. */
  doneCount: number;
  leftCount: number;
}

/**
 * Returns what is left to study on today. Earlier days never enlarge it.
 * extraNewCount is the number of new words that the learner asked for beyond dailyCount.
 */
export function buildDayQueue(deck: Deck, today: LocalDate, extraNewCount = 0): DayQueue {
  const { dailyCount } = deck.plan;
  const startedCards = deck.cards.filter((card): card is StartedCard => card.progress !== null);
  const answeredCards = startedCards.filter(({ progress }) => progress.answeredDate >= today);
  const learnedCount = answeredCards.filter(
    ({ progress, isInBook }) => isInBook && progress.learnedDate === today,
  ).length;
  const reviewedCount = answeredCards.filter(
    ({ progress }) => progress.reviewedDate === today,
  ).length;

  const isDue = ({ progress }: StartedCard): boolean =>
    progress.dueDate !== null && progress.dueDate <= today;
  const retryCards = sortBy(answeredCards.filter(isDue), [(card) => card.progress.answeredAtMs]);
  const dueCards = startedCards.filter((card) => isDue(card) && card.progress.answeredDate < today);
  const reviewLeftCount = Math.max(getReviewLimit(dailyCount) - reviewedCount, 0);
  const reviewCards = sortByRecallProbability(dueCards, today).slice(0, reviewLeftCount);

  const newLeftCount = clamp(
    dailyCount + extraNewCount - learnedCount,
    0,
    countRemainingWords(deck.book),
  );
  const newCards = deck.cards
    .filter((card) => card.isInBook && card.progress === null)
    .slice(0, newLeftCount);

  return {
    newCards,
    reviewCards,
    retryCards,
    answeredCards,
    learnedCount,
    reviewedCount,
    newLeftCount,
    doneCount: Math.max(learnedCount + reviewedCount - retryCards.length, 0),
    leftCount: newLeftCount + reviewCards.length + retryCards.length,
  };
}

/** In FSRS the probability of recall falls as elapsed time divided by stability grows. */
function sortByRecallProbability(cards: StartedCard[], today: LocalDate): StartedCard[] {
  const todayMs = Date.parse(today);
  return cards
    .map((card) => {
      const elapsedMs = todayMs - Date.parse(card.progress.answeredDate);
      return { card, decay: elapsedMs / card.progress.stability };
    })
    .sort((first, second) => second.decay - first.decay)
    .map(({ card }) => card);
}

/** Reviews come before new words, and a forgotten word interrupts both once its gap has passed. */
export function selectNextCard(queue: DayQueue): DeckCard | null {
  const retryCard = queue.retryCards.at(0);
  if (retryCard && countLaterAnswers(queue, retryCard) >= RETRY_GAP_CARD_COUNT) return retryCard;
  return queue.reviewCards.at(0) ?? queue.newCards.at(0) ?? retryCard ?? null;
}

function countLaterAnswers(queue: DayQueue, { progress }: StartedCard): number {
  return queue.answeredCards.filter((card) => card.progress.answeredAtMs > progress.answeredAtMs)
    .length;
}

export function isDayComplete(queue: DayQueue): boolean {
  return queue.leftCount === 0 && queue.answeredCards.length > 0;
}

/** Returns the share of the day's cards that is done, from 0 to 1. */
export function getDayProgress({ doneCount, leftCount }: DayQueue): number {
  return leftCount === 0 ? 1 : doneCount / (doneCount + leftCount);
}
