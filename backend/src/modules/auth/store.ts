export interface SignInCode {
  emailHash: string;
  codeHash: string;
  wrongTries: number;
  expiresAt: string;
}

export interface CodeStore {
  /** Reads an address's code, and makes other transactions wait for it. */
  lock(emailHash: string): Promise<SignInCode | undefined>;
  /** An address has one code, so this replaces any other. */
  save(code: SignInCode): Promise<void>;
  remove(emailHash: string): Promise<void>;
}

export interface StoredSession {
  tokenHash: string;
  userId: string;
  expiresAt: string;
}

/** The time between a restored backup and its restore. */
export interface SessionGap {
  startsAt: string;
  endsAt: string;
}

export interface SessionStore {
  add(session: StoredSession): Promise<void>;
  find(tokenHash: string): Promise<StoredSession | undefined>;
  extend(tokenHash: string, expiresAt: string): Promise<void>;
  remove(tokenHash: string): Promise<void>;
  findLatestExpiry(): Promise<string | undefined>;
  addGap(gap: SessionGap): Promise<void>;
  isInGap(instant: string): Promise<boolean>;
}
