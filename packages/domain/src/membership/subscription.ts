import { z } from 'zod';

/** The id of the monthly membership in the stores. */
export const MONTHLY_PRODUCT_ID = 'cuebird.membership.monthly';
/** The productId of a membership that an operator granted. No store sells it. */
export const GRANT_PRODUCT_ID = 'operator-grant';

export const subscriptionSchema = z.object({
  productId: z.string(),
  /** In `grace` a renewal payment has failed, and the store keeps trying until renewsAt. */
  state: z.enum(['active', 'grace', 'expired']),
  /** The end of the current period, or of the last one when state is `expired`. */
  renewsAt: z.iso.datetime(),
  /** False after the learner has cancelled in the store, and for a granted membership. */
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export type MembershipStatus = 'free' | 'active' | 'granted' | 'cancelled' | 'grace' | 'expired';

export function getMembershipStatus(subscription: Subscription | null): MembershipStatus {
  if (!subscription) return 'free';
  if (subscription.state !== 'active') return subscription.state;
  if (subscription.productId === GRANT_PRODUCT_ID) return 'granted';
  return subscription.willRenew ? 'active' : 'cancelled';
}
