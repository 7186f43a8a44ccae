import type { MembershipSummary } from '@cuebird/domain/membership/endpoints';
import { GRANT_PRODUCT_ID } from '@cuebird/domain/membership/subscription';
import { eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { subscriptions, type SubscriptionRow } from './tables';

// A store charges at renewsAt, and the server learns of it at its next verification.
const RENEWAL_TOLERANCE_MS = 60 * 60 * 1000;

export interface Membership {
  isMember: boolean;
  memberUntil: Date | null;
}

export function deriveMembership(subscription: SubscriptionRow | null, now: Date): Membership {
  if (!subscription || subscription.state === 'expired')
    return { isMember: false, memberUntil: null };
  const { state, willRenew, renewsAt } = subscription;
  const toleranceMs = state === 'active' && willRenew ? RENEWAL_TOLERANCE_MS : 0;
  const isMember = now.getTime() < renewsAt.getTime() + toleranceMs;
  return { isMember, memberUntil: isMember ? renewsAt : null };
}

/** Stores subscription, unless another purchase or grant of the learner lasts longer. */
export async function saveSubscription(
  database: Database,
  subscription: SubscriptionRow,
): Promise<void> {
  await database
    .insert(subscriptions)
    .values(subscription)
    .onConflictDoUpdate({
      target: subscriptions.userId,
      set: subscription,
      setWhere: sql`${subscriptions.purchaseId} = excluded.purchase_id
        or ${subscriptions.state} = 'expired'
        or (excluded.state <> 'expired' and ${subscriptions.renewsAt} < excluded.renews_at)`,
    });
}

/** Makes userId a member until at least memberUntil, without a purchase. */
export function grantMembership(
  database: Database,
  userId: string,
  memberUntil: Date,
): Promise<void> {
  return saveSubscription(database, {
    userId,
    productId: GRANT_PRODUCT_ID,
    state: 'active',
    renewsAt: memberUntil,
    willRenew: false,
    purchaseId: null,
  });
}

export async function getMembershipSummary(
  context: ServerContext,
  userId: string,
): Promise<MembershipSummary> {
  const arePurchasesOpen = context.purchaseVerifier !== null;
  const [row] = await context.database
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId));
  if (!row) return { isMember: false, arePurchasesOpen, subscription: null };

  const { isMember } = deriveMembership(row, context.clock.getNow());
  return {
    isMember,
    arePurchasesOpen,
    subscription: {
      productId: row.productId,
      state: isMember ? row.state : 'expired',
      renewsAt: row.renewsAt.toISOString(),
      willRenew: row.willRenew,
    },
  };
}
