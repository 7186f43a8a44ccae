import type { Word } from '@cuebird/domain/dictionary/word';
import { findWordEntry } from '@cuebird/domain/notebook/entryWords';
import type { NotebookEntry } from '@cuebird/domain/notebook/notebookEntry';
import { RETRY_GAP_CARD_COUNT } from '@cuebird/domain/word-plan/dayQueue';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useNotebookActions, useNotebookQuery } from '@/data/notebook';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { recordAnswer, undoAnswer, type CardAnswer, type RecordedAnswer } from '@/services/deck';

import { CardView } from './CardView';

interface ReviewStep {
  answer: RecordedAnswer;
  /** The words that are left after the answer. */
  queue: Word[];
  /** The notebook entry that the answer marked as mastered. */
  masteredEntry?: NotebookEntry;
}

/** Shows the given words as cards once each. A forgotten word returns until it is recalled. */
export function WordReviewScreen({ navigation, route }: ScreenProps<'WordReview'>): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const account = useAccount();
  const entries = useNotebookQuery().data?.entries ?? [];
  const { setMastered } = useNotebookActions();
  const { words } = route.params;
  const [steps, setSteps] = useState<ReviewStep[]>([]);
  const queue = steps.at(-1)?.queue ?? words;
  const [word, ...laterWords] = queue;

  function answerWord(answer: CardAnswer): void {
    if (answer === 'forgot') laterWords.splice(RETRY_GAP_CARD_COUNT, 0, word);
    const entry = findWordEntry(entries, word);
    const masteredEntry = answer === 'known' && !entry?.isMastered ? entry : undefined;
    if (masteredEntry) setMastered(masteredEntry, true);
    const recordedAnswer = recordAnswer(account, word.id, answer);
    setSteps([...steps, { answer: recordedAnswer, queue: laterWords, masteredEntry }]);
  }

  function undoLastStep(): void {
    const { answer, masteredEntry } = steps[steps.length - 1];
    undoAnswer(account, answer);
    if (masteredEntry) setMastered(masteredEntry, false);
    setSteps(steps.slice(0, -1));
  }

  if (queue.length === 0) {
    return (
      <Screen
        headerKind="close"
        contentWidth="narrow"
        footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          pose="cheering"
          title={t('review.title', { count: words.length })}
          message={t('review.message')}
        />
      </Screen>
    );
  }
  return (
    <CardView
      word={word}
      kind={steps.some(({ answer }) => answer.wordId === word.id) ? 'retry' : 'notebook'}
      answerCount={steps.length}
      doneCount={words.length - queue.length}
      totalCount={words.length}
      getIntervalDays={() => null}
      onAnswer={answerWord}
      onUndo={undoLastStep}
    />
  );
}
