import type {
  ProjectFilters,
  ScopedFilters,
} from '@woolgather/domain/projects/filters';
import {
  FILTER_GROUPS,
  hasFilters,
  type FilterGroup,
} from '@woolgather/domain/projects/filter-names';
import type { Relaxation } from '@woolgather/domain/search/records';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { removeFilters } from '../../components/filters/advancedFilters';
import { Button, EmptyState } from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { queryRelaxations } from '../../services/searchEndpoints';

const RELAXATION_LABELS: Record<FilterGroup | 'q', string> = {
  q: 'Search without “{{word}}”',
  category: 'Show any kind',
  audience: 'Show any fit',
  technique: 'Show any technique',
  craft: 'Show knit and crochet',
  difficulty: 'Show any difficulty',
  weight: 'Show any yarn weight',
  palette: 'Show any color',
  fiber: 'Show any fiber',
  needle: 'Show any needle or hook size',
  yards: 'Show any length',
};

interface FeedEmptyStateProps {
  filters: ProjectFilters;
  following: ScopedFilters['following'];
  onFiltersChange: (filters: ProjectFilters) => void;
  onShowEveryone: () => void;
  onPublish: () => void;
}

function NoMatches({
  filters,
  following,
  onFiltersChange,
  onShowEveryone,
}: FeedEmptyStateProps): ReactElement {
  const { data } = useQuery(queryRelaxations({ ...filters, following }));
  const isFiltered = hasFilters({ ...filters, q: undefined });
  // Dropping the only word of an unfiltered search is the same as clearing it.
  const relaxations = data?.items.filter(({ q }) => isFiltered || q) ?? [];

  function applyRelaxation({ filter, q }: Relaxation): void {
    onFiltersChange(
      filter === 'q'
        ? { ...filters, q }
        : removeFilters(filters, FILTER_GROUPS[filter]),
    );
  }

  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={
        isFiltered
          ? t('No projects match — loosen filters.')
          : t('No projects match “{{query}}”', { query: filters.q ?? '' })
      }
      message={
        data && !isFiltered && relaxations.length === 0
          ? t('Try a kind of project, a yarn, a color or a maker’s name.')
          : undefined
      }
    >
      <View className="min-w-56 max-w-full gap-2">
        {relaxations.map(({ word = '', ...relaxation }, index) => (
          <Button
            key={index}
            label={t(RELAXATION_LABELS[relaxation.filter], { word })}
            variant="secondary"
            onPress={() => applyRelaxation(relaxation)}
          />
        ))}
        {following && (
          <Button
            label={t('Search everyone’s projects')}
            variant="secondary"
            onPress={onShowEveryone}
          />
        )}
        <Button
          label={isFiltered ? t('Clear filters') : t('Clear search')}
          variant="link"
          onPress={() => onFiltersChange({})}
        />
      </View>
    </EmptyState>
  );
}

export function FeedEmptyState(props: FeedEmptyStateProps): ReactElement {
  if (hasFilters(props.filters)) {
    return <NoMatches {...props} />;
  }
  return props.following ? (
    <EmptyState
      icon={UsersIcon}
      title={t('Follow the makers you love')}
      message={t(
        'Tap Follow on a maker’s profile, and their projects gather here.',
      )}
      action={{ label: t('Browse projects'), onPress: props.onShowEveryone }}
    />
  ) : (
    <EmptyState
      icon={YarnIcon}
      title={t('No projects yet')}
      message={t('Be the first to show what came off your needles or hook.')}
      action={{ label: t('Publish yours'), onPress: props.onPublish }}
    />
  );
}
