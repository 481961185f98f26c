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
import { FilterSheet } from '../../components/filters/FilterSheet';
import {
  isOptionSelected,
  listFilterOptions,
} from '../../components/filters/filterValues';
import { Chip, ChipRow, createOptions, Deferred } from '../../components/ui';
import { t } from '../../i18n';

export type FeedName = FeedSort | 'following';

const FEED_LABELS: Record<FeedName, string> = {
  curated: 'Curated',
  following: 'Following',
  newest: 'Newest',
};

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
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View>
      <ChipRow>
        <Chip
          label={t('Filters')}
          icon={SlidersHorizontalIcon}
          onPress={() => setIsSheetOpen(true)}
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
        <Deferred>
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
        </Deferred>
      </ChipRow>
      <ActiveFilterChips filters={filters} onChange={onFiltersChange} />
      {isSheetOpen && (
        <FilterSheet
          initialFilters={filters}
          searchText={feedName === 'following' ? undefined : searchText}
          onApply={onFiltersChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});
