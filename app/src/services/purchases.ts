import { getProfileEndpoint } from '@cuebird/domain/accounts/endpoints';
import { ApiRefusal } from '@cuebird/domain/api/responses';
import {
  claimPurchaseEndpoint,
  getMembershipEndpoint,
  type MembershipSummary,
} from '@cuebird/domain/membership/endpoints';

import { getQueryKey, invalidateEndpoints } from '@/data/endpointHooks';

import type { Account, AccountService } from './account';
import type { Billing, Entitlement, PurchaseResult } from './billing';
import { subscribeToReconnect } from './connectivity';

const CLAIM_RETRY_DELAY_MS = 30_000;

/** `unconfirmed`: the store reports a purchase, but the server could not verify it yet. */
export type PurchaseOutcome =
  PurchaseResult['status'] | 'restored' | 'nothingToRestore' | 'unconfirmed';

export interface PurchaseService extends AccountService {
  purchaseProduct(billing: Billing, productId: string): Promise<PurchaseOutcome>;
  restorePurchase(billing: Billing): Promise<PurchaseOutcome>;
}

/** Hands each entitlement from the store to the server, and retries until the server answers. */
export function createPurchaseService({ api, queryClient, services }: Account): PurchaseService {
  let unconfirmedEntitlement: Entitlement | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** Resolves to null when the claim will be retried, and rejects when it is refused. */
  async function claimEntitlement(entitlement: Entitlement): Promise<MembershipSummary | null> {
    clearTimeout(retryTimer);
    unconfirmedEntitlement = null;
    try {
      const body = { purchaseToken: entitlement.purchaseToken };
      const membership = await api.call(claimPurchaseEndpoint, { body });
      await invalidateEndpoints(queryClient, [getProfileEndpoint]);
      queryClient.setQueryData(getQueryKey(getMembershipEndpoint, undefined), membership);
      return membership;
    } catch (error) {
      if (isStopped || (error instanceof ApiRefusal && error.statusCode < 500)) throw error;
      unconfirmedEntitlement = entitlement;
      retryTimer = setTimeout(retryClaim, CLAIM_RETRY_DELAY_MS);
      return null;
    }
  }

  function claimInBackground(entitlement: Entitlement): void {
    claimEntitlement(entitlement).catch((error) => console.warn('Purchase claim failed', error));
  }

  function retryClaim(): void {
    if (unconfirmedEntitlement && !isStopped) claimInBackground(unconfirmedEntitlement);
  }

  const removeEntitlementListener = services.billing?.addEntitlementListener(claimInBackground);
  const unsubscribeFromReconnect = subscribeToReconnect(retryClaim);

  return {
    async purchaseProduct(billing, productId) {
      const result = await billing.purchase(productId);
      if (result.status !== 'purchased') return result.status;
      return (await claimEntitlement(result.entitlement))?.isMember ? 'purchased' : 'unconfirmed';
    },
    async restorePurchase(billing) {
      const entitlement = await billing.restore();
      if (!entitlement || entitlement.state === 'expired') return 'nothingToRestore';
      const membership = await claimEntitlement(entitlement);
      if (!membership) return 'unconfirmed';
      return membership.isMember ? 'restored' : 'nothingToRestore';
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      removeEntitlementListener?.();
      unsubscribeFromReconnect();
    },
  };
}
