import { getColorName } from '@woolgather/domain/color/names';
import { CRAFT_LABELS } from '@woolgather/domain/projects/crafts';
import { DIFFICULTY_LABELS } from '@woolgather/domain/projects/difficulties';
import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { ChipRow, RemovableChip } from '../ui';
import { YarnSwatch } from '../yarn/YarnSwatch';
import { AdvancedFilterChips } from './AdvancedFilterChips';
import { hasFilters, toggleFilter } from './filterValues';

interface ActiveFilterChipsProps {
  filters: ProjectFilters;
  /** Home leaves the craft out, because its chips are always in the toolbar. */
  includesCraft?: boolean;
  onChange: (filters: ProjectFilters) => void;
}

export function ActiveFilterChips({
  filters,
  includesCraft = false,
  onChange,
}: ActiveFilterChipsProps): ReactElement | null {
  const craft = includesCraft ? filters.craft : undefined;
  if (!hasFilters({ ...filters, craft })) {
    return null;
  }
  return (
    <ChipRow>
      {craft?.map(value => (
        <RemovableChip
          key={value}
          label={t(CRAFT_LABELS[value])}
          onRemove={() => onChange(toggleFilter(filters, 'craft', value))}
        />
      ))}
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
