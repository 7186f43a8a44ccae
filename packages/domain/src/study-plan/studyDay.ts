import { sum, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { activityEventSchema, STUDY_MODULES, type StudyModule } from '../activity/endpoints';
import { localDateSchema } from '../localDate';
import { studyPlanSchema, type StudyPlan } from './studyPlan';

const MS_PER_MINUTE = 60_000;

/** The relative share of the day's minutes that each chosen module gets. */
const MODULE_WEIGHTS: Record<StudyModule, number> = {
  words: 3,
  alphabet: 2,
  pronunciation: 3,
  grammar: 2,
  phonics: 2,
};

const activeDurationsSchema = z.partialRecord(activityEventSchema.shape.kind, z.int());
/** Active milliseconds by kind of activity. */
type ActiveDurations = z.infer<typeof activeDurationsSchema>;

export const studyDaySchema = z.object({
  date: localDateSchema,
  /** The plan that was in effect on date. */
  plan: studyPlanSchema.nullable(),
  durations: activeDurationsSchema,
});
export type StudyDay = z.infer<typeof studyDaySchema>;

interface MinuteProgress {
  targetMin: number;
  doneMin: number;
  done: boolean;
}

export interface Task extends MinuteProgress {
  module: StudyModule;
}

function convertToWholeMinutes(durationMs: number): number {
  return Math.floor(durationMs / MS_PER_MINUTE);
}

export function countActiveMinutes(durations: ActiveDurations): number {
  return convertToWholeMinutes(sum(Object.values(durations)));
}

export function measureProgress(durationMs: number, targetMin: number): MinuteProgress {
  const doneMin = convertToWholeMinutes(durationMs);
  return { targetMin, doneMin, done: doneMin >= targetMin };
}

/** Every kind of activity counts toward the day, also listening and modules outside the plan. */
export function measureDay(plan: StudyPlan, durations: ActiveDurations): MinuteProgress {
  return measureProgress(sum(Object.values(durations)), plan.dailyMinutes);
}

/** Returns one task for each module of the plan. Their targets add up to dailyMinutes. */
export function buildTasks(plan: StudyPlan, durations: ActiveDurations = {}): Task[] {
  const modules = STUDY_MODULES.filter((module) => plan.modules.includes(module));
  const sumWeights = (moduleCount: number): number =>
    sumBy(modules.slice(0, moduleCount), (module) => MODULE_WEIGHTS[module]);
  // Rounding the running total, instead of each share, keeps the sum exact.
  const sumTargets = (moduleCount: number): number =>
    Math.round((plan.dailyMinutes * sumWeights(moduleCount)) / sumWeights(modules.length));

  return modules.map((module, index) => ({
    module,
    ...measureProgress(durations[module] ?? 0, sumTargets(index + 1) - sumTargets(index)),
  }));
}

/** Returns the first unfinished task. Words come last when no card is left to answer today. */
export function selectNextTask(tasks: Task[], hasCardsLeft: boolean): Task | undefined {
  const openTasks = tasks.filter((task) => !task.done);
  return openTasks.find((task) => hasCardsLeft || task.module !== 'words') ?? openTasks.at(0);
}
