import type { StudyLanguage } from '@cuebird/domain/languages';
import { getMaskedMeaning } from '@cuebird/domain/word-tests/distractors';
import type { TestAction, TestPhase } from '@cuebird/domain/word-tests/testSession';
import type { SpellingQuestion } from '@cuebird/domain/word-tests/wordTest';
import { compact } from 'es-toolkit';
import type { Dispatch, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';

import { HardwareKeyInput } from './HardwareKeyInput';
import { LetterSlots } from './LetterSlots';

interface Props {
  question: SpellingQuestion;
  phase: TestPhase;
  studyLanguage: StudyLanguage;
  isPaused: boolean;
  dispatch: Dispatch<TestAction>;
}

export function SpellingPrompt({
  question,
  phase,
  studyLanguage,
  isPaused,
  dispatch,
}: Props): ReactElement {
  const { t } = useTranslation(['wordTests', 'wordBooks']);
  const { language } = useFormat();
  const { isTablet } = useLayout();
  const { word } = question;
  const letterCount = question.spellings[0].length;
  const draft = phase.name === 'answering' ? phase.draft : '';
  const feedback = phase.name === 'feedback' ? phase : null;
  const feedbackColor = feedback?.isCorrect ? 'good' : 'weak';
  // Characters tell which word is meant without giving its reading away.
  const showsHeadword = /\p{Script=Han}/u.test(word.headword);

  function getCaption(): string {
    const answer = studyLanguage === 'en' ? word.headword : word.phonetic;
    if (feedback)
      return feedback.isCorrect ? t('question.correct') : t('question.correctAnswer', { answer });
    return compact([
      word.partOfSpeech && t(`wordBooks:partsOfSpeech.${word.partOfSpeech}`),
      t(studyLanguage === 'ja' ? 'question.kanaCount' : 'question.letterCount', {
        count: letterCount,
      }),
    ]).join(' · ');
  }

  return (
    <>
      {showsHeadword && <Text variant={isTablet ? 'display' : 'title'}>{word.headword}</Text>}
      <Text
        role="heading"
        variant={isTablet ? 'headline' : 'section'}
        weight={showsHeadword ? 'regular' : 'semibold'}
        align="center"
      >
        {getMaskedMeaning(word, language)}
      </Text>
      <LetterSlots
        text={(feedback?.answer.value ?? draft).replaceAll('v', studyLanguage === 'zh' ? 'ü' : 'v')}
        slotCount={letterCount}
        color={feedback ? feedbackColor : 'text'}
      />
      <Text
        weight={feedback ? 'semibold' : 'regular'}
        color={feedback ? feedbackColor : 'muted'}
        align="center"
      >
        {getCaption()}
      </Text>
      {!isPaused && <HardwareKeyInput draft={draft} dispatch={dispatch} />}
    </>
  );
}
