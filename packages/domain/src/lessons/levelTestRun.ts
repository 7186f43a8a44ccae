import { z } from 'zod';

import { LEVEL_TEST_DURATION_MS, levelTestAnswerSchema, levelTestItemSchema } from './levelTest';

/** A level test in progress. It is plain JSON, so that the app can save every step. */
export const levelTestRunSchema = z.object({
  id: z.uuid(),
  items: z.array(levelTestItemSchema),
  answers: z.array(levelTestAnswerSchema),
  /** The option of the current item that is selected but not yet confirmed. */
  selectedIndex: z.int().nullable(),
  elapsedMs: z.int(),
});
export type LevelTestRun = z.infer<typeof levelTestRunSchema>;

export type LevelTestRunEvent =
  | { type: 'selected'; optionIndex: number }
  | { type: 'answered'; optionIndex: number | null }
  | { type: 'timePassed'; durationMs: number };

export function startRun(test: Pick<LevelTestRun, 'id' | 'items'>): LevelTestRun {
  return { ...test, answers: [], selectedIndex: null, elapsedMs: 0 };
}

export function getRemainingMs(run: LevelTestRun): number {
  return LEVEL_TEST_DURATION_MS - run.elapsedMs;
}

export function isRunFinished(run: LevelTestRun): boolean {
  return run.answers.length === run.items.length || getRemainingMs(run) === 0;
}

function addAnswer(run: LevelTestRun, optionIndex: number | null): LevelTestRun {
  const answers = [...run.answers, { optionIndex, elapsedMs: run.elapsedMs }];
  return { ...run, answers, selectedIndex: null };
}

/** An option that is selected when the time runs out counts as the answer. */
export function reduceRun(run: LevelTestRun, event: LevelTestRunEvent): LevelTestRun {
  if (isRunFinished(run)) return run;
  if (event.type === 'selected') return { ...run, selectedIndex: event.optionIndex };
  if (event.type === 'answered') return addAnswer(run, event.optionIndex);

  const elapsedMs = Math.min(LEVEL_TEST_DURATION_MS, run.elapsedMs + Math.round(event.durationMs));
  const keepsSelection = elapsedMs === LEVEL_TEST_DURATION_MS && run.selectedIndex !== null;
  return keepsSelection
    ? addAnswer({ ...run, elapsedMs }, run.selectedIndex)
    : { ...run, elapsedMs };
}
