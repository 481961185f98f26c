import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { useMemo } from 'react';
import { hasFilters } from '../../components/filters/filterValues';
import { useOfflineCopy } from '../../hooks/useOfflineCopy';
import { usePagedList, type PagedList } from '../../hooks/usePagedList';
import {
  useListProjectsInfiniteQuery,
  type ProjectListQuery,
} from '../../services/projectEndpoints';

const MAX_OFFLINE_PROJECTS = 100;

/** The feed for `query`. Without filters, the projects last loaded show until the server answers. */
export function useFeed(query: ProjectListQuery): PagedList<ProjectSummary> {
  const { sort, ...filters } = query;
  const list = usePagedList(useListProjectsInfiniteQuery(query));
  const isFiltered = hasFilters(filters);

  const projectsToSave = useMemo(
    () => (isFiltered ? undefined : list.items?.slice(0, MAX_OFFLINE_PROJECTS)),
    [isFiltered, list.items],
  );
  const savedProjects = useOfflineCopy(
    { name: `feed:${sort}`, version: 1, hasMemberContent: true },
    projectsToSave,
  );

  return isFiltered ? list : { ...list, items: list.items ?? savedProjects };
}
