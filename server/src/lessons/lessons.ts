import { loadLessons } from '@cuebird/content/lessons/loadLessons';
import {
  getStudyLanguage,
  type LearningLanguage,
  type StudyLanguage,
} from '@cuebird/domain/languages';
import type { LessonAttempt } from '@cuebird/domain/lessons/endpoints';
import {
  getSoundLessonId,
  type Lesson,
  type LessonModule,
  type LessonResult,
  type LessonSummary,
} from '@cuebird/domain/lessons/lesson';
import { and, desc, eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../http/apiError';
import { listRecentWeakSounds } from '../scoring/soundStatistics';
import { lessonAttempts } from './tables';

export function getLesson(lang: LearningLanguage, id: string): Lesson {
  const lesson = loadLessons(lang).find((candidate) => candidate.id === id);
  if (!lesson) throw createNotFoundError(`${lang} lesson`, id);
  return lesson;
}

async function getLatestResults(
  database: Database,
  userId: string,
  studyLanguage: StudyLanguage,
): Promise<Map<string, LessonResult>> {
  const { lessonId, score, localDate, sequenceNumber } = lessonAttempts;
  const rows = await database
    .selectDistinctOn([lessonId], { lessonId, result: { score, localDate } })
    .from(lessonAttempts)
    .where(and(eq(lessonAttempts.userId, userId), eq(lessonAttempts.studyLanguage, studyLanguage)))
    .orderBy(lessonId, desc(localDate), desc(sequenceNumber));
  return new Map(rows.map((row) => [row.lessonId, row.result]));
}

export async function listLessons(
  context: ServerContext,
  userId: string,
  { lang, module }: { lang: LearningLanguage; module: LessonModule },
): Promise<LessonSummary[]> {
  const studyLanguage = getStudyLanguage(lang);
  const [latestResults, weakSounds] = await Promise.all([
    getLatestResults(context.database, userId, studyLanguage),
    module === 'pronunciation' ? listRecentWeakSounds(context, { userId, studyLanguage }) : [],
  ]);
  const weakScores = new Map(
    weakSounds.map((sound) => [getSoundLessonId(sound.soundId), sound.averageScore]),
  );
  return loadLessons(lang)
    .filter((lesson) => lesson.module === module)
    .map((lesson) => ({
      ...lesson,
      latestResult: latestResults.get(lesson.id) ?? null,
      weakSoundScore: weakScores.get(lesson.id) ?? null,
    }));
}

export async function recordLessonAttempt(
  database: Database,
  userId: string,
  { lang, ...attempt }: LessonAttempt,
): Promise<void> {
  const lesson = getLesson(lang, attempt.lessonId);
  await database
    .insert(lessonAttempts)
    .values({ ...attempt, lessonId: lesson.id, userId, studyLanguage: getStudyLanguage(lang) })
    .onConflictDoNothing();
}
