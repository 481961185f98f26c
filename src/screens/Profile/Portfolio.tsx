import type { ReactElement } from 'react';
import { ProjectGrid } from '../../components/projects/ProjectGrid';
import { SectionLabel } from '../../components/ui';
import { useOfflineList } from '../../hooks/useOfflineList';
import { usePagedList } from '../../hooks/usePagedList';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { invalidateTags } from '../../services/baseApi';
import { useListProjectsInfiniteQuery } from '../../services/projectEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { ProfileVideos } from '../Videos/ProfileVideos';

interface PortfolioProps {
  ownerId: string;
  header: ReactElement;
  empty: ReactElement;
}

export function Portfolio({
  ownerId,
  header,
  empty,
}: PortfolioProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOwn = useViewer().id === ownerId;
  const list = useOfflineList(
    usePagedList(useListProjectsInfiniteQuery({ ownerId, sort: 'newest' })),
    { name: 'portfolio', version: 1 },
    isOwn,
  );

  function refreshProfile(): void {
    dispatch(invalidateTags(['Profile']));
    list.refresh();
  }

  return (
    <ProjectGrid
      list={{ ...list, refresh: refreshProfile }}
      header={
        <>
          {header}
          <ProfileVideos ownerId={ownerId} />
          {list.items?.length !== 0 && (
            <SectionLabel className="pb-0.5 pt-1">{t('Projects')}</SectionLabel>
          )}
        </>
      }
      empty={empty}
    />
  );
}
