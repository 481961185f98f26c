import type { SuggestionFilters } from '@woolgather/domain/suggestions/requests';
import { foldText } from '@woolgather/domain/validation/text';
import { COMMON_FIBERS } from '@woolgather/domain/yarn/fiber';
import { and, sql, type SQL } from 'drizzle-orm';

/** Covers the rounding of a bound, and of a project's total, to hundredths. */
const RANGE_MARGIN = 0.01;

/** One bit for each common fiber. All others share bit 0. */
export function getFiberMask(fiberTerms: string[]): number {
  const bits = new Set(
    fiberTerms.map(
      term => COMMON_FIBERS.findIndex(fiber => fiber === term) + 1,
    ),
  );
  return [...bits].reduce((mask, bit) => mask + 2 ** bit, 0);
}

function isNearRange(
  column: SQL,
  minimum?: number,
  maximum?: number,
): SQL | undefined {
  return and(
    minimum === undefined
      ? undefined
      : sql`${column} >= ${minimum - RANGE_MARGIN}::real`,
    maximum === undefined
      ? undefined
      : sql`${column} <= ${maximum + RANGE_MARGIN}::real`,
  );
}

/** Rejects most of the `project_needs` rows that fail `filters`, and none that passes. `matchesFilters` is the exact test. */
export function mayPassFilters(filters: SuggestionFilters): SQL | undefined {
  const { craft, difficulty, fiber } = filters;
  return and(
    craft && sql`craft in ${craft}`,
    difficulty && sql`difficulty in ${difficulty}`,
    fiber && sql`fiber_mask & ${getFiberMask(fiber.map(foldText))} <> 0`,
    isNearRange(sql`needle_mm`, filters.needleMin, filters.needleMax),
    isNearRange(sql`total_yards`, filters.yardsMin, filters.yardsMax),
  );
}
