import type { Word } from '@cuebird/domain/dictionary/word';
import { gradeTest } from '@cuebird/domain/word-tests/grading';
import type { Answer, WordTest } from '@cuebird/domain/word-tests/wordTest';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WordDetail } from '@/components/dictionary/WordDetail';
import { WordListLayout } from '@/components/dictionary/WordListLayout';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCreateWordTestMutation } from '@/data/wordTests';
import { useLayout } from '@/hooks/useLayout';
import { useWordAudio } from '@/hooks/useWordAudio';
import { createId } from '@/services/ids';

import { MissedWordCard } from './MissedWordCard';
import { MissedWordsHeader } from './MissedWordsHeader';
import { TestScoreCard } from './TestScoreCard';

interface Props {
  test: WordTest;
  answers: Answer[];
}

export function TestResultView({ test, answers }: Props): ReactElement {
  const { t } = useTranslation(['wordTests', 'common']);
  const navigation = useNavigation();
  const { isSplit } = useLayout();
  const { hasVoice } = useWordAudio();
  const creation = useCreateWordTestMutation();
  const [chosenWord, setChosenWord] = useState<Word | null>(null);
  const result = gradeTest(test, answers);
  const missedWords = result.misses.map(({ question }) => question.word);
  const scoreCard = <TestScoreCard range={test.settings.range} answers={answers} result={result} />;

  if (missedWords.length === 0) {
    return (
      <Screen
        title={t('result.title')}
        contentWidth="narrow"
        footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
      >
        {scoreCard}
        <EmptyState
          pose="cheering"
          title={t('result.noMisses')}
          message={t('result.noMissesMessage')}
        />
      </Screen>
    );
  }

  function startRetest(): void {
    const settings = { ...test.settings, range: { kind: 'missed' as const, testId: test.id } };
    creation.mutate(
      { body: { id: createId(), settings, hasVoice } },
      {
        onSuccess: ({ id }) =>
          navigation.dispatch(StackActions.replace('WordTest', { testId: id })),
      },
    );
  }

  const selectedWord = chosenWord ?? (isSplit ? missedWords[0] : null);
  return (
    <WordListLayout
      detail={selectedWord && <WordDetail key={selectedWord.id} summary={selectedWord} />}
      onCloseDetail={() => setChosenWord(null)}
    >
      <Screen
        title={t('result.title')}
        footer={
          <Button label={t('result.retest')} isLoading={creation.isPending} onPress={startRetest} />
        }
      >
        {scoreCard}
        <MissedWordsHeader words={missedWords} />
        {result.misses.map((miss) => (
          <MissedWordCard
            key={miss.question.word.id}
            miss={miss}
            isSelected={miss.question.word.id === selectedWord?.id}
            onPress={() => setChosenWord(miss.question.word)}
          />
        ))}
        <Text variant="caption" color="muted" align="center">
          {t('result.returnSooner')}
        </Text>
      </Screen>
    </WordListLayout>
  );
}
