import {
  booleanSchema,
  countSchema,
  numberSchema,
  stringSchema,
  timestampSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineEnum,
  defineObject,
  makeNullable,
  type Infer,
} from '../validation/schema.ts';
import { GRANT_IDS, PLAN_IDS, PRODUCT_IDS } from './products.ts';

/** After a failed renewal a store keeps access during `grace`, then retries the payment without access in `on_hold`. */
export const SUBSCRIPTION_STATES = [
  'active',
  'grace',
  'on_hold',
  'expired',
  'revoked',
] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export const LEDGER_REASONS = [
  'purchase',
  'gift',
  'refund',
  'refund_reversal',
  'grant',
  'grant_revocation',
] as const;
export type LedgerReason = (typeof LEDGER_REASONS)[number];

export const purchaseSchema = defineObject({
  id: uuidSchema,
  userId: uuidSchema,
  productId: defineEnum([...PRODUCT_IDS, ...GRANT_IDS]),
  transactionId: stringSchema,
  kind: defineEnum(['tokens', 'subscription']),
  tokensGranted: countSchema,
  refunded: booleanSchema,
  createdAt: timestampSchema,
});
export type Purchase = Infer<typeof purchaseSchema>;

const subscriptionSchema = defineObject({
  planId: defineEnum(PLAN_IDS),
  /** The plan of the next period. Null when the subscription does not renew. */
  renewalPlanId: makeNullable(defineEnum(PLAN_IDS)),
  state: defineEnum(SUBSCRIPTION_STATES),
  expiresAt: timestampSchema,
});
export type Subscription = Infer<typeof subscriptionSchema>;

export const membershipSchema = defineObject({
  premium: booleanSchema,
  premiumUntil: makeNullable(timestampSchema),
  /** The subscription that ends last. */
  subscription: makeNullable(subscriptionSchema),
  /** False when the server has no verifier, so that the app starts no purchase that could not be credited. */
  acceptsPurchases: booleanSchema,
});
export type Membership = Infer<typeof membershipSchema>;

export const walletSchema = defineObject({ balance: countSchema });
export type Wallet = Infer<typeof walletSchema>;

export const ledgerEntrySchema = defineObject({
  id: uuidSchema,
  /** Negative when tokens left the wallet. */
  amount: numberSchema,
  reason: defineEnum(LEDGER_REASONS),
  /** The id of the purchase or the gift. */
  referenceId: uuidSchema,
  createdAt: timestampSchema,
});
export type LedgerEntry = Infer<typeof ledgerEntrySchema>;
