import {
  getLeaderboardEndpoint,
  type Leaderboard,
  type LeaderboardQuery,
} from '@cuebird/domain/community/leaderboards';
import { getPublicProfileEndpoint } from '@cuebird/domain/community/learners';
import {
  getPublicationEndpoint,
  getPublicWorkEndpoint,
  listPublicWorksEndpoint,
  setPublicationEndpoint,
  setWorkLikeEndpoint,
  type Publication,
  type PublicWork,
} from '@cuebird/domain/community/publications';
import type { Page } from '@cuebird/domain/api/pages';
import { listWorksEndpoint } from '@cuebird/domain/works/endpoints';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useRefetchOnFocusOptions } from '@/hooks/useRefetchOnFocusOptions';

import {
  getQueryKey,
  useEndpointMutation,
  useEndpointPages,
  useEndpointQuery,
  type EndpointMutation,
} from './endpointHooks';

export function useLeaderboardQuery(query: Partial<LeaderboardQuery>): UseQueryResult<Leaderboard> {
  return useEndpointQuery(getLeaderboardEndpoint, { query }, useRefetchOnFocusOptions());
}

/** Not refetched on focus, so that the list keeps its order while a work is watched. */
export function usePublicWorkPages(learnerId?: string): UseInfiniteQueryResult<PublicWork[]> {
  return useEndpointPages(listPublicWorksEndpoint, { query: { learnerId } });
}

export function usePublicWorkQuery(workId: string): UseQueryResult<PublicWork> {
  return useEndpointQuery(getPublicWorkEndpoint, { params: { id: workId } });
}

export function useWorkLikeMutation(): EndpointMutation<typeof setWorkLikeEndpoint> {
  const { queryClient } = useAccount();
  return useEndpointMutation(setWorkLikeEndpoint, {
    invalidates: [getPublicWorkEndpoint, getPublicProfileEndpoint],
    // The work is replaced where it stands; a refetch would move it under the learner's finger.
    onSuccess(work) {
      queryClient.setQueryData(
        getQueryKey(getPublicWorkEndpoint, { params: { id: work.id } }),
        work,
      );
      queryClient.setQueriesData<InfiniteData<Page<PublicWork>>>(
        { queryKey: [listPublicWorksEndpoint.path] },
        (data) => {
          if (!data) return undefined;
          const pages = data.pages.map((page) => ({
            ...page,
            items: page.items.map((item) => (item.id === work.id ? work : item)),
          }));
          return { ...data, pages };
        },
      );
    },
  });
}

export function usePublicationQuery(workId: string, isMixed: boolean): UseQueryResult<Publication> {
  const { enabled, staleTime } = useRefetchOnFocusOptions();
  return useEndpointQuery(
    getPublicationEndpoint,
    { params: { id: workId } },
    { enabled: enabled && isMixed, staleTime },
  );
}

export function usePublicationMutation(): EndpointMutation<typeof setPublicationEndpoint> {
  const { queryClient } = useAccount();
  return useEndpointMutation(setPublicationEndpoint, {
    invalidates: [
      listWorksEndpoint,
      listPublicWorksEndpoint,
      getLeaderboardEndpoint,
      getPublicProfileEndpoint,
    ],
    onSuccess: (publication, { params }) =>
      queryClient.setQueryData(getQueryKey(getPublicationEndpoint, { params }), publication),
  });
}
