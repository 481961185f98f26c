import { useNavigation, useScrollToTop } from '@react-navigation/native';
import {
  filterYarns,
  sortYarns,
  type StashSort,
} from '@woolgather/domain/stash/listing';
import { isUsedUp } from '@woolgather/domain/stash/quantity';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  Button,
  Deferred,
  EmptyState,
  Header,
  OfflineBanner,
  Screen,
  toggleValue,
} from '../../components/ui';
import { usePreferences } from '../../hooks/usePreferences';
import { useResponsive } from '../../hooks/useResponsive';
import { useStash } from '../../hooks/useStash';
import { formatNumber, t } from '../../i18n';
import { isConnectionError } from '../../services/errors';
import { SelectionActions, SelectionHeader } from './Selection';
import {
  ActiveFilterChips,
  isFilterActive,
  NO_FILTER,
  StashFilterSheet,
} from './StashFilters';
import { StashHeader } from './StashHeader';
import {
  FirstYarnPrompt,
  PendingTaskChips,
  UnfinishedImportBanner,
} from './StashPrompts';
import { StashToolbar } from './StashToolbar';
import { YarnList } from './YarnList';

function StashContent(): ReactElement {
  const navigation = useNavigation();
  const stash = useStash();
  const { hasLargeText } = useResponsive();
  // A tile has no room for large text.
  const isGrid = !(usePreferences().showsStashAsList ?? hasLargeText);
  const [query, setQuery] = useState('');
  const [resetCount, setResetCount] = useState(0);
  const [filter, setFilter] = useState(NO_FILTER);
  const [sort, setSort] = useState<StashSort>('color');
  const [isFiltering, setIsFiltering] = useState(false);
  const [selectedIds, setSelectedIds] = useState<Set<string>>();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const yarns = useMemo(
    () => sortYarns(stash.yarns?.filter(yarn => !isUsedUp(yarn)) ?? [], sort),
    [stash.yarns, sort],
  );
  const matchingYarns = useMemo(
    () => filterYarns(yarns, { ...filter, query }),
    [yarns, filter, query],
  );
  const usedUpCount = (stash.yarns?.length ?? 0) - yarns.length;
  const endSelecting = useCallback(() => setSelectedIds(undefined), []);
  const selection = selectedIds && {
    selectedYarns: yarns.filter(yarn => selectedIds.has(yarn.id)),
    onEnd: endSelecting,
  };

  const openFilters = useCallback(() => setIsFiltering(true), []);
  const startSelecting = useCallback(() => setSelectedIds(new Set()), []);
  const toggleYarn = useCallback(
    (yarnId: string) =>
      setSelectedIds(ids => new Set(toggleValue([...(ids ?? [])], yarnId))),
    [],
  );

  function showAllYarns(): void {
    setFilter(NO_FILTER);
    setQuery('');
    // Mounts the toolbar anew, which empties its search field.
    setResetCount(resetCount + 1);
  }

  const header = selection ? (
    <SelectionHeader
      {...selection}
      shownYarns={matchingYarns}
      onChange={setSelectedIds}
    />
  ) : (
    <StashHeader
      yarnCount={yarns.length}
      matchingYarns={matchingYarns}
      isGrid={isGrid}
      onStartSelecting={startSelecting}
    />
  );
  const taskChips = query === '' ? <PendingTaskChips yarns={yarns} /> : null;

  return (
    <Screen
      header={header}
      footer={selection && <SelectionActions {...selection} />}
    >
      <OfflineBanner
        isUnreachable={isConnectionError(stash.error)}
        message={stash.yarns && t('Showing your stash as you last loaded it.')}
        className="mx-4 mb-3"
      />
      <UnfinishedImportBanner />
      {(yarns.length > 0 || query !== '') && (
        <StashToolbar
          key={resetCount}
          isSearching={query !== ''}
          onQueryChange={setQuery}
          onOpenFilters={openFilters}
        />
      )}
      <YarnList
        ref={listRef}
        stash={stash}
        yarns={matchingYarns}
        isGrid={isGrid}
        selectedIds={selectedIds}
        onToggle={toggleYarn}
        header={
          isFilterActive(filter) ? (
            <ActiveFilterChips filter={filter} onChange={setFilter} />
          ) : (
            taskChips
          )
        }
        empty={
          yarns.length > 0 ? (
            <EmptyState
              icon={MagnifyingGlassIcon}
              title={t('No yarns match')}
              action={{
                label: t('Show all yarns'),
                variant: 'secondary',
                onPress: showAllYarns,
              }}
            />
          ) : (
            <FirstYarnPrompt />
          )
        }
        ListFooterComponent={
          usedUpCount > 0 && query === '' ? (
            <Button
              label={t('Used up ({{total}})', {
                total: formatNumber(usedUpCount),
              })}
              variant="link"
              size="small"
              className="mt-2"
              onPress={() => navigation.navigate('UsedUpYarns')}
            />
          ) : null
        }
      />
      {isFiltering && (
        <StashFilterSheet
          yarns={yarns}
          filter={filter}
          matchCount={matchingYarns.length}
          sort={sort}
          onChange={setFilter}
          onSortChange={setSort}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}

/** The tab answers a tap before thousands of yarns are sorted and laid out. */
export function StashScreen(): ReactElement {
  return (
    <Deferred
      placeholder={
        <Screen
          ignoresKeyboard
          header={<Header variant="root" title={t('Stash')} />}
        />
      }
    >
      <StashContent />
    </Deferred>
  );
}
