import { getColorName } from '@woolgather/domain/color/names';
import { DIFFICULTY_LABELS } from '@woolgather/domain/projects/difficulties';
import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import type { ReactElement } from 'react';
import { ChipRow, RemovableChip } from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { t } from '../../i18n';
import { AdvancedFilterChips } from './AdvancedFilterChips';
import { hasFilters, toggleFilter } from './filterValues';

interface ActiveFilterChipsProps {
  filters: ProjectFilters;
  onChange: (filters: ProjectFilters) => void;
}

/** The craft is left out, because its chips are always in the toolbar. */
export function ActiveFilterChips({
  filters,
  onChange,
}: ActiveFilterChipsProps): ReactElement | null {
  if (!hasFilters({ ...filters, craft: undefined })) {
    return null;
  }
  return (
    <ChipRow>
      {filters.difficulty?.map(value => (
        <RemovableChip
          key={value}
          label={t(DIFFICULTY_LABELS[value])}
          onRemove={() => onChange(toggleFilter(filters, 'difficulty', value))}
        />
      ))}
      {filters.weight?.map(value => (
        <RemovableChip
          key={value}
          label={t(YARN_WEIGHT_LABELS[value].name)}
          onRemove={() => onChange(toggleFilter(filters, 'weight', value))}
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
