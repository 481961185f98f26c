import type { KalDetail } from '@woolgather/domain/kals/records';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { Fragment, type ReactElement } from 'react';
import { useOfflineCopy } from '../../hooks/useOfflineCopy';
import { t } from '../../i18n';
import { getErrorStatus, isConnectionError } from '../../services/errors';
import { useGetKalQuery } from '../../services/kalEndpoints';
import { NotFoundState } from '../NotFoundState';
import { Column, ErrorState, Header, Screen } from '../ui';
import { KalCardSkeletons } from './KalCard';

interface KalLoaderProps {
  kalId: string;
  children: (kal: KalDetail) => ReactElement;
}

/** Renders a screen's loading and error states. Offline it gives the KAL as last seen, so its steps stay readable. */
export function KalLoader({ kalId, children }: KalLoaderProps): ReactElement {
  const { currentData, error, refetch } = useGetKalQuery(kalId, {
    refetchOnFocus: true,
  });
  const offlineCopy = useOfflineCopy(
    { name: `kal-${kalId}`, version: 1, hasMemberContent: true },
    currentData,
  );
  const kal = isConnectionError(error) ? offlineCopy : currentData;

  if (getErrorStatus(error) === 404) {
    return (
      <Screen header={<Header />}>
        <NotFoundState
          icon={EyeSlashIcon}
          title={t('This KAL isn’t available')}
          message={t('Its host may have removed it.')}
        />
      </Screen>
    );
  }
  if (kal) {
    return <Fragment key={kal.id}>{children(kal)}</Fragment>;
  }
  return (
    <Screen header={<Header />}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Column className="px-4">
          <KalCardSkeletons count={3} />
        </Column>
      )}
    </Screen>
  );
}
