import { getBookName } from '@cuebird/domain/word-books/wordBook';
import type { PlanDay } from '@cuebird/domain/word-plan/planDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { BookCover } from '@/components/word-books/BookCover';
import { useFormat } from '@/i18n/useFormat';

/** The plan's book, its day and how much of it is learned. */
export function PlanHeading({
  planDay,
  hasChevron,
}: {
  planDay: PlanDay;
  hasChevron?: boolean;
}): ReactElement {
  const { t } = useTranslation('wordPlan');
  const { formatNumber, language } = useFormat();
  const { deck, position, schedule, status } = planDay;
  const { book } = deck;
  const learnedCount = book.wordCount - position.remainingWordCount;
  const learnedText = t('plan.learned', {
    learned: formatNumber(learnedCount),
    total: formatNumber(book.wordCount),
  });
  const dayText =
    position.remainingWordCount > 0
      ? t('plan.dayOf', { day: schedule.dayNumber, total: schedule.totalDayCount })
      : t('plan.bookFinished');

  return (
    <Row gap="md">
      <BookCover book={book} width={56} />
      <Column fill gap="xs">
        <Row gap="xs">
          <Column fill>
            <Text variant="label" color="accent">
              {status === 'paused' ? t('plan.paused') : dayText}
            </Text>
            <Text variant="section" numberOfLines={2}>
              {getBookName(book, language)}
            </Text>
          </Column>
          {hasChevron && <Icon name="chevron-forward" color="muted" />}
        </Row>
        <ProgressBar label={learnedText} progress={learnedCount / book.wordCount} />
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="caption" color="muted">
            {learnedText}
          </Text>
          {schedule.daysAhead !== 0 && status !== 'paused' && position.remainingWordCount > 0 && (
            <Text
              variant="caption"
              weight="semibold"
              color={schedule.daysAhead > 0 ? 'good' : 'fair'}
            >
              {t(schedule.daysAhead > 0 ? 'schedule.ahead' : 'schedule.behind', {
                count: Math.abs(schedule.daysAhead),
              })}
            </Text>
          )}
        </Row>
      </Column>
    </Row>
  );
}
