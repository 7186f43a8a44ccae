import { sortBy } from 'es-toolkit';

import type { LocalDate } from '../localDate';
import type { LessonSummary } from './lesson';

interface NextLesson {
  lesson: LessonSummary;
  reason: 'weakSound' | 'new' | 'review';
}

/** Lists the lessons of the learner's weak sounds, the weakest first. */
export function listWeakSoundLessons(lessons: LessonSummary[]): LessonSummary[] {
  return sortBy(
    lessons.filter(({ weakSoundScore }) => weakSoundScore !== null),
    ['weakSoundScore'],
  );
}

/**
 * Chooses a weak sound that was not practised today, or else the first unfinished lesson. After the
 * last lesson it chooses the one with the lowest score, among those not yet reviewed today.
 */
export function selectNextLesson(lessons: LessonSummary[], today: LocalDate): NextLesson {
  const isDoneToday = (lesson: LessonSummary): boolean => lesson.latestResult?.localDate === today;

  const weakSoundLesson = listWeakSoundLessons(lessons).find((lesson) => !isDoneToday(lesson));
  if (weakSoundLesson) return { lesson: weakSoundLesson, reason: 'weakSound' };

  const newLesson = lessons.find(({ latestResult }) => latestResult === null);
  if (newLesson) return { lesson: newLesson, reason: 'new' };

  const [weakestLesson] = sortBy(lessons, [
    isDoneToday,
    ({ latestResult }) => latestResult?.score,
    ({ latestResult }) => latestResult?.localDate,
  ]);
  return { lesson: weakestLesson, reason: 'review' };
}
