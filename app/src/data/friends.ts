import {
  acceptFriendEndpoint,
  getFriendsEndpoint,
  getPublicProfileEndpoint,
  removeFriendEndpoint,
  requestFriendEndpoint,
  setBlockEndpoint,
  type FriendList,
  type PublicProfile,
} from '@cuebird/domain/community/learners';
import type { UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useRefetchOnFocusOptions } from '@/hooks/useRefetchOnFocusOptions';

import { useEndpointMutation, useEndpointQuery, type EndpointMutation } from './endpointHooks';

const invalidates = [getFriendsEndpoint, getPublicProfileEndpoint];

export function useFriendsQuery(): UseQueryResult<FriendList> {
  return useEndpointQuery(getFriendsEndpoint, undefined, useRefetchOnFocusOptions());
}

export function usePublicProfileQuery(learnerId: string): UseQueryResult<PublicProfile> {
  return useEndpointQuery(
    getPublicProfileEndpoint,
    { params: { id: learnerId } },
    useRefetchOnFocusOptions(),
  );
}

export function useRequestFriendMutation(): EndpointMutation<typeof requestFriendEndpoint> {
  return useEndpointMutation(requestFriendEndpoint, { invalidates, showsErrorToast: false });
}

export function useAcceptFriendMutation(): EndpointMutation<typeof acceptFriendEndpoint> {
  return useEndpointMutation(acceptFriendEndpoint, { invalidates });
}

export function useRemoveFriendMutation(): EndpointMutation<typeof removeFriendEndpoint> {
  return useEndpointMutation(removeFriendEndpoint, { invalidates });
}

export function useBlockMutation(): EndpointMutation<typeof setBlockEndpoint> {
  const { queryClient } = useAccount();
  // A block changes every list in which the other learner can appear.
  return useEndpointMutation(setBlockEndpoint, {
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
