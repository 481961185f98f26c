import { useScrollToTop } from '@react-navigation/native';
import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAdvancedFilterLapse } from '../../components/filters/useAdvancedFilterLapse';
import { OnTheNeedles } from '../../components/notebook/OnTheNeedles';
import { OfflineBanner, Screen, Text } from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { useStartDraft } from '../../hooks/useStartDraft';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { t } from '../../i18n';
import { isConnectionError } from '../../services/errors';
import { queryProjects } from '../../services/projectEndpoints';
import { useSavedPatternsAction } from '../SavedPatterns/useSavedPatternsAction';
import { FeedEmptyState } from './FeedEmptyState';
import { FeedGrid } from './FeedGrid';
import { FeedSearchField } from './FeedSearchField';
import { FeedToolbar, type FeedName } from './FeedToolbar';
import { HomeHeader } from './HomeHeader';
import { SearchOffers } from './SearchOffers';

export function HomeScreen(): ReactElement {
  const savedPatternsAction = useSavedPatternsAction();
  const startDraft = useStartDraft();
  const runVerified = useVerifiedAction();
  const [feedName, setFeedName] = useState<FeedName>('curated');
  const [filters, setFilters] = useState<ProjectFilters>({});
  const [query, setQuery] = useState('');
  const appliedFilters = { ...filters, q: query || undefined };
  const scope =
    feedName === 'following'
      ? { sort: 'newest' as const, following: true }
      : { sort: feedName };
  const feed = usePagedList(queryProjects({ ...scope, ...appliedFilters }));
  const correctedQuery = feed.data?.correctedQuery;
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useAdvancedFilterLapse(filters, setFilters);

  function handlePublish(): void {
    runVerified(startDraft);
  }

  function replaceFilters({ q = '', ...otherFilters }: ProjectFilters): void {
    setFilters(otherFilters);
    setQuery(q);
  }

  const emptyState = (
    <FeedEmptyState
      filters={appliedFilters}
      following={scope.following}
      onFiltersChange={replaceFilters}
      onShowEveryone={() => setFeedName('curated')}
      onPublish={handlePublish}
    />
  );

  return (
    <Screen header={<HomeHeader />}>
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
            <FeedSearchField query={query} onSearch={setQuery} />
            {query === '' && <OnTheNeedles />}
            <FeedToolbar
              feedName={feedName}
              searchText={query}
              filters={filters}
              onFeedChange={setFeedName}
              onFiltersChange={setFilters}
            />
            {correctedQuery ? (
              <Text variant="label" tone="soft" aria-live="polite">
                {t('Showing results for “{{correctedQuery}}”', {
                  correctedQuery,
                })}
              </Text>
            ) : null}
            {query !== '' && (
              <SearchOffers
                query={query}
                correctedQuery={correctedQuery}
                onSearch={setQuery}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}
