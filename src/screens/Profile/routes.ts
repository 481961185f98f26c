import type { StackRoute } from '../../navigation/types';
import { EditProfileScreen } from './EditProfileScreen';
import { LikedProjectsScreen } from './LikedProjectsScreen';
import { ProfileScreen } from './ProfileScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Profile: { username: string };
    EditProfile: undefined;
    LikedProjects: undefined;
  }
}

export const profileRoutes: StackRoute[] = [
  { name: 'Profile', component: ProfileScreen, path: 'users/:username' },
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'LikedProjects', component: LikedProjectsScreen },
];
