import type { SupportRequest } from '@dayfarer/core/api';

export interface StoredSupportRequest extends SupportRequest {
  id: string;
  userId: string;
  isPriority: boolean;
}

/** Holds each request until it has been mailed. */
export interface SupportRequestStore {
  add(request: StoredSupportRequest): Promise<void>;
  find(id: string): Promise<StoredSupportRequest | undefined>;
  remove(id: string): Promise<void>;
}
