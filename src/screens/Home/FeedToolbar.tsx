import type {
  FeedSort,
  ProjectFilters,
} from '@woolgather/domain/projects/filters';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActiveFilterChips,
  isToolbarOption,
} from '../../components/filters/ActiveFilterChips';
import {
  FilterChip,
  type SetFilters,
} from '../../components/filters/FilterChip';
import {
  FilterSheet,
  type FilterSheetProps,
} from '../../components/filters/FilterSheet';
import {
  isOptionSelected,
  listFilterOptions,
} from '../../components/filters/filterValues';
import { Chip, ChipRow, createOptions } from '../../components/ui';
import { t } from '../../i18n';

export type FeedName = FeedSort | 'following';

const FEED_LABELS: Record<FeedName, string> = {
  curated: 'Curated',
  following: 'Following',
  newest: 'Newest',
};

function FiltersChip(props: Omit<FilterSheetProps, 'onClose'>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        label={t('Filters')}
        icon={SlidersHorizontalIcon}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FilterSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

interface FeedToolbarProps {
  feedName: FeedName;
  searchText: string;
  filters: ProjectFilters;
  onFeedChange: (feedName: FeedName) => void;
  onFiltersChange: SetFilters;
}

export const FeedToolbar = memo(function FeedToolbarContent({
  feedName,
  searchText,
  filters,
  onFeedChange,
  onFiltersChange,
}: FeedToolbarProps): ReactElement {
  return (
    <View>
      <ChipRow>
        <FiltersChip
          initialFilters={filters}
          searchText={feedName === 'following' ? undefined : searchText}
          onApply={onFiltersChange}
        />
        {createOptions(FEED_LABELS).map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            selected={value === feedName}
            onPress={() => onFeedChange(value)}
          />
        ))}
        {[...listFilterOptions('category'), ...listFilterOptions('craft')]
          .filter(isToolbarOption)
          .map(option => (
            <FilterChip
              key={option.value}
              {...option}
              selected={isOptionSelected(filters, option)}
              onChange={onFiltersChange}
            />
          ))}
      </ChipRow>
      <ActiveFilterChips filters={filters} onChange={onFiltersChange} />
    </View>
  );
});
