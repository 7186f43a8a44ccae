import { lte } from 'drizzle-orm';

import { enqueueJob, type Job } from '../jobs/job';
import { refreshPurchase } from './purchases';
import { purchases } from './tables';

export const refreshPurchaseJob: Job<{ purchaseId: string }> = {
  name: 'refreshPurchase',
  // The purchase stays due after a failure, so enqueueDuePurchases adds it again.
  maxAttempts: 1,
  run: (context, { purchaseId }) => refreshPurchase(context, purchaseId),
};

export const enqueueDuePurchasesJob: Job = {
  name: 'enqueueDuePurchases',
  schedule: '*/10 * * * *',
  async run({ database, clock, purchaseVerifier }) {
    if (!purchaseVerifier) return;
    const duePurchases = await database
      .select({ purchaseId: purchases.id })
      .from(purchases)
      .where(lte(purchases.nextVerificationAt, clock.getNow()));
    for (const payload of duePurchases) {
      await enqueueJob(database, refreshPurchaseJob, payload, {
        jobKey: `refreshPurchase:${payload.purchaseId}`,
      });
    }
  },
};
