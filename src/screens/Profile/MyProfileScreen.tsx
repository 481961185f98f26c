import { useNavigation } from '@react-navigation/native';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactElement } from 'react';
import { Header, IconButton, Screen } from '../../components/ui';
import { t } from '../../i18n';
import { OwnProfile } from './OwnProfile';

export function MyProfileScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen
      ignoresKeyboard
      header={
        <Header
          title={t('Profile')}
          variant="root"
          actions={
            <>
              <IconButton
                icon={HeartIcon}
                label={t('Liked projects')}
                onPress={() => navigation.navigate('LikedProjects')}
              />
              <IconButton
                icon={DownloadSimpleIcon}
                label={t('Saved offline')}
                onPress={() => navigation.navigate('SavedPatterns')}
              />
              <IconButton
                icon={GearSixIcon}
                label={t('Settings')}
                onPress={() => navigation.navigate('Settings')}
              />
            </>
          }
        />
      }
    >
      <OwnProfile />
    </Screen>
  );
}
