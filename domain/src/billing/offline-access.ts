import { millisecondsInDay } from 'date-fns/constants';
import type { Membership, Subscription } from './records.ts';

export const RENEWAL_TRUST_DAYS = 14;

/** Whether the store is expected to charge for another period without the member's action. */
export function isRenewing(
  subscription: Pick<Subscription, 'state' | 'renewalPlanId'> | null,
): boolean {
  return (
    subscription !== null &&
    subscription.renewalPlanId !== null &&
    (subscription.state === 'active' || subscription.state === 'grace')
  );
}

/** Whether saved patterns stay on a phone whose last known membership is `membership`. */
export function hasOfflineAccess(
  { premium, premiumUntil, subscription }: Membership,
  now: Date,
): boolean {
  if (premiumUntil === null) {
    return false;
  }
  const overdueMs = now.getTime() - Date.parse(premiumUntil);
  return isRenewing(subscription)
    ? overdueMs < RENEWAL_TRUST_DAYS * millisecondsInDay
    : premium && overdueMs < 0;
}
