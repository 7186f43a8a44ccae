import { skipEasyWordsEndpoint } from '@cuebird/domain/word-plan/endpoints';
import type { QuickCheckResult } from '@cuebird/domain/word-plan/quickCheck';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useWordPlanMutation } from '@/data/wordPlan';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';
import { createId } from '@/services/ids';
import { showToast } from '@/services/toasts';

export function QuickCheckOutcome({ result }: { result: QuickCheckResult }): ReactElement {
  const { t } = useTranslation('wordPlan');
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const localDate = useToday();
  const [id] = useState(createId);
  const { passedWordCount, missedWordIds } = result;
  const wordCount = formatNumber(passedWordCount - missedWordIds.length);
  const skipMutation = useWordPlanMutation(skipEasyWordsEndpoint, () =>
    showToast({ message: t('quickCheck.skipped', { wordCount }) }),
  );

  function skipWords(): void {
    const body = { id, passedWordCount, missedWordIds, localDate };
    skipMutation.mutate({ body }, { onSuccess: () => navigation.goBack() });
  }

  if (passedWordCount === 0) {
    return (
      <Screen
        headerKind="close"
        contentWidth="narrow"
        footer={<Button label={t('quickCheck.back')} onPress={navigation.goBack} />}
      >
        <EmptyState
          pose="reading"
          title={t('quickCheck.noneTitle')}
          message={t('quickCheck.noneMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      headerKind="close"
      contentWidth="narrow"
      footer={
        <>
          <Button
            label={t('quickCheck.skip', { wordCount })}
            isLoading={skipMutation.isPending}
            onPress={skipWords}
          />
          <Button label={t('quickCheck.keep')} variant="soft" onPress={navigation.goBack} />
        </>
      }
    >
      <EmptyState
        pose="cheering"
        title={t('quickCheck.passedTitle', { wordCount })}
        message={t('quickCheck.passedMessage')}
      />
    </Screen>
  );
}
