import type { StackRoute } from '../../navigation/types';
import { BlockedMembersScreen } from './BlockedMembersScreen';
import { GuidelinesScreen } from './GuidelinesScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Settings: undefined;
    BlockedMembers: undefined;
    Guidelines: undefined;
  }
}

export const settingsRoutes: StackRoute[] = [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  {
    name: 'BlockedMembers',
    component: BlockedMembersScreen,
    path: 'settings/blocked',
  },
  { name: 'Guidelines', component: GuidelinesScreen, path: 'guidelines' },
];
