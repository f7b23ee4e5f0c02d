export { createPostgresPurchaseStore } from './postgresStore';
export { endPremium, grantPremium } from './premium';
export { reviewPurchase } from './purchases';
export { billingRoutes } from './routes';
export type { Purchase, PurchaseStore } from './store';
export type { ReceiptVerifier } from './verifier';
