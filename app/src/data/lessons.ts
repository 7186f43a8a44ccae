import { getStudyLanguage, type LearningLanguage } from '@cuebird/domain/languages';
import { getLessonEndpoint, listLessonsEndpoint } from '@cuebird/domain/lessons/endpoints';
import type { Lesson, LessonModule, LessonSummary } from '@cuebird/domain/lessons/lesson';

import { useAccountStore } from '@/hooks/useAccount';
import { usePendingEvents } from '@/hooks/usePendingEvents';
import { isSameLesson } from '@/services/lessons/openLessons';
import { lessonAttemptEvent } from '@/services/sync/events/lessonEvents';
import { openLessonsStore, type OpenLesson } from '@/storage/openLessons';

import { useEndpointQuery } from './endpointHooks';

interface LessonQuery<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

/** Lists a module's lessons, with the results that have yet to reach the server. */
export function useLessonsQuery(
  lang: LearningLanguage,
  module: LessonModule,
): LessonQuery<LessonSummary[]> {
  const { data, error, refetch } = useEndpointQuery(
    listLessonsEndpoint,
    { query: { lang, module } },
    { isPersisted: true, staleTime: 0 },
  );
  const pendingAttempts = usePendingEvents(lessonAttemptEvent).filter(
    ({ payload }) => getStudyLanguage(payload.lang) === getStudyLanguage(lang),
  );
  const lessons = data?.items.map((lesson) => {
    const attempt = pendingAttempts.findLast(({ payload }) => payload.lessonId === lesson.id);
    if (!attempt) return lesson;
    return {
      ...lesson,
      latestResult: { score: attempt.payload.score, localDate: attempt.localDate },
    };
  });
  return { data: lessons, error, refetch };
}

export function useOpenLesson(lang: LearningLanguage, lessonId: string): OpenLesson | undefined {
  return useAccountStore(openLessonsStore, ({ openLessons }) =>
    openLessons.find((openLesson) => isSameLesson(openLesson, lang, lessonId)),
  );
}

/** A lesson with unfinished practice is also available offline. */
export function useLessonQuery(lang: LearningLanguage, id: string): LessonQuery<Lesson> {
  const { data, error, refetch } = useEndpointQuery(getLessonEndpoint, {
    params: { id },
    query: { lang },
  });
  const openLesson = useOpenLesson(lang, id);
  return { data: data ?? openLesson?.lesson, error, refetch };
}
