import type { SubscriptionRow } from './tables';

export interface PurchaseVerifier {
  /** Asks the store about a purchase. Resolves to null when the store does not know it. */
  verifyPurchase(purchaseToken: string): Promise<Omit<SubscriptionRow, 'userId'> | null>;
}
