import {
  pauseWordPlanEndpoint,
  restoreSkippedWordsEndpoint,
} from '@cuebird/domain/word-plan/endpoints';
import type { PlanDay } from '@cuebird/domain/word-plan/planDay';
import { MIN_QUICK_CHECK_WORD_COUNT } from '@cuebird/domain/word-plan/quickCheck';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useWordPlanMutation } from '@/data/wordPlan';
import { useFormat } from '@/i18n/useFormat';

import { QuickCheckRow } from './QuickCheckRow';

export function PlanOptions({ planDay }: { planDay: PlanDay }): ReactElement {
  const { t } = useTranslation('wordPlan');
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'pause' | 'restore' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const pauseMutation = useWordPlanMutation(pauseWordPlanEndpoint, closeSheet);
  const restoreMutation = useWordPlanMutation(restoreSkippedWordsEndpoint, closeSheet);
  const { deck, position, status } = planDay;
  const { bookId, dailyCount } = deck.plan;

  return (
    <>
      <ListCard>
        <ListRow
          icon="options-outline"
          title={t('options.change')}
          value={t('options.pace', { dailyCount })}
          onPress={() => navigation.navigate('WordPlanSetup')}
        />
        <ListRow
          icon="list"
          tint="teal"
          title={t('options.browse')}
          onPress={() => navigation.navigate('WordBook', { bookId })}
        />
        {position.remainingWordCount >= MIN_QUICK_CHECK_WORD_COUNT && <QuickCheckRow />}
        {deck.skippedCount > 0 && (
          <ListRow
            icon="arrow-undo-outline"
            tint="purple"
            title={t('options.restore')}
            value={formatNumber(deck.skippedCount)}
            onPress={() => setOpenSheet('restore')}
          />
        )}
        {status !== 'paused' && (
          <ListRow
            icon="pause"
            tint="neutral"
            title={t('options.pause')}
            onPress={() => setOpenSheet('pause')}
          />
        )}
      </ListCard>
      <ConfirmSheet
        isVisible={openSheet === 'pause'}
        title={t('options.pauseQuestion')}
        message={t('options.pauseMessage')}
        confirmLabel={t('options.pauseConfirm')}
        isDestructive={false}
        isLoading={pauseMutation.isPending}
        onConfirm={() =>
          pauseMutation.mutate({ body: { isPaused: true, localDate: position.today } })
        }
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'restore'}
        title={t('options.restore')}
        message={t('options.restoreMessage')}
        confirmLabel={t('options.restoreConfirm')}
        isDestructive={false}
        isLoading={restoreMutation.isPending}
        onConfirm={() => restoreMutation.mutate()}
        onClose={closeSheet}
      />
    </>
  );
}
