import type { StackRoute } from '../../navigation/types';
import { BlockedMembersScreen } from './BlockedMembersScreen';
import { LegalScreen } from './LegalScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Settings: undefined;
    BlockedMembers: undefined;
    Guidelines: undefined;
    Terms: undefined;
    Privacy: undefined;
  }
}

export const settingsRoutes: StackRoute[] = [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  {
    name: 'BlockedMembers',
    component: BlockedMembersScreen,
    path: 'settings/blocked',
  },
  { name: 'Guidelines', component: LegalScreen, path: 'guidelines' },
  { name: 'Terms', component: LegalScreen, path: 'terms' },
  { name: 'Privacy', component: LegalScreen, path: 'privacy' },
];
