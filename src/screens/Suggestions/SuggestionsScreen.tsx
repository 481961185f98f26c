import { isUsedUp } from '@woolgather/domain/stash/quantity';
import type { Suggestion } from '@woolgather/domain/suggestions/records';
import type {
  SuggestionFilters,
  SuggestionMode,
} from '@woolgather/domain/suggestions/requests';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { useEffect, useState, type ReactElement } from 'react';
import { ActiveFilterChips } from '../../components/filters/ActiveFilterChips';
import { FilterSheet } from '../../components/filters/FilterSheet';
import { hasFilters } from '../../components/filters/filterValues';
import { useAdvancedFilterLapse } from '../../components/filters/useAdvancedFilterLapse';
import { StashSwatch } from '../../components/stash/StashSwatch';
import { getYarnTitle } from '../../components/stash/stashText';
import {
  ChipGroup,
  Column,
  createOptions,
  ErrorState,
  Header,
  IconButton,
  OfflineBanner,
  PagedList,
  RemovableChip,
  Screen,
  SegmentedControl,
  Text,
} from '../../components/ui';
import { useInventory } from '../../hooks/useInventory';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { querySuggestions } from '../../services/suggestionEndpoints';
import { EmptyStash } from './EmptyStash';
import { MODE_LABELS, MODE_TEXTS } from './modes';
import { NoSuggestions } from './NoSuggestions';
import { SuggestionCard, SuggestionSkeleton } from './SuggestionCard';

function getProjectId(suggestion: Suggestion): string {
  return suggestion.project.id;
}

export function SuggestionsScreen({
  route,
  navigation,
}: ScreenProps<'Suggestions'>): ReactElement {
  const yarnId = route.params?.yarnId;
  const [mode, setMode] = useState<SuggestionMode>('ready');
  const [filters, setFilters] = useState<SuggestionFilters>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  useAdvancedFilterLapse(filters, setFilters);
  const { inventory, error, refetch } = useInventory(yarnId);
  const requiredYarn = inventory?.requiredSupply?.yarn;
  // Publishing a draft started from here can use the yarn up.
  const isYarnUsedUp = requiredYarn !== undefined && isUsedUp(requiredYarn);
  useEffect(() => {
    if (isYarnUsedUp) {
      navigation.setParams({ yarnId: undefined });
    }
  }, [isYarnUsedUp, navigation]);

  const suggestions = usePagedList(
    querySuggestions({ mode, yarnId, ...filters }),
  );

  // The cards pair yarns from this device's copy of the stash, so both reload together.
  function refreshAll(): void {
    refetch();
    suggestions.refresh();
  }

  function renderResults(): ReactElement {
    if (!inventory) {
      return error ? (
        <ErrorState error={error} onRetry={refreshAll} />
      ) : (
        <Column className="px-4">
          <SuggestionSkeleton />
        </Column>
      );
    }
    if (inventory.suppliesByWeight.size === 0) {
      return <EmptyStash />;
    }
    return (
      <PagedList
        key={mode}
        list={{ ...suggestions, refresh: refreshAll }}
        keyExtractor={getProjectId}
        header={
          suggestions.items?.length ? (
            <>
              <OfflineBanner className="mb-2" />
              <Text variant="caption" tone="soft" className="pb-2.5 pt-0.5">
                {t(MODE_TEXTS[mode].description)}
              </Text>
            </>
          ) : null
        }
        skeleton={<SuggestionSkeleton />}
        empty={
          <NoSuggestions
            mode={mode}
            inventory={inventory}
            isFiltered={hasFilters(filters)}
            onModeChange={setMode}
            onClearFilters={() => setFilters({})}
          />
        }
        renderItem={({ item }) => (
          <SuggestionCard
            project={item.project}
            mode={mode}
            inventory={inventory}
          />
        )}
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('From your stash')}
          actions={
            <IconButton
              icon={SlidersHorizontalIcon}
              label={t('Filters')}
              onPress={() => setIsFilterSheetOpen(true)}
            />
          }
        />
      }
    >
      <Column className="gap-2 px-4 pb-2">
        <SegmentedControl
          label={t('Kind of suggestion')}
          options={createOptions(MODE_LABELS)}
          value={mode}
          onChange={setMode}
        />
        {requiredYarn && (
          <ChipGroup>
            <RemovableChip
              label={t('With {{name}}', { name: getYarnTitle(requiredYarn) })}
              leading={<StashSwatch yarn={requiredYarn} size={18} />}
              onRemove={() => navigation.setParams({ yarnId: undefined })}
            />
          </ChipGroup>
        )}
        <ActiveFilterChips
          includesCraft
          filters={filters}
          onChange={setFilters}
        />
      </Column>
      {renderResults()}
      {isFilterSheetOpen && (
        <FilterSheet
          omitsYarnFilters
          initialFilters={filters}
          onApply={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
