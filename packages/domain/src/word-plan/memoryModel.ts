import { fsrs, Rating } from 'ts-fsrs';

export const GRADES = ['forgot', 'unsure', 'gotIt'] as const;
export type Grade = (typeof GRADES)[number];

/** A word is due at this probability of recall, which gives first intervals of 1 and 3 days. */
export const TARGET_RETENTION = 0.89;

const FSRS_RATINGS = { forgot: Rating.Again, unsure: Rating.Hard, gotIt: Rating.Good } as const;
const scheduler = fsrs({ request_retention: TARGET_RETENTION });

/** The FSRS memory state of one word. */
export interface Memory {
  /** Days until the probability of recall falls to 90%. */
  stability: number;
  difficulty: number;
}

/** Returns the memory state after an answer. memory is null for the first answer. */
export function updateMemory(memory: Memory | null, elapsedDays: number, grade: Grade): Memory {
  return scheduler.next_state(memory, elapsedDays, FSRS_RATINGS[grade]);
}

/** Returns the whole days until the next review, at least 1. */
export function calculateIntervalDays(memory: Memory): number {
  return scheduler.next_interval(memory.stability, 0);
}
