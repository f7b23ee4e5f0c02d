export interface Usage {
  used: number;
  expiresAt: string;
}

export interface QuotaStore {
  /** Counts one use and locks the key. A count that has expired starts again, until `expiresAt`. */
  increment(key: string, now: string, expiresAt: string): Promise<Usage>;
  decrement(key: string): Promise<void>;
}
