import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import {
  memo,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Chip } from '../ui';
import { toggleFilter, type FilterOption } from './filterValues';

export type SetFilters = Dispatch<SetStateAction<ProjectFilters>>;

interface FilterChipProps extends FilterOption {
  selected: boolean;
  onChange: SetFilters;
}

export const FilterChip = memo(function FilterChipContent({
  name,
  value,
  label,
  selected,
  onChange,
}: FilterChipProps): ReactElement {
  return (
    <Chip
      label={label}
      selected={selected}
      onPress={() => onChange(filters => toggleFilter(filters, name, value))}
    />
  );
});
