import { max as getLatestDate } from 'date-fns/max';
import { and, desc, eq, max, not } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import { users } from '../users/users.table.ts';
import { purchases, subscriptions } from './billing.table.ts';
import type { StoreTransaction } from './purchase-verifier.ts';

/**
 * Returns the row that ties the transaction to an account. A store keeps a subscription's id when its customer
 * subscribes again from another account, so a subscription that has ended or lost its account ties no charge that
 * names one.
 */
async function findCredit(
  executor: Executor,
  { id, subscription, accountId, purchasedAt }: StoreTransaction,
): Promise<{ userId: string | null } | undefined> {
  if (!subscription) {
    const [purchase] = await executor
      .select()
      .from(purchases)
      .where(eq(purchases.transactionId, id));
    return purchase;
  }
  const [stored] = await executor
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.id, subscription.id));
  const isReleased =
    stored && (stored.userId === null || stored.expiresAt <= purchasedAt);
  return isReleased && accountId !== null ? undefined : stored;
}

/**
 * Returns the user whom a transaction belongs to: the one already credited with it or its subscription, else the one
 * that the store names, else `claimantId`. Returns null if that account no longer exists.
 */
export async function findOwnerId(
  executor: Executor,
  storeTransaction: StoreTransaction,
  claimantId: string | null,
): Promise<string | null> {
  const { accountId } = storeTransaction;
  const credited = await findCredit(executor, storeTransaction);
  if (credited) {
    return credited.userId;
  }
  if (accountId === null) {
    return claimantId;
  }
  const userCount = await executor.$count(users, eq(users.id, accountId));
  return userCount > 0 ? accountId : null;
}

/** Returns the user's subscription that ends last. */
export async function findLatestSubscription(
  executor: Executor,
  userId: string,
): Promise<typeof subscriptions.$inferSelect | undefined> {
  const [subscription] = await executor
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(subscriptions.expiresAt))
    .limit(1);
  return subscription;
}

/** Returns the latest end among the user's subscriptions and grants of Premium. */
export async function findPremiumEnd(
  executor: Executor,
  userId: string,
): Promise<Date | null> {
  const subscription = await findLatestSubscription(executor, userId);
  const [{ grantedUntil }] = await executor
    .select({ grantedUntil: max(purchases.grantedUntil) })
    .from(purchases)
    .where(and(eq(purchases.userId, userId), not(purchases.refunded)));
  const ends = [subscription?.expiresAt, grantedUntil].flatMap(
    end => end ?? [],
  );
  return ends.length > 0 ? getLatestDate(ends) : null;
}
