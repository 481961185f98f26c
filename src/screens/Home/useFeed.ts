import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { hasFilters } from '../../components/filters/filterValues';
import { useOfflineList } from '../../hooks/useOfflineList';
import { usePagedList, type PagedList } from '../../hooks/usePagedList';
import {
  useListProjectsInfiniteQuery,
  type ProjectListQuery,
} from '../../services/projectEndpoints';

/** The feed for `query`. Without filters, the projects last loaded show until the server answers. */
export function useFeed(query: ProjectListQuery): PagedList<ProjectSummary> {
  const { sort, ...filters } = query;
  return useOfflineList(
    usePagedList(useListProjectsInfiniteQuery(query)),
    { name: `feed:${sort}`, version: 1 },
    !hasFilters(filters),
  );
}
