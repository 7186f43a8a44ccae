import type { SubscriptionRow } from './tables';

export interface VerifiedPurchase extends Omit<SubscriptionRow, 'userId'> {
  /** The store's id of the subscription, which stays the same across renewals and tokens. */
  purchaseId: string;
}

export interface PurchaseVerifier {
  /**
   * Asks the store for the current state of a purchase. Resolves to null when the store does not
   * know purchaseToken, and rejects when the store cannot be reached.
   */
  verifyPurchase(purchaseToken: string): Promise<VerifiedPurchase | null>;
}
