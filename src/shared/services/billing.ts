export interface BillingPeriod {
  unit: 'week' | 'month' | 'year';
  count: number;
}

export interface Offer {
  /** Formatted by the store, in the currency of the user's account. */
  price: string;
  period: BillingPeriod;
}

export type BillingFailure = 'offline' | 'failed';
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | BillingFailure;
export type RestoreResult = 'restored' | 'notFound' | 'pending' | 'cancelled' | BillingFailure;

/** The Ringlow Pro subscription in the app store. No method rejects. */
export interface Billing {
  getOffer(): Promise<Offer | BillingFailure>;
  purchase(): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store, so only a tap may call it. */
  restore(): Promise<RestoreResult>;
  /**
   * Reads the entitlement that the store caches on the device. Resolves to null without a
   * successful reply, in which case `settings.isPro` stays valid.
   */
  isPro(): Promise<boolean | null>;
  /** Opens the store's page for cancelling the subscription. Resolves to false on a failure. */
  openSubscriptionSettings(): Promise<boolean>;
  /** Calls `listener` when the entitlement may have changed. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
