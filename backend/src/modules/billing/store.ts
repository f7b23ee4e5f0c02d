export interface Purchase {
  /** Its source and the store's own id. */
  id: string;
  userId: string;
  source: string;
  planId: string;
  /** Kept to ask the store about renewals. */
  receipt: string;
  endsAt: string;
}

export interface PurchaseStore {
  find(id: string): Promise<Purchase | undefined>;
  /** The one that ends last. */
  findLatestEnding(userId: string): Promise<Purchase | undefined>;
  /** Adds or replaces it. False, with nothing written, if another user has it. */
  save(purchase: Purchase): Promise<boolean>;
}
