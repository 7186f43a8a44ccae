import { getProfileEndpoint, updateProfileEndpoint } from '@cuebird/domain/accounts/endpoints';
import type { Profile } from '@cuebird/domain/accounts/profile';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useProfileStore } from '@/storage/deviceStores';

import {
  getQueryKey,
  useEndpointMutation,
  useEndpointQuery,
  type EndpointMutation,
} from './endpointHooks';

/** Returns the signed-in profile. Invalidate getProfileEndpoint to refresh it. */
export function useProfile(): Profile {
  const { initialProfile } = useAccount();
  return useProfileStore((state) => state.profile) ?? initialProfile;
}

/** Copies each response of GET /me to the profile store. */
export function useProfileSync(): void {
  const { queryClient } = useAccount();
  const { data: profile } = useEndpointQuery(getProfileEndpoint, undefined);
  useEffect(() => {
    const previous = useProfileStore.getState().profile;
    if (!profile || !previous) return;
    useProfileStore.setState({ profile });
    // Most responses depend on the learning language or on membership.
    if (previous.learnLang !== profile.learnLang || previous.isMember !== profile.isMember) {
      void queryClient.invalidateQueries();
    }
  }, [profile, queryClient]);
}

export function useUpdateProfileMutation(): EndpointMutation<typeof updateProfileEndpoint> {
  const { queryClient } = useAccount();
  return useEndpointMutation(updateProfileEndpoint, {
    onSuccess: (profile) =>
      queryClient.setQueryData(getQueryKey(getProfileEndpoint, undefined), profile),
  });
}
