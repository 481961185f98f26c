import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { MAX_NEEDLE_MM } from '@woolgather/domain/projects/needles';
import { convertToCentiyards } from '@woolgather/domain/yarn/length';

// The filters on one field of a project. The feed and suggestions both derive theirs from these lists.

/** The field holds one of the values of the filter `name`. */
export const LIST_FILTERS = [
  { name: 'craft', field: 'craft' },
  { name: 'category', field: 'category' },
  { name: 'audience', field: 'audience' },
  { name: 'difficulty', field: 'difficulty' },
  { name: 'weight', field: 'yarnWeight' },
] as const;

export interface RangeFilter {
  name: string;
  field: 'needleMm' | 'totalYards';
  /** The index tells apart this many values in each unit. */
  stepsPerUnit: number;
  maxValue?: number;
  getBounds(filters: ProjectFilters): (number | undefined)[];
}

/** The field lies within the lower and upper bound, which are included. */
export const RANGE_FILTERS: RangeFilter[] = [
  {
    name: 'needle',
    field: 'needleMm',
    stepsPerUnit: 100,
    maxValue: MAX_NEEDLE_MM,
    getBounds: filters => [filters.needleMin, filters.needleMax],
  },
  {
    name: 'yards',
    field: 'totalYards',
    stepsPerUnit: 1,
    // Totals are stored to a hundredth of a yard, so a bound converted from meters is rounded likewise.
    getBounds: filters =>
      [filters.yardsMin, filters.yardsMax].map(
        yards => yards && convertToCentiyards(yards) / 100,
      ),
  },
];
