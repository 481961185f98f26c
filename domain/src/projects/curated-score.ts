// A project's curated score is its publishing time in milliseconds plus these bonuses, so it ranks as if it were newer.

const HOUR_MS = 3_600_000;

/** Added each time the likes and comments of other members double. */
export const ENGAGEMENT_DOUBLING_BONUS_MS = 8 * HOUR_MS;

/** Reached at 4,095 likes and comments. */
export const MAX_ENGAGEMENT_BONUS_MS = 12 * ENGAGEMENT_DOUBLING_BONUS_MS;

export const FEATURED_BONUS_MS = 72 * HOUR_MS;

export const MAX_CURATED_BONUS_MS = MAX_ENGAGEMENT_BONUS_MS + FEATURED_BONUS_MS;
