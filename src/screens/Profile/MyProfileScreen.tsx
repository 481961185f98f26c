import { useNavigation } from '@react-navigation/native';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import type { ReactElement } from 'react';
import { Header, IconButton, Screen } from '../../components/ui';
import { t } from '../../i18n';
import { SavedPatternsButton } from '../SavedPatterns/SavedPatternsButton';
import { OwnProfile } from './OwnProfile';

export function MyProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const settingsButton = (
    <IconButton
      icon={GearSixIcon}
      label={t('Settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t('Profile')}
          variant="root"
          actions={
            <>
              <SavedPatternsButton />
              {settingsButton}
            </>
          }
        />
      }
    >
      <OwnProfile />
    </Screen>
  );
}
