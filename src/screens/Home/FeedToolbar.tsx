import { CRAFT_LABELS } from '@woolgather/domain/projects/crafts';
import type {
  FeedSort,
  ProjectFilters,
} from '@woolgather/domain/projects/filters';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActiveFilterChips } from '../../components/filters/ActiveFilterChips';
import { FilterSheet } from '../../components/filters/FilterSheet';
import { toggleFilter } from '../../components/filters/filterValues';
import { Chip, ChipRow, createOptions } from '../../components/ui';
import { t } from '../../i18n';

const SORT_LABELS: Record<FeedSort, string> = {
  curated: 'Curated',
  newest: 'Newest',
};

interface FeedToolbarProps {
  sort: FeedSort;
  filters: ProjectFilters;
  onSortChange: (sort: FeedSort) => void;
  onFiltersChange: (filters: ProjectFilters) => void;
}

export function FeedToolbar({
  sort,
  filters,
  onSortChange,
  onFiltersChange,
}: FeedToolbarProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View>
      <ChipRow>
        <Chip
          label={t('Filters')}
          icon={SlidersHorizontalIcon}
          onPress={() => setIsSheetOpen(true)}
        />
        {createOptions(SORT_LABELS).map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            selected={value === sort}
            onPress={() => onSortChange(value)}
          />
        ))}
        {createOptions(CRAFT_LABELS).map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={filters.craft?.includes(value) ?? false}
            onPress={() =>
              onFiltersChange(toggleFilter(filters, 'craft', value))
            }
          />
        ))}
      </ChipRow>
      <ActiveFilterChips filters={filters} onChange={onFiltersChange} />
      {isSheetOpen && (
        <FilterSheet
          initialFilters={filters}
          onApply={onFiltersChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
