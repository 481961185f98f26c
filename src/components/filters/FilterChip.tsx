import type { ReactElement } from 'react';
import { Chip } from '../ui';
import type { AdvancedFilterProps } from './advancedFilters';
import {
  isOptionSelected,
  toggleFilter,
  type FilterOption,
} from './filterValues';

export function FilterChip({
  option,
  filters,
  onChange,
}: AdvancedFilterProps & { option: FilterOption }): ReactElement {
  return (
    <Chip
      label={option.label}
      selected={isOptionSelected(filters, option)}
      onPress={() => onChange(toggleFilter(filters, option.name, option.value))}
    />
  );
}
