import { selectMeaning } from '@cuebird/domain/dictionary/wordText';
import { addDays } from '@cuebird/domain/localDate';
import { buildDayQueue } from '@cuebird/domain/word-plan/dayQueue';
import { estimateMinutes } from '@cuebird/domain/word-plan/forecast';
import type { PlanDay } from '@cuebird/domain/word-plan/planDay';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useOpenTestBuilder } from '@/components/word-tests/useOpenTestBuilder';
import { useFormat } from '@/i18n/useFormat';

import { BookResult } from './BookResult';
import { DayResult } from './DayResult';

const MAX_LISTED_WORD_COUNT = 20;

interface Props {
  planDay: PlanDay;
  extraWordCount: number;
  onLearnMore(): void;
  onUndo?(): void;
}

/** Ends a day's cards, or the whole book when no new word is left. */
export function DaySummary({ planDay, extraWordCount, onLearnMore, onUndo }: Props): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const { language } = useFormat();
  const navigation = useNavigation();
  const openTestBuilder = useOpenTestBuilder();
  const { deck, position, queue, status } = planDay;
  const nextQueue = buildDayQueue(deck, addDays(position.today, 1));
  const nextLoad = { newCount: nextQueue.newLeftCount, reviewCount: nextQueue.reviewCards.length };
  const minutes = estimateMinutes(nextLoad);
  const forgottenCards = queue.answeredCards
    .filter(({ progress }) => progress.forgottenDate === position.today)
    .slice(0, MAX_LISTED_WORD_COUNT);

  return (
    <Screen
      headerKind="close"
      contentWidth="narrow"
      headerRight={
        onUndo && (
          <Button
            label={t('common:undo')}
            icon="arrow-undo-outline"
            variant="plain"
            size="small"
            onPress={onUndo}
          />
        )
      }
      footer={
        status === 'bookDone' ? (
          <Button
            label={t('book.next')}
            onPress={() => navigation.dispatch(StackActions.replace('WordBookShelf'))}
          />
        ) : (
          <Row gap="sm" align="stretch">
            <Button
              fill
              label={t('summary.learnMore', { wordCount: extraWordCount })}
              variant="soft"
              onPress={onLearnMore}
            />
            <Button fill label={t('common:done')} onPress={navigation.goBack} />
          </Row>
        )
      }
    >
      {status === 'bookDone' ? <BookResult planDay={planDay} /> : <DayResult planDay={planDay} />}
      <ListCard>
        <ListRow
          icon="sunny-outline"
          tint="amber"
          title={t('summary.tomorrow')}
          subtitle={minutes > 0 ? t('summary.load', nextLoad) : t('summary.nothingDue')}
          value={minutes > 0 ? t('summary.minutes', { minutes }) : undefined}
        />
        <ListRow
          icon="timer-outline"
          tint="teal"
          title={t('summary.test')}
          onPress={() => openTestBuilder({ rangeKind: 'plan' })}
        />
      </ListCard>
      {forgottenCards.length > 0 && (
        <>
          <SectionHeader title={t('summary.forgotten')} />
          <ListCard>
            {forgottenCards.map(({ word }) => (
              <ListRow
                key={word.id}
                title={word.headword}
                subtitle={selectMeaning(word.meaning, language)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
