import type { Exercise, ExerciseOf } from '@cuebird/domain/lessons/lesson';
import { getExerciseIndex, type PracticeEvent } from '@cuebird/domain/lessons/practice';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Mascot, type MascotPose } from '@/components/ui/Mascot';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';
import type { OpenLesson } from '@/storage/openLessons';

import { LessonExplanation } from '../LessonExplanation';
import { AnswerFeedback } from './AnswerFeedback';

const MASCOT_POSES: Record<Exercise['type'], MascotPose> = {
  choice: 'reading',
  listen: 'listening',
  order: 'reading',
  speak: 'speaking',
};

export interface ExerciseProps<Type extends Exercise['type']> {
  openLesson: OpenLesson;
  exercise: ExerciseOf<Type>;
  dispatch(event: PracticeEvent): void;
}

interface Props extends ExerciseProps<Exercise['type']> {
  /** Shown until the exercise is answered; the feedback then replaces it. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The progress, instruction, explanation and feedback that every exercise has. */
export function ExerciseFrame({
  openLesson: { lang, lesson, practice },
  exercise,
  dispatch,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('lessons');
  const { selectText } = useFormat();
  const { isTablet } = useLayout();
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  const { exercises, scores, scoredCount, chosenIndexes } = practice;
  const index = getExerciseIndex(practice);
  const feedbackPose = scores[index] === 0 ? 'puzzled' : 'cheering';
  const stage =
    index < scoredCount ? t('position', { number: index + 1, total: scoredCount }) : t('secondTry');

  return (
    <Screen
      headerKind="close"
      headerCenter={<ProgressBar label={stage} progress={scores.length / exercises.length} />}
      headerRight={
        <IconButton
          label={t('showRule')}
          icon="bulb-outline"
          color="primary"
          onPress={() => setIsExplanationVisible(true)}
        />
      }
      footer={
        chosenIndexes && exercise.type !== 'speak' ? (
          <AnswerFeedback
            lang={lang}
            question={exercise}
            chosenIndexes={chosenIndexes}
            onContinue={() => dispatch({ type: 'feedbackDismissed' })}
          />
        ) : (
          footer
        )
      }
    >
      <Row gap="md">
        <Mascot
          pose={chosenIndexes ? feedbackPose : MASCOT_POSES[exercise.type]}
          size={isTablet ? 88 : 56}
        />
        <Column fill>
          <Text variant="label" color="accent">
            {stage}
          </Text>
          <Text role="heading" variant={isTablet ? 'title' : 'section'}>
            {t(`tasks.${exercise.type === 'choice' ? exercise.task : exercise.type}`)}
          </Text>
        </Column>
      </Row>
      {children}
      <Sheet
        title={selectText(lesson.title)}
        isVisible={isExplanationVisible}
        onClose={() => setIsExplanationVisible(false)}
      >
        <LessonExplanation lesson={lesson} />
      </Sheet>
    </Screen>
  );
}
