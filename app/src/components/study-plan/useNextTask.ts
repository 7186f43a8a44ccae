import {
  buildTasks,
  selectNextTask,
  type StudyDay,
  type Task,
} from '@cuebird/domain/study-plan/studyDay';

import { useWordPlanQuery } from '@/data/wordPlan';

export function useNextTask(day: StudyDay | undefined): Task | undefined {
  // Without a word plan, the words task leads to its setup.
  const wordStatus = useWordPlanQuery().data?.status ?? 'notStarted';
  const hasCardsLeft = wordStatus === 'notStarted' || wordStatus === 'inProgress';
  return day?.plan ? selectNextTask(buildTasks(day.plan, day.durations), hasCardsLeft) : undefined;
}
