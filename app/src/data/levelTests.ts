import { getProfileEndpoint } from '@cuebird/domain/accounts/endpoints';
import {
  chooseLevelEndpoint,
  getLevelTestResultEndpoint,
  listLevelTestsEndpoint,
} from '@cuebird/domain/lessons/endpoints';
import type { LevelTestResult, LevelTestSummary } from '@cuebird/domain/lessons/levelTest';
import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { usePendingEvents } from '@/hooks/usePendingEvents';
import { startLevelTest } from '@/services/lessons/levelTestRuns';
import { levelTestEvent, submitLevelTest } from '@/services/sync/events/lessonEvents';
import { showErrorToast } from '@/services/toasts';

import {
  getQueryKey,
  useEndpointMutation,
  useEndpointPages,
  type EndpointMutation,
} from './endpointHooks';

const HISTORY_PAGE_SIZE = 5;

export function useStartLevelTestMutation(): UseMutationResult<string, unknown, void> {
  const account = useAccount();
  return useMutation({ mutationFn: () => startLevelTest(account), onError: showErrorToast });
}

export function useLevelTestPages(): UseInfiniteQueryResult<LevelTestSummary[]> {
  return useEndpointPages(listLevelTestsEndpoint, { query: { limit: HISTORY_PAGE_SIZE } });
}

/** While the answers are in the outbox, the query submits them itself, which is idempotent. */
export function useLevelTestResult(id: string): {
  query: UseQueryResult<LevelTestResult>;
  isUnsent: boolean;
} {
  const account = useAccount();
  const unsentEvent = usePendingEvents(levelTestEvent).find(({ payload }) => payload.id === id);
  const request = { params: { id } };
  const query = useQuery({
    queryKey: getQueryKey(getLevelTestResultEndpoint, request),
    queryFn: () =>
      unsentEvent
        ? submitLevelTest(account, unsentEvent)
        : account.api.call(getLevelTestResultEndpoint, request),
  });
  return { query, isUnsent: unsentEvent !== undefined };
}

export function useChooseLevelMutation(): EndpointMutation<typeof chooseLevelEndpoint> {
  return useEndpointMutation(chooseLevelEndpoint, { invalidates: [getProfileEndpoint] });
}
