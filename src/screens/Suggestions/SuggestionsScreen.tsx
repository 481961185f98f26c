import { hasFilters } from '@woolgather/domain/projects/filter-names';
import { isUsedUp } from '@woolgather/domain/stash/quantity';
import type { Suggestion } from '@woolgather/domain/suggestions/records';
import type {
  SuggestionFilters,
  SuggestionMode,
} from '@woolgather/domain/suggestions/requests';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActiveFilterChips } from '../../components/filters/ActiveFilterChips';
import { FilterSheet } from '../../components/filters/FilterSheet';
import { useAdvancedFilterLapse } from '../../components/filters/useAdvancedFilterLapse';
import { ReservedYarnToggle } from '../../components/stash/ReservedYarnToggle';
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
import { usePreferences } from '../../hooks/usePreferences';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import {
  queryBestSuggestions,
  querySuggestions,
} from '../../services/suggestionEndpoints';
import { BestRow } from './BestRow';
import { EmptyStash } from './EmptyStash';
import { KindChips } from './KindChips';
import { MODE_LABELS, MODE_TEXTS } from './modes';
import { NoSuggestions } from './NoSuggestions';
import { SuggestionCard, SuggestionSkeleton } from './SuggestionCard';

/** "Best for my stash" draws on every mode, and leads only the one that the screen opens in. */
const FIRST_MODE: SuggestionMode = 'ready';

// FlashList otherwise starts with two cards, of which a phone shows one.
const ONE_CARD_AT_A_TIME = { initialDrawBatchSize: 1 };

function getProjectId(suggestion: Suggestion): string {
  return suggestion.project.id;
}

export function SuggestionsScreen({
  route,
  navigation,
}: ScreenProps<'Suggestions'>): ReactElement {
  const yarnId = route.params?.yarnId;
  const [mode, setMode] = useState(FIRST_MODE);
  const [filters, setFilters] = useState<SuggestionFilters>({});
  const { category, ...otherFilters } = filters;
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  useAdvancedFilterLapse(filters, setFilters);
  const { inventory, isEmpty, error, refetch } = useInventory(yarnId);
  const { includesReservedYarn } = usePreferences();
  const requiredYarn = inventory?.requiredSupply?.yarn;
  // Finishing an entry started from here can use the yarn up.
  const isYarnUsedUp = requiredYarn !== undefined && isUsedUp(requiredYarn);
  useEffect(() => {
    if (isYarnUsedUp) {
      navigation.setParams({ yarnId: undefined });
    }
  }, [isYarnUsedUp, navigation]);

  const params = { ...filters, yarnId, includeReserved: includesReservedYarn };
  const suggestions = usePagedList(querySuggestions({ ...params, mode }));
  const bestQuery = useQuery(queryBestSuggestions(params));
  const bestSuggestions = bestQuery.data?.items;
  const hasBestRow =
    mode === FIRST_MODE &&
    (bestSuggestions ? bestSuggestions.length > 0 : !bestQuery.error);

  // The cards pair yarns from this device's copy of the stash, so both reload together.
  function refreshAll(): void {
    refetch();
    suggestions.refresh();
    bestQuery.refetch();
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
    if (isEmpty) {
      return <EmptyStash />;
    }
    return (
      <PagedList
        key={mode}
        list={{ ...suggestions, refresh: refreshAll }}
        keyExtractor={getProjectId}
        overrideProps={ONE_CARD_AT_A_TIME}
        header={
          <View className="gap-3 pb-2.5 pt-1">
            {suggestions.items?.length ? <OfflineBanner /> : null}
            {hasBestRow && (
              <BestRow suggestions={bestSuggestions} inventory={inventory} />
            )}
            <ReservedYarnToggle />
            {suggestions.items?.length ? (
              <Text variant="caption" tone="soft">
                {t(MODE_TEXTS[mode].description)}
              </Text>
            ) : null}
          </View>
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
      ignoresKeyboard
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
        <KindChips
          categories={category}
          onChange={categories =>
            setFilters({ ...filters, category: categories })
          }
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
          filters={otherFilters}
          onChange={nextFilters => setFilters({ ...nextFilters, category })}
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
