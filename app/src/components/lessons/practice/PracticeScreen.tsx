import {
  getExerciseIndex,
  reducePractice,
  type PracticeEvent,
} from '@cuebird/domain/lessons/practice';
import { useEffect, useState, type ReactNode } from 'react';

import { useOpenLesson } from '@/data/lessons';
import { useProfile } from '@/data/profile';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { finishOpenLesson, saveOpenLesson } from '@/services/lessons/openLessons';
import type { OpenLesson } from '@/storage/openLessons';

import { CurrentExercise } from './CurrentExercise';
import { PracticeResult } from './PracticeResult';

/** The one player of every lesson's exercises. Each step is saved on the device. */
export function PracticeScreen({ route, navigation }: ScreenProps<'LessonPractice'>): ReactNode {
  const { learnLang } = useProfile();
  const { lessonId, lang = learnLang } = route.params;
  const account = useAccount();
  const openLesson = useOpenLesson(lang, lessonId);
  const [finishedLesson, setFinishedLesson] = useState<OpenLesson>();

  // A link can lead here without a started practice.
  const hasPractice = Boolean(openLesson ?? finishedLesson);
  useEffect(() => {
    if (!hasPractice) navigation.replace('Lesson', { lessonId, lang });
  }, [hasPractice, lang, lessonId, navigation]);

  function dispatch(event: PracticeEvent): void {
    if (!openLesson) return;
    const practice = reducePractice(openLesson.practice, event);
    const nextState = { ...openLesson, practice };
    if (getExerciseIndex(practice) < practice.exercises.length) {
      saveOpenLesson(account, nextState);
    } else {
      setFinishedLesson(nextState);
      finishOpenLesson(account, nextState);
    }
  }

  if (finishedLesson) {
    return (
      <PracticeResult
        finishedLesson={finishedLesson}
        onOpenLesson={(id) => navigation.replace('Lesson', { lessonId: id, lang })}
      />
    );
  }
  return openLesson && <CurrentExercise openLesson={openLesson} dispatch={dispatch} />;
}
