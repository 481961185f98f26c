import type { TargetReference } from '@woolgather/domain/moderation/reports';
import type { StackRoute } from '../../navigation/types';
import { ContentStatusScreen } from '../Moderation/ContentStatusScreen';
import { BlockedMembersScreen } from './BlockedMembersScreen';
import { ContactScreen } from './ContactScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LegalScreen } from './LegalScreen';
import { ReportMemberScreen } from './ReportMemberScreen';
import { SettingsScreen } from './SettingsScreen';
import { UnsentScreen } from './UnsentScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Settings: undefined;
    BlockedMembers: undefined;
    ReportMember: undefined;
    ContentStatus: TargetReference;
    Guidelines: undefined;
    Terms: undefined;
    Privacy: undefined;
    Contact: undefined;
    DeleteAccount: undefined;
    Unsent: undefined;
  }
}

/** Also open to a guest, who accepts them when registering. */
export const legalRoutes: StackRoute[] = [
  { name: 'Guidelines', getComponent: () => LegalScreen, path: 'guidelines' },
  { name: 'Terms', getComponent: () => LegalScreen, path: 'terms' },
  { name: 'Privacy', getComponent: () => LegalScreen, path: 'privacy' },
  { name: 'Contact', getComponent: () => ContactScreen, path: 'contact' },
];

export const settingsRoutes: StackRoute[] = [
  { name: 'Settings', getComponent: () => SettingsScreen, path: 'settings' },
  {
    name: 'BlockedMembers',
    getComponent: () => BlockedMembersScreen,
    path: 'settings/blocked',
  },
  {
    name: 'ReportMember',
    getComponent: () => ReportMemberScreen,
    path: 'settings/report',
  },
  {
    name: 'ContentStatus',
    getComponent: () => ContentStatusScreen,
    path: 'content-status/:targetType/:targetId',
  },
  { name: 'DeleteAccount', getComponent: () => DeleteAccountScreen },
  { name: 'Unsent', getComponent: () => UnsentScreen },
  ...legalRoutes,
];
