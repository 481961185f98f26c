import type { ReactElement } from 'react';
import { ProjectGrid } from '../../components/projects/ProjectGrid';
import { SectionLabel } from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import { cacheChanged, expireQueries } from '../../services/cache/changes';
import { queryProjects } from '../../services/projectEndpoints';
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
  const list = usePagedList(queryProjects({ ownerId, sort: 'newest' }));

  function refreshProfile(): void {
    dispatch(
      cacheChanged([expireQueries('user'), expireQueries('video', ownerId)]),
    );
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
