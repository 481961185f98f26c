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

type KnownMembership = Pick<
  Membership,
  'premium' | 'premiumUntil' | 'subscription'
>;

/** Whether the plan has probably renewed, although no one has heard from the store yet. */
export function isAwaitingRenewal(
  { premiumUntil, subscription }: KnownMembership,
  now: Date,
): boolean {
  return (
    premiumUntil !== null &&
    isRenewing(subscription) &&
    now.getTime() - Date.parse(premiumUntil) <
      RENEWAL_TRUST_DAYS * millisecondsInDay
  );
}

/** Whether a member is Premium at `now`, given what the server last said. */
export function isPremium(membership: KnownMembership, now: Date): boolean {
  const { premium, premiumUntil } = membership;
  return (
    premium &&
    premiumUntil !== null &&
    (Date.parse(premiumUntil) > now.getTime() ||
      isAwaitingRenewal(membership, now))
  );
}
