import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { t } from '../../i18n';
import { MODAL_OPTIONS } from '../../navigation/routeOptions';
import type { StackRoute, TabRoute } from '../../navigation/types';
import { KalAboutScreen } from '../KalDetail/KalAboutScreen';
import { KalDetailScreen } from '../KalDetail/KalDetailScreen';
import { KalKitScreen } from '../KalDetail/KalKitScreen';
import { KalMembersScreen } from '../KalDetail/KalMembersScreen';
import { KalStepScreen } from '../KalDetail/KalStepScreen';
import { AddKalStepRunScreen } from '../KalEditor/AddKalStepRunScreen';
import { CreateKalScreen } from '../KalEditor/CreateKalScreen';
import { EditKalScreen } from '../KalEditor/EditKalScreen';
import { EditKalStepScreen } from '../KalEditor/EditKalStepScreen';
import { EditKalSuppliesScreen } from '../KalEditor/EditKalSuppliesScreen';
import { KalsScreen } from './KalsScreen';

export type KalSection = 'progress' | 'schedule' | 'chat' | 'finished';

declare module '../../navigation/types' {
  interface RouteParams {
    KalDetail: { kalId: string; section?: KalSection; previewStepId?: string };
    KalAbout: { kalId: string; previewStepId?: string };
    KalStep: { kalId: string; stepId: string; previewStepId?: string };
    KalKit: { kalId: string };
    KalMembers: { kalId: string; isChoosingHost?: boolean };
    CreateKal: { project?: ProjectSummary } | undefined;
    EditKal: { kalId: string };
    EditKalStep: { kalId: string; stepId?: string };
    AddKalStepRun: { kalId: string };
    EditKalSupplies: { kalId: string };
  }
}

export const kalsTab: TabRoute = {
  name: 'Kals',
  getComponent: () => KalsScreen,
  path: 'kals',
  icon: UsersThreeIcon,
  getLabel: () => t('KALs'),
};

export const kalRoutes: StackRoute[] = [
  {
    name: 'KalDetail',
    getComponent: () => KalDetailScreen,
    path: 'kals/:kalId/:section(progress|schedule|chat|finished)?',
  },
  { name: 'KalAbout', getComponent: () => KalAboutScreen },
  { name: 'KalStep', getComponent: () => KalStepScreen },
  { name: 'KalKit', getComponent: () => KalKitScreen },
  { name: 'KalMembers', getComponent: () => KalMembersScreen },
  {
    name: 'CreateKal',
    getComponent: () => CreateKalScreen,
    options: MODAL_OPTIONS,
  },
  {
    name: 'EditKal',
    getComponent: () => EditKalScreen,
    options: MODAL_OPTIONS,
  },
  {
    name: 'EditKalStep',
    getComponent: () => EditKalStepScreen,
    options: MODAL_OPTIONS,
  },
  {
    name: 'AddKalStepRun',
    getComponent: () => AddKalStepRunScreen,
    options: MODAL_OPTIONS,
  },
  {
    name: 'EditKalSupplies',
    getComponent: () => EditKalSuppliesScreen,
    options: MODAL_OPTIONS,
  },
];
