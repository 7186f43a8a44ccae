import type { Clip, ClipSummary } from '@cuebird/domain/clips/clip';
import { listClipsEndpoint, type ClipListQuery } from '@cuebird/domain/clips/endpoints';
import {
  getClipLikeEndpoint,
  getHomeEndpoint,
  getSeriesEndpoint,
  listFeedEndpoint,
  listLikedClipsEndpoint,
  recommendClipEndpoint,
  recordFeedViewEndpoint,
  setClipLikeEndpoint,
  type ClipLike,
  type Home,
} from '@cuebird/domain/discovery/endpoints';
import type { Recommendation } from '@cuebird/domain/discovery/recommendation';
import type { Series } from '@cuebird/domain/discovery/series';
import { getLocalDate } from '@cuebird/domain/localDate';
import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useRefetchOnFocusOptions } from '@/hooks/useRefetchOnFocusOptions';
import { showErrorToast } from '@/services/toasts';

import {
  getQueryKey,
  invalidateEndpoints,
  useEndpointMutation,
  useEndpointPages,
  useEndpointQuery,
  type EndpointMutation,
} from './endpointHooks';
import { useProfile } from './profile';

const FEED_PAGE_SIZE = 8;
const NO_LIKES: ClipLike = { isLiked: false, likeCount: 0 };

type ClipFilters = Pick<ClipListQuery, 'lang' | 'kind' | 'level' | 'search'>;

export function useHomeQuery(): UseQueryResult<Home> {
  const query = { lang: useProfile().learnLang };
  const options = { ...useRefetchOnFocusOptions(), isPersisted: true };
  return useEndpointQuery(getHomeEndpoint, { query }, options);
}

export function useSeriesQuery(seriesId: string): UseQueryResult<Series> {
  const options = { ...useRefetchOnFocusOptions(), isPersisted: true };
  return useEndpointQuery(getSeriesEndpoint, { params: { id: seriesId } }, options);
}

export function useClipPages(filters: ClipFilters): UseInfiniteQueryResult<ClipSummary[]> {
  const query = { lang: useProfile().learnLang, ...filters };
  const options = { ...useRefetchOnFocusOptions(), keepsPreviousData: true };
  return useEndpointPages(listClipsEndpoint, { query }, options);
}

export function useLikedClipPages(): UseInfiniteQueryResult<ClipSummary[]> {
  const query = { lang: useProfile().learnLang };
  return useEndpointPages(listLikedClipsEndpoint, { query }, useRefetchOnFocusOptions());
}

export function useFeedPages(
  visitId: string,
  firstClipId?: string,
): UseInfiniteQueryResult<Clip[]> {
  const query = { lang: useProfile().learnLang, visitId, firstClipId, limit: FEED_PAGE_SIZE };
  return useEndpointPages(listFeedEndpoint, { query });
}

/** A lost view only lets the clip come up again sooner, so a failure shows nothing. */
export function useRecordFeedViewMutation(): EndpointMutation<typeof recordFeedViewEndpoint> {
  return useEndpointMutation(recordFeedViewEndpoint, { showsErrorToast: false });
}

/** Each call of the endpoint gives another clip, so only a new requestId causes one. */
export function useRecommendationQuery(requestId: string): UseQueryResult<Recommendation> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [recommendClipEndpoint.path, requestId],
    queryFn: () =>
      api.call(recommendClipEndpoint, { body: { localDate: getLocalDate(new Date()) } }),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** A toggle shows at once, and reverts with a message if the server does not store it. */
export function useClipLike(clipId: string): ClipLike & { toggleLike(): void } {
  const { api, queryClient } = useAccount();
  const request = { params: { id: clipId } };
  const queryKey = getQueryKey(getClipLikeEndpoint, request);
  const { data: storedLike = NO_LIKES } = useEndpointQuery(getClipLikeEndpoint, request);
  const mutation = useMutation({
    mutationKey: queryKey,
    // Calls in one scope run in sequence, so the last tap wins.
    scope: { id: `clipLike/${clipId}` },
    mutationFn: (isLiked: boolean) =>
      api.call(setClipLikeEndpoint, { ...request, body: { isLiked } }),
    async onSuccess(like) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, like);
      void invalidateEndpoints(queryClient, [getHomeEndpoint, listLikedClipsEndpoint]);
    },
    onError: showErrorToast,
  });
  const isLiked = mutation.isPending ? mutation.variables : storedLike.isLiked;
  return {
    isLiked,
    likeCount: storedLike.likeCount + Number(isLiked) - Number(storedLike.isLiked),
    toggleLike: () => mutation.mutate(!isLiked),
  };
}
