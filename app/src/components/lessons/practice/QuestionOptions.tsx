import type { Question } from '@cuebird/domain/lessons/lesson';
import type { ReactElement } from 'react';

import { AnswerOption, type AnswerState } from '../AnswerOption';
import { AnswerOptionGroup } from '../AnswerOptionGroup';

interface Props {
  question: Question;
  /** Undefined until the question is answered. */
  chosenIndex: number | undefined;
  onPress(index: number): void;
}

export function QuestionOptions({ question, chosenIndex, onPress }: Props): ReactElement {
  function getAnswerState(index: number): AnswerState {
    if (chosenIndex === undefined) return 'idle';
    if (index === question.answerIndexes[0]) return 'correct';
    return index === chosenIndex ? 'wrong' : 'idle';
  }

  return (
    <AnswerOptionGroup>
      {question.options.map(({ text, reading }, index) => (
        <AnswerOption
          key={text}
          text={text}
          reading={reading}
          variant="section"
          state={getAnswerState(index)}
          isChosen={index === chosenIndex}
          onPress={() => onPress(index)}
        />
      ))}
    </AnswerOptionGroup>
  );
}
