import { PRODUCTS, type BillingPeriod, type Product } from '@creator/contracts/products';
import type { PaidTier } from '@creator/contracts/tiers';
import type { StoreProduct } from '../../device/account/AccountServices.ts';

export type Plan = Product & StoreProduct;

/** The words that follow a price. */
export const BILLING_PERIOD_LABELS: Record<BillingPeriod, string> = { annual: 'a year', monthly: 'a month' };

/** The tier's plans that the App Store offers, annual first. */
export function listPlans(storeProducts: StoreProduct[], tier: PaidTier): Plan[] {
  return PRODUCTS.filter((product) => product.tier === tier)
    .flatMap((product) =>
      storeProducts
        .filter(({ productId }) => productId === product.productId)
        .map((storeProduct) => ({ ...product, ...storeProduct })),
    )
    .sort((left, right) => right.price - left.price);
}

/** Such as "$143.88 a year", with no-break spaces. */
export function formatPlanPrice({ displayPrice, billingPeriod }: Plan): string {
  return `${displayPrice} ${BILLING_PERIOD_LABELS[billingPeriod]}`.replaceAll(' ', '\u00A0');
}

export function formatMonthlyEquivalent({ price, currencyCode }: StoreProduct, locale: string): string {
  return new Intl.NumberFormat(locale, { style: 'currency', currency: currencyCode }).format(price / 12);
}

/** Rounded down, so that the saving is never overstated. */
export function calculateSavingPercentage(annualProduct: StoreProduct, monthlyProduct: StoreProduct): number {
  return Math.floor(100 * (1 - annualProduct.price / (12 * monthlyProduct.price)));
}
