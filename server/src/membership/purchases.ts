import { MONTHLY_PRODUCT_ID } from '@cuebird/domain/membership/subscription';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { consumeRateLimit, type RateLimit } from '../rate-limits/rateLimits';
import { saveSubscription } from './membership';
import type { VerifiedPurchase } from './purchaseVerifier';
import { purchases, subscriptions } from './tables';

// A refund or a cancellation can happen at any time in a period.
const MAX_VERIFICATION_INTERVAL_MS = 24 * 60 * 60 * 1000;
const CLAIM_LIMIT: RateLimit = {
  name: 'Claiming purchases',
  maxCount: 60,
  windowSec: 60 * 60,
  errorCode: 'rateLimited',
};

async function verifyPurchase(
  { purchaseVerifier, logger }: ServerContext,
  purchaseToken: string,
): Promise<VerifiedPurchase | null> {
  if (!purchaseVerifier)
    throw new ApiError(409, 'purchasesNotOpen', 'The server has no PurchaseVerifier');
  const purchase = await purchaseVerifier.verifyPurchase(purchaseToken).catch((error) => {
    logger.warn({ err: error }, 'verifyPurchase failed');
    throw new ApiError(503, 'serviceUnavailable', 'The store did not answer');
  });
  return purchase?.productId === MONTHLY_PRODUCT_ID ? purchase : null;
}

function getNextVerificationTime(purchase: VerifiedPurchase, now: Date): Date | null {
  if (purchase.state === 'expired') return null;
  return new Date(
    Math.min(purchase.renewsAt.getTime(), now.getTime() + MAX_VERIFICATION_INTERVAL_MS),
  );
}

async function savePurchase(
  context: ServerContext,
  userId: string,
  purchaseToken: string,
  purchase: VerifiedPurchase,
): Promise<void> {
  const nextVerificationAt = getNextVerificationTime(purchase, context.clock.getNow());
  await context.database.transaction(async (transaction) => {
    const savedRows = await transaction
      .insert(purchases)
      .values({ id: purchase.purchaseId, userId, purchaseToken, nextVerificationAt })
      .onConflictDoUpdate({
        target: purchases.id,
        set: { purchaseToken, nextVerificationAt },
        setWhere: eq(purchases.userId, userId),
      })
      .returning({ id: purchases.id });
    if (savedRows.length === 0)
      throw new ApiError(409, 'purchaseAlreadyClaimed', 'The purchase belongs to another account');
    await saveSubscription(transaction, { ...purchase, userId });
  });
}

export async function claimPurchase(
  context: ServerContext,
  userId: string,
  purchaseToken: string,
): Promise<void> {
  await consumeRateLimit(context, CLAIM_LIMIT, userId);
  const purchase = await verifyPurchase(context, purchaseToken);
  if (!purchase)
    throw new ApiError(422, 'purchaseUnknown', 'purchaseToken is not a membership purchase');
  await savePurchase(context, userId, purchaseToken, purchase);
}

/** Updates a claimed purchase from the store. One that the store no longer knows expires. */
export async function refreshPurchase(context: ServerContext, purchaseId: string): Promise<void> {
  const [row] = await context.database.select().from(purchases).where(eq(purchases.id, purchaseId));
  if (!row) return;
  const purchase = await verifyPurchase(context, row.purchaseToken);
  if (purchase) return savePurchase(context, row.userId, row.purchaseToken, purchase);

  await context.database.transaction(async (transaction) => {
    await transaction
      .update(purchases)
      .set({ nextVerificationAt: null })
      .where(eq(purchases.id, purchaseId));
    await transaction
      .update(subscriptions)
      .set({ state: 'expired', renewsAt: context.clock.getNow(), willRenew: false })
      .where(eq(subscriptions.purchaseId, purchaseId));
  });
}
