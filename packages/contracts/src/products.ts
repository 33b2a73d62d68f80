import type { PaidTier } from './tiers.ts';

export type BillingPeriod = 'monthly' | 'annual';
export type Product = { productId: string; tier: PaidTier; billingPeriod: BillingPeriod };

/** The App Store subscriptions. All four are in one subscription group, with Studio above Pro. */
export const PRODUCTS: readonly Product[] = [
  { productId: 'creator_pipeline.pro.monthly', tier: 'pro', billingPeriod: 'monthly' },
  { productId: 'creator_pipeline.pro.annual', tier: 'pro', billingPeriod: 'annual' },
  { productId: 'creator_pipeline.studio.monthly', tier: 'studio', billingPeriod: 'monthly' },
  { productId: 'creator_pipeline.studio.annual', tier: 'studio', billingPeriod: 'annual' },
];

export function findProduct(productId: string): Product | undefined {
  return PRODUCTS.find((product) => product.productId === productId);
}
