import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import { addDays, countDaysBetween, localDateSchema, type LocalDate } from '../localDate';
import { calculateIntervalDays, updateMemory, type Grade, type Memory } from './memoryModel';
import type { WordEvent } from './planEvent';

/** A word is mastered when it is expected to last three weeks without a review. */
const MASTERED_STABILITY_DAYS = 21;

export const wordProgressSchema = z.object({
  /** The day on which the word counted as new; null when the learner already knew it. */
  learnedDate: localDateSchema.nullable(),
  /** The last day on which the word counted as a review. */
  reviewedDate: localDateSchema.nullable(),
  forgottenDate: localDateSchema.nullable(),
  answeredDate: localDateSchema,
  answeredAtMs: z.int(),
  /** Null when the word is retired as already known. */
  dueDate: localDateSchema.nullable(),
  /** True when the quick check retired the word. */
  isSkipped: z.boolean(),
  /** The FSRS memory state. Both values are 0 in a retired word. */
  stability: z.number(),
  difficulty: z.number(),
});
export type WordProgress = z.infer<typeof wordProgressSchema>;

type EventTime = Pick<WordEvent, 'localDate' | 'occurredAt'>;

/** A word without progress is new. */
export function getProgressState(progress: WordProgress): 'learning' | 'mastered' {
  const isMastered = progress.dueDate === null || progress.stability >= MASTERED_STABILITY_DAYS;
  return isMastered ? 'mastered' : 'learning';
}

/**
 * Returns the progress of one word after its events, or null when it is new.
 * The result does not depend on the order in which devices delivered the events.
 */
export function replayWordEvents(
  events: WordEvent[],
  initialProgress: WordProgress | null = null,
): WordProgress | null {
  const undoneEventIds = new Set(
    events.filter((event) => event.kind === 'undo').map((event) => event.undoneEventId),
  );
  const effectiveEvents = events.filter((event) => !undoneEventIds.has(event.id));
  return sortBy(effectiveEvents, [(event) => Date.parse(event.occurredAt), 'id']).reduce(
    applyWordEvent,
    initialProgress,
  );
}

/** Returns the days until a word would be due after grade, or null when it would stay retired. */
export function previewIntervalDays(
  progress: WordProgress | null,
  grade: Grade,
  today: LocalDate,
): number | null {
  const { dueDate } = applyGrade(progress, grade, { localDate: today, occurredAt: today });
  return dueDate === null ? null : countDaysBetween(today, dueDate);
}

function applyWordEvent(progress: WordProgress | null, event: WordEvent): WordProgress | null {
  switch (event.kind) {
    case 'undo':
      return progress;
    case 'reset':
      return null;
    case 'known':
      return retireWord(progress, event);
    case 'skipped':
      return progress ?? { ...retireWord(null, event), isSkipped: true };
    case 'missedInTest':
      return progress && applyTestMiss(progress, event.localDate);
    default:
      return applyGrade(progress, event.kind, event);
  }
}

function retireWord(progress: WordProgress | null, time: EventTime): WordProgress {
  return {
    learnedDate: null,
    reviewedDate: null,
    forgottenDate: null,
    ...progress,
    answeredDate: time.localDate,
    answeredAtMs: Date.parse(time.occurredAt),
    dueDate: null,
    isSkipped: false,
    stability: 0,
    difficulty: 0,
  };
}

function calculateMemory(progress: WordProgress | null, grade: Grade, date: LocalDate): Memory {
  if (!progress?.dueDate) return updateMemory(null, 0, grade);
  // After travel to the west, date can precede answeredDate.
  const elapsedDays = Math.max(countDaysBetween(progress.answeredDate, date), 0);
  return updateMemory(progress, elapsedDays, grade);
}

/** True when the word is retired or was already recalled on date, as on a second device. */
function isAlreadyRecalled({ dueDate, answeredDate }: WordProgress, date: LocalDate): boolean {
  return dueDate === null || (answeredDate >= date && dueDate > answeredDate);
}

function applyGrade(progress: WordProgress | null, grade: Grade, time: EventTime): WordProgress {
  const { localDate } = time;
  const isForgotten = grade === 'forgot';
  if (progress && !isForgotten && isAlreadyRecalled(progress, localDate)) return progress;

  const memory = calculateMemory(progress, grade, localDate);
  const isReview = progress !== null && progress.answeredDate < localDate;
  return {
    ...memory,
    learnedDate: progress ? progress.learnedDate : localDate,
    reviewedDate: isReview ? localDate : (progress?.reviewedDate ?? null),
    forgottenDate: isForgotten ? localDate : (progress?.forgottenDate ?? null),
    answeredDate: localDate,
    answeredAtMs: Date.parse(time.occurredAt),
    dueDate: isForgotten ? localDate : addDays(localDate, calculateIntervalDays(memory)),
    isSkipped: false,
  };
}

/** Weakens the memory and makes the word due by the next day. It counts as no card answer. */
function applyTestMiss(progress: WordProgress, date: LocalDate): WordProgress {
  const nextDate = addDays(date, 1);
  const dueDate = progress.dueDate && progress.dueDate < nextDate ? progress.dueDate : nextDate;
  return { ...progress, ...calculateMemory(progress, 'forgot', date), dueDate, isSkipped: false };
}
