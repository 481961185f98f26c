import { getColorName } from '@woolgather/domain/color/names';
import { COMMON_CATEGORIES } from '@woolgather/domain/projects/categories';
import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { hasAdvancedFilters } from '@woolgather/domain/projects/filter-names';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { ChipRow, RemovableChip } from '../ui';
import { YarnSwatch } from '../yarn/YarnSwatch';
import { AdvancedFilterChips } from './AdvancedFilterChips';
import {
  isOptionSelected,
  LABELED_FILTER_NAMES,
  listFilterOptions,
  toggleFilter,
  type FilterOption,
} from './filterValues';

interface ActiveFilterChipsProps {
  filters: ProjectFilters;
  /** Home leaves out the options whose chips are always in its toolbar. */
  includesCraft?: boolean;
  onChange: (filters: ProjectFilters) => void;
}

export function isToolbarOption({ name, value }: FilterOption): boolean {
  return (
    name === 'craft' ||
    (name === 'category' && COMMON_CATEGORIES.some(common => common === value))
  );
}

export function ActiveFilterChips({
  filters,
  includesCraft = false,
  onChange,
}: ActiveFilterChipsProps): ReactElement | null {
  const options = LABELED_FILTER_NAMES.filter(name => filters[name])
    .flatMap(listFilterOptions)
    .filter(
      option =>
        isOptionSelected(filters, option) &&
        (includesCraft || !isToolbarOption(option)),
    );
  if (
    options.length === 0 &&
    !filters.palette &&
    !hasAdvancedFilters(filters)
  ) {
    return null;
  }
  return (
    <ChipRow>
      {options.map(({ name, value, label }) => (
        <RemovableChip
          key={`${name} ${value}`}
          label={label}
          onRemove={() => onChange(toggleFilter(filters, name, value))}
        />
      ))}
      {filters.palette?.map(hex => (
        <RemovableChip
          key={hex}
          label={t(getColorName(hex))}
          leading={<YarnSwatch color={hex} size={18} />}
          onRemove={() => onChange(toggleFilter(filters, 'palette', hex))}
        />
      ))}
      <AdvancedFilterChips filters={filters} onChange={onChange} />
    </ChipRow>
  );
}
