import {
  getSignInOptionsEndpoint,
  requestCodeEndpoint,
  verifyCodeEndpoint,
} from '@cuebird/domain/accounts/endpoints';
import { QueryClient, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import type { AppServices } from '@/services/appServices';
import { signIn } from '@/services/session';

import { createApiClient } from './apiClient';

// No account, and so no account's query client, exists before sign-in.
const REQUEST_OPTIONS = { networkMode: 'always', gcTime: 0 } as const;
const guestQueryClient = new QueryClient({
  defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS },
});

export function useIsPhoneSignInOffered(services: AppServices): boolean {
  const { data } = useQuery(
    {
      queryKey: [getSignInOptionsEndpoint.path],
      queryFn: () => createApiClient(services).call(getSignInOptionsEndpoint),
      retry: true,
    },
    guestQueryClient,
  );
  return data?.channels.includes('phone') ?? false;
}

export function useRequestCodeMutation(
  services: AppServices,
): UseMutationResult<void, Error, string> {
  return useMutation(
    {
      mutationFn: (recipient) =>
        createApiClient(services).call(requestCodeEndpoint, { body: { recipient } }),
    },
    guestQueryClient,
  );
}

export function useVerifyCodeMutation(
  services: AppServices,
  recipient: string,
): UseMutationResult<void, Error, string> {
  return useMutation(
    {
      async mutationFn(verificationCode) {
        const { token, profile } = await createApiClient(services).call(verifyCodeEndpoint, {
          body: { recipient, verificationCode },
        });
        await signIn(services, token, profile);
      },
    },
    guestQueryClient,
  );
}
