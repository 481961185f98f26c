import {
  projectFiltersSchema,
  type ProjectFilters,
} from '@woolgather/domain/projects/filters';
import {
  ADVANCED_FILTER_NAMES,
  hasAdvancedFilters,
} from '@woolgather/domain/projects/filter-names';
import { validateInput } from '@woolgather/domain/validation/validate';

export interface AdvancedFilterProps {
  filters: ProjectFilters;
  onChange: (filters: ProjectFilters) => void;
}

export function removeFilters(
  filters: ProjectFilters,
  names: readonly (keyof ProjectFilters)[] = ADVANCED_FILTER_NAMES,
): ProjectFilters {
  return {
    ...filters,
    ...Object.fromEntries(names.map(name => [name, undefined])),
  };
}

/** Returns a message for each invalid range bound, or undefined if all are valid. */
export function getRangeErrors({
  needleMin,
  needleMax,
  yardsMin,
  yardsMax,
}: ProjectFilters): Record<string, string> | undefined {
  const bounds = { needleMin, needleMax, yardsMin, yardsMax };
  return hasAdvancedFilters(bounds)
    ? validateInput(projectFiltersSchema, bounds).fields
    : undefined;
}
