/** The store's side of a membership. */
export interface Billing {
  restore(): Promise<unknown>;
}
