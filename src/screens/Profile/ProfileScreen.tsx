import { UserCircleDashedIcon } from 'phosphor-react-native/src/icons/UserCircleDashed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NotFoundState } from '../../components/NotFoundState';
import {
  ErrorState,
  Header,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { getErrorStatus } from '../../services/errors';
import { queryProfile } from '../../services/userEndpoints';
import { MemberProfile } from './MemberProfile';
import { OwnProfile } from './OwnProfile';
import { ProfileMenuButton } from './ProfileMenuButton';

function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="flex-row items-center gap-4 px-4 pt-1">
      <View className="h-[72px] w-[72px] rounded-full bg-well" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-2/5" />
        <Skeleton className="h-3 w-3/5" />
      </View>
    </SkeletonGroup>
  );
}

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactElement {
  const { username } = route.params;
  const isOwn = useViewer().username.toLowerCase() === username.toLowerCase();
  const { data: profile, error, refetch } = useQuery(queryProfile(username));
  const isMissing = getErrorStatus(error) === 404;

  function renderContent(): ReactElement {
    if (isOwn) {
      return <OwnProfile />;
    }
    if (profile) {
      return <MemberProfile profile={profile} />;
    }
    if (!error) {
      return <ProfileSkeleton />;
    }
    return isMissing ? (
      <NotFoundState
        icon={UserCircleDashedIcon}
        title={t('This profile isn’t available')}
        message={t('The member may have left, or the link may be wrong.')}
      />
    ) : (
      <ErrorState error={error} onRetry={refetch} />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('Profile')}
          actions={profile && !isOwn && <ProfileMenuButton user={profile} />}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
