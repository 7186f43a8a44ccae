import { getBookName } from '@cuebird/domain/word-books/wordBook';
import type { TestRange } from '@cuebird/domain/word-tests/wordTest';
import { useTranslation } from 'react-i18next';

import { useWordBooksQuery } from '@/data/wordBooks';
import { useFormat } from '@/i18n/useFormat';

/** Returns a function that names a range: by its book, or else by its kind. */
export function useRangeNames(): (range: TestRange) => string {
  const { t } = useTranslation('wordTests');
  const { language } = useFormat();
  const books = useWordBooksQuery().data?.items;
  return (range) => {
    const book = books?.find(({ id }) => range.kind === 'book' && id === range.bookId);
    return book ? getBookName(book, language) : t(`ranges.${range.kind}`);
  };
}
