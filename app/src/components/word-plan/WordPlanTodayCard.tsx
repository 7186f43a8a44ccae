import { estimateMinutes } from '@cuebird/domain/word-plan/forecast';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { BookCover } from '@/components/word-books/BookCover';
import { useWordPlanQuery } from '@/data/wordPlan';

/** Today's words in one row, for Home. */
export function WordPlanTodayCard(): ReactElement | null {
  const { t } = useTranslation('wordPlan');
  const navigation = useNavigation();
  const { data: planDay, error } = useWordPlanQuery();

  if (planDay === undefined) return error ? null : <Skeleton height={76} />;
  if (planDay === null) {
    return (
      <ListCard>
        <ListRow
          icon="book-outline"
          title={t('invitation.action')}
          subtitle={t('invitation.hint')}
          onPress={() => navigation.navigate('WordPlanSetup')}
        />
      </ListCard>
    );
  }

  const { deck, queue, status } = planDay;
  const load = { newCount: queue.newLeftCount, reviewCount: queue.leftCount - queue.newLeftCount };
  const hasCards = status === 'notStarted' || status === 'inProgress';
  return (
    <ListCard>
      <ListRow
        leading={<BookCover book={deck.book} width={42} />}
        title={t('today.title')}
        subtitle={hasCards ? t('today.left', load) : t(`today.short.${status}`)}
        value={hasCards ? t('minutes', { minutes: estimateMinutes(load) }) : undefined}
        onPress={() => (hasCards ? navigation.navigate('Cards') : navigation.navigate('WordPlan'))}
      />
    </ListCard>
  );
}
