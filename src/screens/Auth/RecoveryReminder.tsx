import { useNavigation } from '@react-navigation/native';
import { isUnrecoverable } from '@woolgather/domain/users/recovery';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import type { ReactElement } from 'react';
import { Banner } from '../../components/ui';
import { usePreferences } from '../../hooks/usePreferences';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';

/** Shows to a verified member with no recovery address, until they add or decline one. */
export function RecoveryReminder(): ReactElement | null {
  const navigation = useNavigation();
  const viewer = useViewer();
  const { hasDeclinedRecovery } = usePreferences();
  return viewer.verified && isUnrecoverable(viewer) && !hasDeclinedRecovery ? (
    <Banner
      tone="accent"
      icon={KeyIcon}
      title={t('You have no recovery address')}
      message={t('Without one, a forgotten password can’t be reset.')}
      action={{
        label: t('Add one'),
        onPress: () => navigation.navigate('RecoveryAddress'),
      }}
    />
  ) : null;
}
