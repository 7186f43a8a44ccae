import type { Database } from '../database/connection';
import { subscriptions, type SubscriptionRow } from './tables';

export interface Membership {
  isMember: boolean;
  memberUntil: Date | null;
}

export function deriveMembership(subscription: SubscriptionRow | null, now: Date): Membership {
  if (!subscription || subscription.state === 'expired' || subscription.renewsAt <= now) {
    return { isMember: false, memberUntil: null };
  }
  return { isMember: true, memberUntil: subscription.renewsAt };
}

/** Makes userId a member until memberUntil, without a purchase. */
export async function grantMembership(
  database: Database,
  userId: string,
  memberUntil: Date,
): Promise<void> {
  const columns = { productId: 'operator-grant', state: 'active' as const, renewsAt: memberUntil };
  await database
    .insert(subscriptions)
    .values({ userId, ...columns })
    .onConflictDoUpdate({ target: subscriptions.userId, set: columns });
}
