import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isAwaitingRenewal, isPremium } from './premium.ts';
import { getYearlySavingPercent } from './products.ts';

describe('getYearlySavingPercent', () => {
  test('39.99 a year saves 33% over 4.99 a month', () => {
    expect(getYearlySavingPercent(4_990_000, 39_990_000)).toBe(33);
  });

  test('never overstates the saving', () => {
    const price = fc.integer({ min: 0, max: 1e9 });
    fc.assert(
      fc.property(price, price, (monthlyPrice, yearlyPrice) => {
        const fullPrice = monthlyPrice * 12;
        const claimedSaving =
          (getYearlySavingPercent(monthlyPrice, yearlyPrice) * fullPrice) / 100;
        expect(claimedSaving).toBeLessThanOrEqual(
          Math.max(fullPrice - yearlyPrice, 0),
        );
      }),
    );
  });
});

describe('isPremium', () => {
  const expiresAt = '2030-06-01T00:00:00.000Z';

  function buildMembership({ premium = true, ...subscription } = {}) {
    return {
      premium,
      premiumUntil: expiresAt,
      subscription: {
        state: 'active',
        renewalPlanId: 'premium_monthly',
        ...subscription,
      },
    };
  }

  function hasAccessAfter(dayCount, fields?) {
    return isPremium(buildMembership(fields), addDays(expiresAt, dayCount));
  }

  test('a renewing plan is trusted for 14 days past its date', () => {
    expect(hasAccessAfter(13)).toBe(true);
    expect(hasAccessAfter(14)).toBe(false);
  });

  test('a renewal is awaited while the server has not heard from the store either', () => {
    const membership = buildMembership({ premium: false });
    expect(isAwaitingRenewal(membership, addDays(expiresAt, 1))).toBe(true);
  });

  test('a cancelled plan ends on its date', () => {
    expect(hasAccessAfter(-1, { renewalPlanId: null })).toBe(true);
    expect(hasAccessAfter(0, { renewalPlanId: null })).toBe(false);
  });

  test.each(['expired', 'revoked', 'on_hold'])(
    'a plan known to be %s has none, even on a clock set back',
    state => {
      expect(hasAccessAfter(-5, { premium: false, state })).toBe(false);
    },
  );
});
