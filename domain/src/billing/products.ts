export const PLAN_IDS = ['premium_yearly', 'premium_monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const TOKEN_PACK_IDS = [
  'tokens_50',
  'tokens_200',
  'tokens_600',
] as const;
export type TokenPackId = (typeof TOKEN_PACK_IDS)[number];

/** The identifiers to register with each store. Prices are set there. */
export const PRODUCT_IDS = [...PLAN_IDS, ...TOKEN_PACK_IDS] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/** What an operator gives without a store. */
export const GRANT_IDS = ['premium_grant', 'tokens_grant'] as const;
export type GrantId = (typeof GRANT_IDS)[number];

export const PLAN_MONTH_COUNTS: Record<PlanId, number> = {
  premium_yearly: 12,
  premium_monthly: 1,
};

export const PACK_TOKEN_COUNTS: Record<TokenPackId, number> = {
  tokens_50: 50,
  tokens_200: 200,
  tokens_600: 600,
};

export function isPlanId(productId: ProductId | GrantId): productId is PlanId {
  return productId in PLAN_MONTH_COUNTS;
}

export function isGrantId(productId: ProductId | GrantId): boolean {
  return GRANT_IDS.some(grantId => grantId === productId);
}

/** The yearly plan's saving over twelve monthly payments. Rounded down, so that it is never overstated. */
export function getYearlySavingPercent(
  monthlyPriceMicros: number,
  yearlyPriceMicros: number,
): number {
  const fullPriceMicros = monthlyPriceMicros * PLAN_MONTH_COUNTS.premium_yearly;
  const savingMicros = fullPriceMicros - yearlyPriceMicros;
  return savingMicros > 0
    ? Math.floor((savingMicros * 100) / fullPriceMicros)
    : 0;
}
