import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';

import { GapText } from '../GapText';
import { PromptCard } from '../PromptCard';
import { ExerciseFrame, type ExerciseProps } from './ExerciseFrame';
import { QuestionOptions } from './QuestionOptions';

const MAX_DISPLAY_LENGTH = 6;

export function ChoiceExercise(props: ExerciseProps<'choice'>): ReactElement {
  const { openLesson, exercise, dispatch } = props;
  const { prompt, options, answerIndexes } = exercise;
  const { isTablet } = useLayout();
  const sentenceVariant = isTablet ? 'title' : 'headline';
  const translation = useFormat().selectTranslation(prompt.translations);
  const chosenIndex = openLesson.practice.chosenIndexes?.[0];
  const answer = chosenIndex === undefined ? undefined : options[answerIndexes[0]];

  return (
    <ExerciseFrame {...props}>
      <PromptCard>
        <GapText
          text={prompt.text}
          answer={answer?.text}
          variant={prompt.text.length <= MAX_DISPLAY_LENGTH ? 'display' : sentenceVariant}
          weight="semibold"
          style={prompt.text.length === 1 && (isTablet ? styles.tabletLetter : styles.letter)}
          align="center"
        />
        {prompt.reading ? (
          <GapText
            text={prompt.reading}
            answer={answer?.reading ?? undefined}
            color="muted"
            align="center"
          />
        ) : null}
        {translation ? (
          <Text color="muted" align="center">
            {translation}
          </Text>
        ) : null}
      </PromptCard>
      <QuestionOptions
        question={exercise}
        chosenIndex={chosenIndex}
        onPress={(index) => dispatch({ type: 'answered', chosenIndexes: [index] })}
      />
    </ExerciseFrame>
  );
}

const styles = StyleSheet.create({
  letter: { fontSize: 76, lineHeight: 90 },
  tabletLetter: { fontSize: 140, lineHeight: 166 },
});
