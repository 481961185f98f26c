import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactElement } from 'react';
import { ProjectGrid } from '../../components/projects/ProjectGrid';
import { EmptyState, Header, OfflineBanner, Screen } from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { queryLikedProjects } from '../../services/projectEndpoints';

/** An unliked project stays until the next visit, so that it can be liked again. */
export function LikedProjectsScreen({
  navigation,
}: ScreenProps<'LikedProjects'>): ReactElement {
  const list = usePagedList(queryLikedProjects());

  return (
    <Screen header={<Header title={t('Liked projects')} />}>
      <ProjectGrid
        list={list}
        header={<OfflineBanner className="mb-2" />}
        empty={
          <EmptyState
            icon={HeartIcon}
            title={t('No liked projects yet')}
            message={t(
              'Tap the heart on a project to find it here again. Only you see this list.',
            )}
            action={{
              label: t('Browse projects'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
  );
}
