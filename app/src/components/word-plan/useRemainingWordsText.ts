import type { WordBook } from '@cuebird/domain/word-books/wordBook';
import { countRemainingWords } from '@cuebird/domain/word-plan/deck';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';

/** Returns a formatter that gives "3,000 words", or "2,414 words left" once a book is started. */
export function useRemainingWordsText(): (book: WordBook) => string {
  const { t } = useTranslation('wordPlan');
  const { formatNumber } = useFormat();
  return (book) => {
    const count = countRemainingWords(book);
    return t(count < book.wordCount ? 'books.wordsLeft' : 'books.words', {
      count,
      wordCount: formatNumber(count),
    });
  };
}
