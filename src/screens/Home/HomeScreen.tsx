import { useScrollToTop } from '@react-navigation/native';
import {
  MAX_SEARCH_LENGTH,
  type FeedSort,
  type ProjectFilters,
} from '@woolgather/domain/projects/filters';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PlusSquareIcon } from 'phosphor-react-native/src/icons/PlusSquare';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { hasFilters } from '../../components/filters/filterValues';
import { useAdvancedFilterLapse } from '../../components/filters/useAdvancedFilterLapse';
import { OnTheNeedles } from '../../components/notebook/OnTheNeedles';
import {
  EmptyState,
  Header,
  IconButton,
  OfflineBanner,
  Screen,
  SearchField,
} from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedList } from '../../hooks/usePagedList';
import { useStartDraft } from '../../hooks/useStartDraft';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { t } from '../../i18n';
import { isConnectionError } from '../../services/errors';
import { queryProjects } from '../../services/projectEndpoints';
import { ActivityButton } from '../Activity/ActivityButton';
import { MessagesButton } from '../Messages/MessagesButton';
import { useSavedPatternsAction } from '../SavedPatterns/useSavedPatternsAction';
import { FeedGrid } from './FeedGrid';
import { FeedToolbar } from './FeedToolbar';

export function HomeScreen(): ReactElement {
  const savedPatternsAction = useSavedPatternsAction();
  const startDraft = useStartDraft();
  const runVerified = useVerifiedAction();
  const [sort, setSort] = useState<FeedSort>('curated');
  const [filters, setFilters] = useState<ProjectFilters>({});
  const [searchText, setSearchText] = useState('');
  const appliedFilters = {
    ...filters,
    q: useDebouncedValue(searchText.trim()) || undefined,
  };
  const feed = usePagedList(queryProjects({ sort, ...appliedFilters }));
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useAdvancedFilterLapse(filters, setFilters);

  function handlePublish(): void {
    runVerified(startDraft);
  }

  function clearFilters(): void {
    setFilters({});
    setSearchText('');
  }

  const emptyState = hasFilters(appliedFilters) ? (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={t('No projects match — loosen filters.')}
      action={{
        label: t('Clear filters'),
        variant: 'secondary',
        onPress: clearFilters,
      }}
    />
  ) : (
    <EmptyState
      icon={YarnIcon}
      title={t('No projects yet')}
      message={t('Be the first to show what came off your needles or hook.')}
      action={{ label: t('Publish yours'), onPress: handlePublish }}
    />
  );

  return (
    <Screen
      header={
        <Header
          variant="root"
          title={t('Woolgather')}
          actions={
            <>
              <IconButton
                icon={PlusSquareIcon}
                label={t('Publish a project')}
                onPress={handlePublish}
              />
              <ActivityButton />
              <MessagesButton />
            </>
          }
        />
      }
    >
      <OfflineBanner
        isUnreachable={isConnectionError(feed.error)}
        message={feed.items && t('Showing the projects you last loaded.')}
        action={savedPatternsAction}
        className="mx-4 mb-2"
      />
      <FeedGrid
        ref={listRef}
        list={feed}
        empty={emptyState}
        header={
          <View className="gap-2 pb-0.5">
            <SearchField
              placeholder={t('Search projects and yarns')}
              maxLength={MAX_SEARCH_LENGTH}
              value={searchText}
              onChangeText={setSearchText}
            />
            {searchText === '' && <OnTheNeedles />}
            <FeedToolbar
              sort={sort}
              filters={filters}
              onSortChange={setSort}
              onFiltersChange={setFilters}
            />
          </View>
        }
      />
    </Screen>
  );
}
