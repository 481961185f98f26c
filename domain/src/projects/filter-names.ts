import type { ProjectFilters } from './filters.ts';

export const MAX_FILTER_SWATCHES = 3;
export const MAX_SEARCH_LENGTH = 100;

/** The parameters of each control of the filter sheet. */
export const FILTER_GROUPS = {
  palette: ['palette'],
  technique: ['technique'],
  fiber: ['fiber'],
  needle: ['needleMin', 'needleMax'],
  yards: ['yardsMin', 'yardsMax'],
  weight: ['weight'],
  difficulty: ['difficulty'],
  audience: ['audience'],
  craft: ['craft'],
  category: ['category'],
} as const;
export type FilterGroup = keyof typeof FILTER_GROUPS;

const FILTER_NAMES = ['q' as const, ...Object.values(FILTER_GROUPS).flat()];
export type FilterName = (typeof FILTER_NAMES)[number];

/** These need Premium. */
export const ADVANCED_FILTER_NAMES = [
  ...FILTER_GROUPS.fiber,
  ...FILTER_GROUPS.needle,
  ...FILTER_GROUPS.yards,
];
export type AdvancedFilterName = (typeof ADVANCED_FILTER_NAMES)[number];

export function hasFilters(filters: ProjectFilters): boolean {
  return FILTER_NAMES.some(name => filters[name] !== undefined);
}

export function hasAdvancedFilters(filters: ProjectFilters): boolean {
  return ADVANCED_FILTER_NAMES.some(name => filters[name] !== undefined);
}
