import type { PurchaseRequest } from '@dayfarer/core/api';
import type { ComponentType } from 'react';

export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** A decimal. */
  price: string;
  currency: string;
  /** 0 if the plan has no trial, or this buyer has had theirs. */
  trialDays: number;
}

export interface Purchase extends PurchaseRequest {
  /** False once it has lapsed. */
  isActive: boolean;
}

/** A store that sells Premium. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  /** Null if the user cancelled. Rejects if the payment failed. */
  purchase(planId: string): Promise<Purchase | null>;
  /** Asks the store for the buyer's latest purchase, which may need their password. */
  restore(): Promise<Purchase | null>;
  /** The latest purchase that this device knows of. It is asked often, and must not prompt. */
  status(): Promise<Purchase | null>;
  /** The store's own way to manage a subscription, shown on the Subscription screen. */
  Controls?: ComponentType;
}
