import { getExerciseIndex } from '@cuebird/domain/lessons/practice';
import type { ReactElement } from 'react';

import { useActivityTimer } from '@/hooks/useActivityTimer';

import { ChoiceExercise } from './ChoiceExercise';
import type { ExerciseProps } from './ExerciseFrame';
import { ListenExercise } from './ListenExercise';
import { OrderExercise } from './OrderExercise';
import { SpeakExercise } from './SpeakExercise';

export function CurrentExercise(props: Omit<ExerciseProps<never>, 'exercise'>): ReactElement {
  const { lesson, practice } = props.openLesson;
  const index = getExerciseIndex(practice);
  const exercise = practice.exercises[index];
  useActivityTimer(lesson.module);

  switch (exercise.type) {
    case 'choice':
      return <ChoiceExercise key={index} {...props} exercise={exercise} />;
    case 'listen':
      return <ListenExercise key={index} {...props} exercise={exercise} />;
    case 'order':
      return <OrderExercise key={index} {...props} exercise={exercise} />;
    case 'speak':
      return <SpeakExercise key={index} {...props} exercise={exercise} />;
  }
}
