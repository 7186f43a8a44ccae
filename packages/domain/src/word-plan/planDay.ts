import type { LocalDate } from '../localDate';
import { buildDayQueue, type DayQueue } from './dayQueue';
import { countRemainingWords, type Deck, type WordPlan } from './deck';
import { calculateSchedule, type BookPosition, type Schedule } from './schedule';

/** A word plan as it stands on one day. */
export interface PlanDay {
  deck: Deck;
  position: BookPosition;
  queue: DayQueue;
  schedule: Schedule;
  status: 'paused' | 'notStarted' | 'inProgress' | 'dayDone' | 'bookDone';
}

function getStatus(deck: Deck, queue: DayQueue): PlanDay['status'] {
  if (deck.plan.pausedDate) return 'paused';
  if (queue.leftCount > 0) return queue.answeredCards.length > 0 ? 'inProgress' : 'notStarted';
  return countRemainingWords(deck.book) > 0 ? 'dayDone' : 'bookDone';
}

export function buildPlanDay(deck: Deck, today: LocalDate): PlanDay {
  const queue = buildDayQueue(deck, today);
  const position = {
    today,
    remainingWordCount: countRemainingWords(deck.book),
    learnedTodayCount: queue.learnedCount,
  };
  const schedule = calculateSchedule(deck.plan, position, deck.completedDates);
  return { deck, position, queue, schedule, status: getStatus(deck, queue) };
}

export type DayState = 'done' | 'today' | 'missed' | 'paused' | 'upcoming' | 'unplanned';

function isPausedOn({ pausedDate, pastPauses }: WordPlan, date: LocalDate): boolean {
  if (pausedDate && date >= pausedDate) return true;
  return pastPauses.some((pause) => date >= pause.pausedDate && date < pause.resumedDate);
}

export function getWordDayState({ deck, position, schedule }: PlanDay, date: LocalDate): DayState {
  const { startDate } = deck.plan;
  if (deck.completedDates.includes(date)) return 'done';
  if (date < startDate || date > schedule.finishDate) return 'unplanned';
  if (date > position.today) return 'upcoming';
  if (isPausedOn(deck.plan, date)) return 'paused';
  if (date === position.today) return 'today';
  // After the last new word, a day may have had no card at all.
  return position.remainingWordCount > 0 ? 'missed' : 'unplanned';
}
