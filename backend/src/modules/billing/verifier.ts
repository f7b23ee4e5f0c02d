interface VerifiedPurchase {
  /** The store that sold it. It becomes the account's `premiumSource`. */
  source: string;
  /** The store's id for the subscription, which stays the same through its renewals. */
  subscriptionId: string;
  planId: string;
  /** An ISO instant, in the past once the subscription has lapsed or was refunded. */
  endsAt: string;
}

export interface ReceiptVerifier {
  /**
   * The present state of the subscription that a receipt was issued for, however old the receipt.
   * Null if the store did not issue it. Throws if the store cannot be asked.
   */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}
