import type { KalDetail } from '@woolgather/domain/kals/records';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactElement } from 'react';
import { Header, IconButton } from '../../components/ui';
import { t } from '../../i18n';
import { HostTools } from './HostTools';
import { useKalPermissions } from './kalPermissions';
import { useKalMenu } from './useKalMenu';
import { useShareKal } from './useShareKal';

interface KalTopBarProps {
  kal: KalDetail;
  showsName?: boolean;
}

export function KalTopBar({
  kal,
  showsName = false,
}: KalTopBarProps): ReactElement {
  const { isHost } = useKalPermissions(kal);
  const shareKal = useShareKal(kal);
  const openMenu = useKalMenu(kal);
  return (
    <Header
      title={showsName ? kal.name : undefined}
      actions={
        <>
          {isHost && <HostTools kal={kal} />}
          <IconButton
            icon={ShareNetworkIcon}
            label={t('Share')}
            onPress={shareKal}
          />
          <IconButton
            icon={DotsThreeIcon}
            weight="bold"
            label={t('More options')}
            onPress={openMenu}
          />
        </>
      }
    />
  );
}
