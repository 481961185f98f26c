import type { StackRoute } from '../../navigation/types';
import { EditProfileScreen } from './EditProfileScreen';
import { ProfileScreen } from './ProfileScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Profile: { username: string };
    EditProfile: undefined;
  }
}

export const profileRoutes: StackRoute[] = [
  { name: 'Profile', component: ProfileScreen, path: 'users/:username' },
  { name: 'EditProfile', component: EditProfileScreen },
];
