import { insertAds, type AdSlot } from '@woolgather/domain/ads/placement';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { useMemo, type ReactElement } from 'react';
import { ProjectCard } from '../../components/projects/ProjectCard';
import { CardGrid } from '../../components/projects/ProjectGrid';
import type { ListState, PagedListProps } from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { queryAds } from '../../services/adEndpoints';
import { AdCard } from './AdCard';

type FeedItem = ProjectSummary | AdSlot;

interface FeedGridProps extends Pick<
  PagedListProps<FeedItem>,
  'ref' | 'header' | 'empty'
> {
  list: ListState<ProjectSummary>;
}

function getItemType(item: FeedItem): string {
  return 'ad' in item ? 'ad' : 'project';
}

function renderCard(item: FeedItem): ReactElement {
  return 'ad' in item ? (
    <AdCard ad={item.ad} />
  ) : (
    <ProjectCard project={item} />
  );
}

/** The project grid, with ads unless the viewer has Premium. */
export function FeedGrid({ list, ...props }: FeedGridProps): ReactElement {
  const { premium } = useViewer();
  const ads = useQuery(premium ? undefined : queryAds()).data?.items;
  const items = useMemo(
    () => list.items && insertAds(list.items, ads ?? []),
    [list.items, ads],
  );

  return (
    <CardGrid
      list={{ ...list, items }}
      getItemType={getItemType}
      renderCard={renderCard}
      {...props}
    />
  );
}
