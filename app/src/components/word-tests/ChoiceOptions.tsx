import { getMaskedMeaning } from '@cuebird/domain/word-tests/distractors';
import type { TestAction } from '@cuebird/domain/word-tests/testSession';
import type { ChoiceQuestion } from '@cuebird/domain/word-tests/wordTest';
import { memo, type Dispatch } from 'react';

import { useFormat } from '@/i18n/useFormat';

import { OptionGrid, type OptionGrade } from './OptionGrid';

interface Props {
  question: ChoiceQuestion;
  /** Set once the learner has answered, which reveals the correct option. */
  chosenId: string | null;
  dispatch: Dispatch<TestAction>;
}

export const ChoiceOptions = memo(function ChoiceOptions({ question, chosenId, dispatch }: Props) {
  const { language } = useFormat();
  const isListening = question.type === 'listening';

  function getGrade(optionId: string): OptionGrade | undefined {
    if (chosenId !== null && optionId === question.word.id) return 'good';
    return optionId === chosenId ? 'weak' : undefined;
  }

  return (
    <OptionGrid
      key={question.word.id}
      options={question.options.map((option) => ({
        id: option.id,
        label: isListening ? option.headword : getMaskedMeaning(option, language),
        grade: getGrade(option.id),
      }))}
      hasLargeLabels={isListening}
      onChoose={(wordId) => dispatch({ type: 'optionChosen', wordId })}
    />
  );
});
