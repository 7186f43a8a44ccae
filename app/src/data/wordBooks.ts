import type { Page } from '@cuebird/domain/api/pages';
import { getWordEndpoint, searchWordsEndpoint } from '@cuebird/domain/dictionary/endpoints';
import {
  MAX_HEADWORD_LENGTH,
  type ListedWord,
  type Word,
  type WordState,
} from '@cuebird/domain/dictionary/word';
import { listBookWordsEndpoint, listWordBooksEndpoint } from '@cuebird/domain/word-books/endpoints';
import type { WordBook } from '@cuebird/domain/word-books/wordBook';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useEndpointPages, useEndpointQuery } from './endpointHooks';
import { useProfile } from './profile';

const WORD_PAGE_SIZE = 60;

export function useWordBooksQuery(): UseQueryResult<Page<WordBook>> {
  const query = { lang: useProfile().learnLang };
  // Progress changes with every card, so each screen that opens refreshes it.
  return useEndpointQuery(listWordBooksEndpoint, { query }, { isPersisted: true, staleTime: 0 });
}

export function useBookWordPages(
  bookId: string,
  state: WordState | undefined,
  search: string,
): UseInfiniteQueryResult<ListedWord[]> {
  const query = { state, search: search.slice(0, MAX_HEADWORD_LENGTH), limit: WORD_PAGE_SIZE };
  return useEndpointPages(
    listBookWordsEndpoint,
    { params: { id: bookId }, query },
    { keepsPreviousData: true, staleTime: 0 },
  );
}

export function useWordSearchPages(search: string): UseInfiniteQueryResult<ListedWord[]> {
  return useEndpointPages(
    searchWordsEndpoint,
    { query: { search: search.slice(0, MAX_HEADWORD_LENGTH) } },
    { enabled: search !== '', keepsPreviousData: true },
  );
}

export function useWordQuery(wordId: string): UseQueryResult<Word> {
  return useEndpointQuery(getWordEndpoint, { params: { id: wordId } });
}
