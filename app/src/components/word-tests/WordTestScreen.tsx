import type { Answer } from '@cuebird/domain/word-tests/wordTest';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useWordTestQuery } from '@/data/wordTests';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { testFinishedEvent } from '@/services/sync/events/wordTestEvents';

import { TestResultView } from './TestResultView';
import { TestRunner } from './TestRunner';

/** Runs a test that has no answers yet, and shows the result of one that has. */
export function WordTestScreen({ route }: ScreenProps<'WordTest'>): ReactElement {
  const { t } = useTranslation('wordTests');
  const { outbox } = useAccount();
  const { testId } = route.params;
  const { data: test, error, refetch } = useWordTestQuery(testId);
  // The result is graded on the device, so it does not wait for the outbox.
  const [ownAnswers, setOwnAnswers] = useState<Answer[] | null>(null);

  function finishTest(answers: Answer[]): void {
    outbox.addEvent(testFinishedEvent, { testId, answers });
    setOwnAnswers(answers);
  }

  if (!test) {
    return (
      <Screen title={t('result.title')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonList heights={[140, 104, 104, 104]} />
        )}
      </Screen>
    );
  }
  const answers = test.answers ?? ownAnswers;
  return answers ? (
    <TestResultView test={test} answers={answers} />
  ) : (
    <TestRunner test={test} onFinish={finishTest} />
  );
}
