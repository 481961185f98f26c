import type { KalDetail } from '@woolgather/domain/kals/records';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { getErrorStatus } from '../../services/errors';
import { queryKal } from '../../services/kalEndpoints';
import { UnavailableContent } from '../safety/UnavailableContent';
import {
  Column,
  ErrorState,
  Header,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../ui';

function KalSkeleton(): ReactElement {
  return (
    <Column>
      <SkeletonGroup className="gap-3 px-4">
        <View className="flex-row gap-3">
          <Skeleton className="h-[76px] w-[76px]" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-6 w-4/5" />
            <Skeleton className="h-3 w-3/5" />
            <Skeleton className="h-5 w-2/5" />
          </View>
        </View>
        <Skeleton className="h-touch" />
        <Skeleton className="h-16" />
        <Skeleton className="h-56" />
      </SkeletonGroup>
    </Column>
  );
}

interface KalLoaderProps {
  kalId: string;
  children: (kal: KalDetail) => ReactElement;
}

/** Renders a screen's loading and error states. Offline it gives the KAL as last seen, so its steps stay readable. */
export function KalLoader({ kalId, children }: KalLoaderProps): ReactElement {
  const { data: kal, error, refetch } = useQuery(queryKal(kalId));

  if (getErrorStatus(error) === 404) {
    return (
      <Screen header={<Header />}>
        <UnavailableContent
          targetType="kal"
          targetId={kalId}
          icon={EyeSlashIcon}
          title={t('This KAL isn’t available')}
        />
      </Screen>
    );
  }
  if (kal) {
    return <Fragment key={kal.id}>{children(kal)}</Fragment>;
  }
  return (
    <Screen header={<Header />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <KalSkeleton />}
    </Screen>
  );
}
