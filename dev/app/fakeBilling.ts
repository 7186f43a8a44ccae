import { isEqual } from 'es-toolkit';

import type { AppServices } from '@/services/appServices';
import type { Billing, Entitlement } from '@/services/billing';

const POLL_INTERVAL_MS = 3_000;

/** A Billing that buys from the dev server's fake store. */
export function createFakeBilling({ apiUrl, tokenStore }: AppServices): Billing {
  async function callStore<Response>(method: 'GET' | 'POST', path: string): Promise<Response> {
    const response = await fetch(`${apiUrl}/dev/store/${path}`, {
      method,
      headers: { Authorization: `Bearer ${await tokenStore.readToken()}` },
    });
    if (!response.ok) throw new Error(`/dev/store/${path} answered ${response.status}`);
    return response.json();
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    return (await callStore<{ entitlement: Entitlement | null }>('GET', 'entitlement')).entitlement;
  }

  return {
    getProducts: () => callStore('GET', 'products'),
    purchase: () => callStore('POST', 'checkout'),
    restore: getEntitlement,
    addEntitlementListener(listener) {
      let lastEntitlement: Entitlement | null = null;
      const interval = setInterval(async () => {
        const entitlement = await getEntitlement().catch(() => lastEntitlement);
        if (entitlement && !isEqual(entitlement, lastEntitlement)) listener(entitlement);
        lastEntitlement = entitlement;
      }, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}
