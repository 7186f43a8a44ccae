import { getBookName, type WordBook } from '@cuebird/domain/word-books/wordBook';
import { countRemainingWords } from '@cuebird/domain/word-plan/deck';
import {
  derivePace,
  MAX_DAILY_COUNT,
  MIN_DAILY_COUNT,
  type Pace,
} from '@cuebird/domain/word-plan/pace';
import type { PlanGoal } from '@cuebird/domain/word-plan/schedule';
import { clamp, partition, sortBy } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { BookCover } from '@/components/word-books/BookCover';
import { useFormat } from '@/i18n/useFormat';

import { CountStepper } from './CountStepper';
import { DailyCountStepper } from './DailyCountStepper';
import { useRemainingWordsText } from './useRemainingWordsText';

interface Props {
  books: WordBook[];
  selectedBookId: string;
  initialPace: Pace;
  /** goal is null unless the learner changed the count or the days here. */
  onSelect(book: WordBook, goal: PlanGoal | null): void;
}

/** Derives the book from the other two values: it lists which books fit a count and days. */
export function BookFitList({ books, selectedBookId, initialPace, onSelect }: Props): ReactElement {
  const { t } = useTranslation('wordPlan');
  const { formatNumber, language } = useFormat();
  const describeRemainingWords = useRemainingWordsText();
  const [dailyCount, setDailyCount] = useState(initialPace.dailyCount);
  const [days, setDays] = useState(Math.max(initialPace.days, 1));
  const isChanged = dailyCount !== initialPace.dailyCount || days !== initialPace.days;
  const countDays = (book: WordBook): number =>
    derivePace(countRemainingWords(book), { dailyCount }).days;
  const [fittingBooks, longerBooks] = partition(books, (book) => countDays(book) <= days);

  function renderSection(title: string, sectionBooks: WordBook[]): ReactNode {
    if (sectionBooks.length === 0) return null;
    return (
      <Column role="group" aria-label={title}>
        <Text role="heading" variant="label" color="accent">
          {title}
        </Text>
        {sectionBooks.map((book) => (
          <ListRow
            key={book.id}
            leading={<BookCover book={book} width={44} />}
            title={getBookName(book, language)}
            subtitle={describeRemainingWords(book)}
            value={t('dayCount', { count: countDays(book) })}
            trailing={
              book.id === selectedBookId && (
                <Icon name="checkmark-circle" color="primary" size={22} />
              )
            }
            onPress={() => onSelect(book, isChanged ? { dailyCount } : null)}
          />
        ))}
      </Column>
    );
  }

  return (
    <>
      <Card tint="neutral" gap="sm">
        <DailyCountStepper
          unit={t('setup.wordsPerDayUnit')}
          value={dailyCount}
          onChange={(count) => setDailyCount(clamp(count, MIN_DAILY_COUNT, MAX_DAILY_COUNT))}
        />
        <CountStepper
          label={t('setup.days')}
          unit={t('setup.daysUnit', { count: days })}
          value={days}
          lowerValue={days > 1 ? days - 1 : null}
          higherValue={days + 1}
          onChange={setDays}
        />
        <Text variant="caption" color="muted" align="center" aria-live="polite">
          {t('books.capacity', {
            dailyCount,
            duration: t('dayCount', { count: days }),
            wordCount: formatNumber(dailyCount * days),
          })}
        </Text>
      </Card>
      {renderSection(t('books.fitting'), fittingBooks)}
      {renderSection(t('books.longer'), sortBy(longerBooks, [countDays]))}
    </>
  );
}
