import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { t } from '../i18n';
import { MyProfileScreen } from '../screens/Profile/MyProfileScreen';
import type { TabRoute } from './types';

/** In the order of the tab bar. */
export const tabRoutes: TabRoute[] = [
  {
    name: 'MyProfile',
    component: MyProfileScreen,
    path: 'profile',
    icon: UserIcon,
    getLabel: () => t('Profile'),
  },
];
