import type { WordState, WordSummary } from '@cuebird/domain/dictionary/word';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useWordPlanQuery } from '@/data/wordPlan';
import { useAccount } from '@/hooks/useAccount';
import { recordAnswer, undoAnswer } from '@/services/deck';
import { showToast } from '@/services/toasts';

interface Props {
  word: WordSummary;
  initialState: WordState;
}

/** Retires a word as known, or makes a mastered word new again. */
export function WordStateButton({ word, initialState }: Props): ReactElement {
  const { t } = useTranslation(['wordBooks', 'common']);
  const account = useAccount();
  // A deck download first sends the answer, and afterwards refreshes the word lists.
  const { refetch: downloadDeck } = useWordPlanQuery();
  const [isMastered, setIsMastered] = useState(initialState === 'mastered');
  const answerKind = isMastered ? 'reset' : 'known';

  function showState(isNowMastered: boolean): void {
    setIsMastered(isNowMastered);
    void downloadDeck();
  }

  function toggleState(): void {
    const answer = recordAnswer(account, word.id, answerKind);
    showState(!isMastered);
    showToast({
      message: t(`word.results.${answerKind}`, { headword: word.headword }),
      action: {
        label: t('common:undo'),
        onPress() {
          undoAnswer(account, answer);
          showState(isMastered);
        },
      },
    });
  }

  return (
    <Button
      label={t(`word.actions.${answerKind}`)}
      icon={isMastered ? 'refresh' : 'checkmark'}
      variant="soft"
      size="small"
      onPress={toggleState}
    />
  );
}
