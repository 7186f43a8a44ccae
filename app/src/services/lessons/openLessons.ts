import type { LearningLanguage } from '@cuebird/domain/languages';
import { calculatePracticeScore } from '@cuebird/domain/lessons/practice';

import { openLessonsStore, type OpenLesson } from '@/storage/openLessons';

import type { Account } from '../account';
import { lessonAttemptEvent } from '../sync/events/lessonEvents';

const MAX_OPEN_LESSON_COUNT = 8;

export function isSameLesson(
  openLesson: OpenLesson,
  lang: LearningLanguage,
  lessonId: string,
): boolean {
  return openLesson.lang === lang && openLesson.lesson.id === lessonId;
}

function listOtherLessons(account: Account, { lang, lesson }: OpenLesson): OpenLesson[] {
  const { openLessons } = account.getStore(openLessonsStore).getState();
  return openLessons.filter((openLesson) => !isSameLesson(openLesson, lang, lesson.id));
}

export function saveOpenLesson(account: Account, openLesson: OpenLesson): void {
  const openLessons = [openLesson, ...listOtherLessons(account, openLesson)];
  account
    .getStore(openLessonsStore)
    .setState({ openLessons: openLessons.slice(0, MAX_OPEN_LESSON_COUNT) });
}

/** Moves the lesson's score to the outbox. A lesson that was only skipped through records none. */
export function finishOpenLesson(account: Account, openLesson: OpenLesson): void {
  const { lang, lesson, practice } = openLesson;
  const score = calculatePracticeScore(practice);
  if (score !== null)
    account.outbox.addEvent(lessonAttemptEvent, { lang, lessonId: lesson.id, score });
  account
    .getStore(openLessonsStore)
    .setState({ openLessons: listOtherLessons(account, openLesson) });
}
