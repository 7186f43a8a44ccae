import type { Subscription } from '@cuebird/domain/membership/subscription';

export interface Product {
  productId: string;
  /** The price of one month, as the store formats it for the learner's country. */
  displayPrice: string;
}

/** What the store reports on the device. Only the server's verification makes a member. */
export interface Entitlement extends Pick<Subscription, 'state' | 'renewsAt'> {
  /** The proof of purchase that the server's PurchaseVerifier accepts. */
  purchaseToken: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  /** A `pending` purchase awaits approval, such as a parent's, and arrives through the listener. */
  | { status: 'declined' | 'cancelled' | 'pending' };

/** The store's side of a membership. A method rejects when the store cannot be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Resolves to null when the store account has never subscribed. */
  restore(): Promise<Entitlement | null>;
  /** Calls listener with the current entitlement and each change. Returns its remover. */
  addEntitlementListener(listener: (entitlement: Entitlement) => void): () => void;
}
