import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { toggleValue } from '../ui';

type ListFilterName = 'craft' | 'difficulty' | 'weight' | 'palette' | 'fiber';

/** Adds or removes one value. A list left empty becomes undefined, so that equal filters share a cache entry. */
export function toggleFilter<Name extends ListFilterName>(
  filters: ProjectFilters,
  name: Name,
  value: NonNullable<ProjectFilters[Name]>[number],
): ProjectFilters {
  const values = toggleValue<string>(filters[name] ?? [], value);
  return { ...filters, [name]: values.length > 0 ? values : undefined };
}

export function hasFilters(filters: ProjectFilters): boolean {
  return Object.values(filters).some(value => value !== undefined);
}
