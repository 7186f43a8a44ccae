import { getStudyLanguage } from '@cuebird/domain/languages';
import {
  createWordTestEndpoint,
  getRangeSizeEndpoint,
  getWordTestEndpoint,
  listWordTestsEndpoint,
} from '@cuebird/domain/word-tests/endpoints';
import type {
  RangeSize,
  TestRange,
  WordTest,
  WordTestSummary,
} from '@cuebird/domain/word-tests/wordTest';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';

import {
  getQueryKey,
  useEndpointMutation,
  useEndpointPages,
  useEndpointQuery,
  type EndpointMutation,
} from './endpointHooks';
import { useProfile } from './profile';

export function useRangeSizeQuery(range: TestRange): UseQueryResult<RangeSize> {
  return useEndpointQuery(getRangeSizeEndpoint, { query: range }, { staleTime: 0 });
}

export function useCreateWordTestMutation(): EndpointMutation<typeof createWordTestEndpoint> {
  const { queryClient } = useAccount();
  return useEndpointMutation(createWordTestEndpoint, {
    onSuccess: (test) =>
      queryClient.setQueryData(getQueryKey(getWordTestEndpoint, { params: { id: test.id } }), test),
  });
}

export function useWordTestQuery(testId: string): UseQueryResult<WordTest> {
  return useEndpointQuery(getWordTestEndpoint, { params: { id: testId } }, { staleTime: Infinity });
}

export function useWordTestPages(): UseInfiniteQueryResult<WordTestSummary[]> {
  const query = { studyLanguage: getStudyLanguage(useProfile().learnLang) };
  return useEndpointPages(listWordTestsEndpoint, { query }, { isPersisted: true, staleTime: 0 });
}
