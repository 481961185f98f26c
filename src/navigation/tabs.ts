import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import { t } from '../i18n';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { kalsTab } from '../screens/Kals/routes';
import { moderationTab } from '../screens/Moderation/routes';
import { MyProfileScreen } from '../screens/Profile/MyProfileScreen';
import { StashScreen } from '../screens/Stash/StashScreen';
import { videosTab } from '../screens/Videos/routes';
import type { TabRoute } from './types';

/** In the order of the tab bar. */
export const tabRoutes: TabRoute[] = [
  {
    name: 'Home',
    getComponent: () => HomeScreen,
    path: 'home',
    icon: HouseIcon,
    getLabel: () => t('Home'),
  },
  videosTab,
  kalsTab,
  {
    name: 'Stash',
    getComponent: () => StashScreen,
    path: 'stash',
    icon: YarnIcon,
    getLabel: () => t('Stash'),
  },
  moderationTab,
  {
    name: 'MyProfile',
    getComponent: () => MyProfileScreen,
    path: 'profile',
    icon: UserIcon,
    getLabel: () => t('Profile'),
  },
];
