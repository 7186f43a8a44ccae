import { evaluateQuickCheck } from '@cuebird/domain/word-plan/quickCheck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useDrawQuickCheckMutation } from '@/data/wordPlan';
import { useActivityTimer } from '@/hooks/useActivityTimer';
import type { ScreenProps } from '@/navigation/routes';

import { QuickCheckOutcome } from './QuickCheckOutcome';
import { QuickCheckQuestion } from './QuickCheckQuestion';

export function QuickCheckScreen({ navigation }: ScreenProps<'QuickCheck'>): ReactElement {
  const { t } = useTranslation('wordPlan');
  const { data: check, isPending, mutate: drawCheck } = useDrawQuickCheckMutation();
  const [answers, setAnswers] = useState<boolean[]>([]);
  useActivityTimer('words');

  if (!check) {
    return (
      <Screen
        headerKind="close"
        contentWidth="narrow"
        footer={
          <>
            <Button label={t('quickCheck.start')} isLoading={isPending} onPress={drawCheck} />
            <Button label={t('quickCheck.keep')} variant="soft" onPress={navigation.goBack} />
          </>
        }
      >
        <EmptyState
          pose="reading"
          title={t('quickCheck.title')}
          message={t('quickCheck.introduction')}
        />
      </Screen>
    );
  }

  const result = evaluateQuickCheck(check, answers);
  if (result.isFinished) return <QuickCheckOutcome result={result} />;
  return (
    <QuickCheckQuestion
      key={answers.length}
      question={check.questions[answers.length]}
      progress={answers.length / check.questions.length}
      onAnswer={(isCorrect) => setAnswers([...answers, isCorrect])}
    />
  );
}
