import type {
  GrantId,
  PlanId,
  ProductId,
} from '@woolgather/domain/billing/products';
import { SUBSCRIPTION_STATES } from '@woolgather/domain/billing/records';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { users } from '../users/users.table.ts';

export const subscriptionState = pgEnum(
  'subscription_state',
  SUBSCRIPTION_STATES,
);

// Rows of both tables outlive their account without its id, so that no other account can claim them.

export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    transactionId: text().notNull(),
    productId: text().$type<ProductId | GrantId>().notNull(),
    tokensGranted: integer().notNull().default(0),
    /** The tokens that a refund took back. The rest of `tokensGranted` had been spent. */
    tokensRevoked: integer().notNull().default(0),
    /** When a grant of Premium ends. */
    grantedUntil: defineTimestamp(),
    refunded: boolean().notNull(),
    signedAt: defineTimestamp().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    uniqueIndex('purchases_transaction_index').on(table.transactionId),
    index('purchases_user_index').on(table.userId, table.createdAt, table.id),
    check(
      'purchases_revoked_within_granted',
      sql`${table.tokensRevoked} between 0 and ${table.tokensGranted}`,
    ),
  ],
);

export type PurchaseRow = typeof purchases.$inferSelect;

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: text().primaryKey(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Any of its transactions, by which the store is asked about it. */
    transactionId: text().notNull(),
    planId: text().$type<PlanId>().notNull(),
    renewalPlanId: text().$type<PlanId>(),
    state: subscriptionState().notNull(),
    expiresAt: defineTimestamp().notNull(),
    /** When to ask the store again, in case its notification does not arrive. */
    recheckAt: defineTimestamp(),
    signedAt: defineTimestamp().notNull(),
  },
  table => [
    index('subscriptions_user_index').on(table.userId),
    index('subscriptions_recheck_index').on(table.recheckAt),
  ],
);
