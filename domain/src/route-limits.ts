import type { RateLimit } from './limits.ts';

/**
 * Ceilings that no real member reaches, counted for each route and caller. Unlike the quotas in `RATE_LIMITS`, they
 * count retries and invalid requests too.
 */
export const ROUTE_LIMITS = {
  /** Sent without a pause, or replayed in bulk after time offline: messages, read marks, counter taps. */
  continuous: { maxCount: 600, windowSeconds: 60 },
  /** One tap or one saved form each: likes, edits, deletions. */
  frequent: { maxCount: 120, windowSeconds: 60 },
  /** One decision each: joins, blocks, new conversations. */
  occasional: { maxCount: 40, windowSeconds: 60 },
  /** Each notifies a whole group. */
  announcements: { maxCount: 20, windowSeconds: 3600 },
  /** Each gives a publish back to its quota. */
  withdrawals: { maxCount: 30, windowSeconds: 3600 },
  /** Guest routes that carry their own credential. One address can be a mobile carrier's, or the store's. */
  tokens: { maxCount: 12_000, windowSeconds: 60 },
} satisfies Record<string, RateLimit>;

export type RouteLimitName = keyof typeof ROUTE_LIMITS;

/** For each sign-in. An app refreshes four times an hour. */
export const REFRESH_TOKEN_LIMIT: RateLimit = {
  maxCount: 30,
  windowSeconds: 60,
};
