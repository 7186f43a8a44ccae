import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useLayout } from '@/hooks/useLayout';
import { useSpeech } from '@/hooks/useSpeech';

import { PromptCard } from '../PromptCard';
import { ExerciseFrame, type ExerciseProps } from './ExerciseFrame';
import { QuestionOptions } from './QuestionOptions';

const SLOW_SPEECH_RATE = 0.55;

export function ListenExercise(props: ExerciseProps<'listen'>): ReactElement {
  const { openLesson, exercise, dispatch } = props;
  const { t } = useTranslation('lessons');
  const { isTablet } = useLayout();
  const { speak } = useSpeech(openLesson.lang);
  const chosenIndex = openLesson.practice.chosenIndexes?.[0];
  const { speech } = exercise.options[exercise.answerIndexes[0]];

  useEffect(() => void speak(speech), [speak, speech]);

  /** After the answer, the options can be compared by ear. */
  function pressOption(index: number): void {
    if (chosenIndex === undefined) dispatch({ type: 'answered', chosenIndexes: [index] });
    else void speak(exercise.options[index].speech);
  }

  return (
    <ExerciseFrame
      {...props}
      footer={
        <Button
          label={t('skipListening')}
          variant="quiet"
          onPress={() => dispatch({ type: 'skipped' })}
        />
      }
    >
      <PromptCard>
        <Row gap="lg">
          <IconButton
            label={t('playAgain')}
            icon="volume-high"
            variant="primary"
            size={isTablet ? 120 : 80}
            onPress={() => speak(speech)}
          />
          <Button
            label={t('playSlowly')}
            icon="speedometer-outline"
            variant="soft"
            size="small"
            onPress={() => speak(speech, SLOW_SPEECH_RATE)}
          />
        </Row>
      </PromptCard>
      <QuestionOptions question={exercise} chosenIndex={chosenIndex} onPress={pressOption} />
    </ExerciseFrame>
  );
}
