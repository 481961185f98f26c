import type { StackRoute } from '../../navigation/types';
import { ActivityScreen } from './ActivityScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Activity: undefined;
    NotificationSettings: undefined;
  }
}

export const activityRoutes: StackRoute[] = [
  { name: 'Activity', getComponent: () => ActivityScreen, path: 'activity' },
  {
    name: 'NotificationSettings',
    getComponent: () => NotificationSettingsScreen,
  },
];
