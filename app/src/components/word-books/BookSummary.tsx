import { getBookName, type WordBook } from '@cuebird/domain/word-books/wordBook';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';

import { BookCover } from './BookCover';

interface Props {
  book: WordBook;
  isPlanBook: boolean;
  isLarge?: boolean;
}

/** A book's cover, name and progress. */
export function BookSummary({ book, isPlanBook, isLarge }: Props): ReactElement {
  const { t } = useTranslation('wordBooks');
  const { language } = useFormat();
  const { wordCount } = book;
  const learnedCount = book.learningCount + book.masteredCount;
  const progressText = t('learnedCount', { learnedCount, wordCount });
  return (
    <Row gap="lg">
      <BookCover book={book} width={isLarge ? 72 : 52} />
      <Column fill gap="xs">
        {isPlanBook && (
          <Text variant="label" color="accent">
            {t('currentPlan')}
          </Text>
        )}
        <Text variant={isLarge ? 'headline' : 'row'} numberOfLines={2}>
          {getBookName(book, language)}
        </Text>
        {(isLarge || learnedCount > 0) && (
          <ProgressBar label={progressText} progress={learnedCount / wordCount} />
        )}
        <Text variant="caption" color="muted" isTabular>
          {learnedCount > 0 ? progressText : t('wordCount', { count: wordCount })}
        </Text>
      </Column>
    </Row>
  );
}
