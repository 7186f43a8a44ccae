import { getProfileEndpoint } from '@cuebird/domain/accounts/endpoints';
import {
  getMembershipEndpoint,
  type MembershipSummary,
} from '@cuebird/domain/membership/endpoints';
import { MONTHLY_PRODUCT_ID } from '@cuebird/domain/membership/subscription';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import type { Billing, Product } from '@/services/billing';
import { createPurchaseService } from '@/services/purchases';

import { invalidateEndpoints, useEndpointQuery } from './endpointHooks';
import { useProfile } from './profile';

export function useMembershipQuery(): UseQueryResult<MembershipSummary> {
  const { queryClient } = useAccount();
  const query = useEndpointQuery(getMembershipEndpoint, undefined, {
    isPersisted: true,
    staleTime: 0,
  });
  const isProfileStale = useProfile().isMember !== query.data?.isMember && query.isSuccess;
  useEffect(() => {
    if (isProfileStale) void invalidateEndpoints(queryClient, [getProfileEndpoint]);
  }, [isProfileStale, queryClient]);
  return query;
}

/** `data` is null when the store does not sell the membership in the learner's country. */
export function useMonthlyProductQuery(billing: Billing): UseQueryResult<Product | null> {
  return useQuery({
    queryKey: ['monthlyProduct'],
    async queryFn() {
      const products = await billing.getProducts();
      return products.find(({ productId }) => productId === MONTHLY_PRODUCT_ID) ?? null;
    },
  });
}

/** Starts sending the store's entitlements to the server, such as a renewal or a late approval. */
export function useEntitlementSync(): void {
  const account = useAccount();
  useEffect(() => void account.getService(createPurchaseService), [account]);
}
