import { randomUUID } from 'node:crypto';

import { MONTHLY_PRODUCT_ID } from '@cuebird/domain/membership/subscription';
import type { Clock } from '@cuebird/server/context';
import type {
  PurchaseVerifier,
  VerifiedPurchase,
} from '@cuebird/server/membership/purchaseVerifier';
import { DateTime, type DurationLike } from 'luxon';

const BILLING_PERIOD = { months: 1 };
const GRACE_PERIOD = { days: 7 };

export const STORE_COMMANDS = [
  'grant',
  'renew',
  'cancel',
  'grace',
  'expire',
  'decline',
  'dismiss',
  'defer',
] as const;
type StoreCommand = (typeof STORE_COMMANDS)[number];
type CheckoutStatus = 'purchased' | 'declined' | 'cancelled' | 'pending';

/** An app store in memory, with one store account for each recipient. A token is its purchaseId. */
export interface FakeStore extends PurchaseVerifier {
  runCommand(recipient: string, command: StoreCommand): void;
  /** Buys the membership, unless `decline`, `dismiss` or `defer` was the last command. */
  completeCheckout(recipient: string): CheckoutStatus;
  getPurchase(recipient: string): VerifiedPurchase | null;
}

function addDuration(start: Date, duration: DurationLike): Date {
  return DateTime.fromJSDate(start).toUTC().plus(duration).toJSDate();
}

export function createFakeStore(clock: Clock): FakeStore {
  const purchasesByRecipient = new Map<string, VerifiedPurchase>();
  const nextCheckoutStatuses = new Map<string, CheckoutStatus>();

  function createPurchase(): VerifiedPurchase {
    return {
      purchaseId: randomUUID(),
      productId: MONTHLY_PRODUCT_ID,
      state: 'active',
      renewsAt: addDuration(clock.getNow(), BILLING_PERIOD),
      willRenew: true,
    };
  }

  function runCommand(recipient: string, command: StoreCommand): void {
    const now = clock.getNow();
    const purchase = purchasesByRecipient.get(recipient) ?? createPurchase();
    const changePurchase = (changes: Partial<VerifiedPurchase>): unknown =>
      purchasesByRecipient.set(recipient, { ...purchase, ...changes });
    const startPeriod = (start: Date): unknown =>
      changePurchase({
        state: 'active',
        willRenew: true,
        renewsAt: addDuration(start, BILLING_PERIOD),
      });
    const handlers: Record<StoreCommand, () => unknown> = {
      grant: () => startPeriod(now),
      renew: () => startPeriod(purchase.renewsAt),
      cancel: () => changePurchase({ willRenew: false }),
      grace: () => changePurchase({ state: 'grace', renewsAt: addDuration(now, GRACE_PERIOD) }),
      expire: () => changePurchase({ state: 'expired', willRenew: false, renewsAt: now }),
      decline: () => nextCheckoutStatuses.set(recipient, 'declined'),
      dismiss: () => nextCheckoutStatuses.set(recipient, 'cancelled'),
      defer: () => nextCheckoutStatuses.set(recipient, 'pending'),
    };
    nextCheckoutStatuses.delete(recipient);
    handlers[command]();
  }

  return {
    runCommand,
    completeCheckout(recipient) {
      const status = nextCheckoutStatuses.get(recipient) ?? 'purchased';
      nextCheckoutStatuses.delete(recipient);
      if (status === 'purchased') runCommand(recipient, 'grant');
      return status;
    },
    getPurchase: (recipient) => purchasesByRecipient.get(recipient) ?? null,
    verifyPurchase: async (purchaseToken) =>
      [...purchasesByRecipient.values()].find(({ purchaseId }) => purchaseId === purchaseToken) ??
      null,
  };
}
