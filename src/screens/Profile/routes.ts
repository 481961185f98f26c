import type { StackRoute } from '../../navigation/types';
import type { FollowDirection } from '../../services/followEndpoints';
import { EditProfileScreen } from './EditProfileScreen';
import { FollowsScreen } from './FollowsScreen';
import { LikedProjectsScreen } from './LikedProjectsScreen';
import { ProfileScreen } from './ProfileScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Profile: { username: string };
    Follows: { userId: string; username: string; direction: FollowDirection };
    EditProfile: undefined;
    LikedProjects: undefined;
  }
}

export const profileRoutes: StackRoute[] = [
  {
    name: 'Profile',
    getComponent: () => ProfileScreen,
    path: 'users/:username',
  },
  { name: 'Follows', getComponent: () => FollowsScreen },
  { name: 'EditProfile', getComponent: () => EditProfileScreen },
  { name: 'LikedProjects', getComponent: () => LikedProjectsScreen },
];
