import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';

import { PromptCard } from '../PromptCard';
import { ExerciseFrame, type ExerciseProps } from './ExerciseFrame';
import { WordTile } from './WordTile';

export function OrderExercise(props: ExerciseProps<'order'>): ReactElement {
  const { openLesson, exercise, dispatch } = props;
  const { t } = useTranslation('lessons');
  const translation = useFormat().selectTranslation(exercise.translations);
  const [draftIndexes, setDraftIndexes] = useState<number[]>([]);
  const placedIndexes = openLesson.practice.chosenIndexes ?? draftIndexes;
  const { options } = exercise;

  return (
    <ExerciseFrame
      {...props}
      footer={
        <Button
          label={t('check')}
          isDisabled={draftIndexes.length < options.length}
          onPress={() => dispatch({ type: 'answered', chosenIndexes: draftIndexes })}
        />
      }
    >
      {translation ? <Text color="muted">{translation}</Text> : null}
      <PromptCard>
        {placedIndexes.length === 0 && <Text color="muted">{t('orderHint')}</Text>}
        <Row wrap gap="sm" justify="center">
          {placedIndexes.map((index) => (
            <WordTile
              key={index}
              word={options[index]}
              label={t('removeWord', { text: options[index].text })}
              state="placed"
              onPress={() => setDraftIndexes(draftIndexes.filter((other) => other !== index))}
            />
          ))}
        </Row>
      </PromptCard>
      <Row wrap gap="sm" justify="center">
        {options.map((word, index) => (
          <WordTile
            key={index}
            word={word}
            label={word.text}
            state={placedIndexes.includes(index) ? 'used' : 'available'}
            onPress={() => setDraftIndexes([...draftIndexes, index])}
          />
        ))}
      </Row>
    </ExerciseFrame>
  );
}
