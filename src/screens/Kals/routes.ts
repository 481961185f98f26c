import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { t } from '../../i18n';
import { MODAL_OPTIONS } from '../../navigation/routeOptions';
import type { StackRoute, TabRoute } from '../../navigation/types';
import { KalAboutScreen } from '../KalDetail/KalAboutScreen';
import { KalDetailScreen } from '../KalDetail/KalDetailScreen';
import { KalMembersScreen } from '../KalDetail/KalMembersScreen';
import { KalScheduleScreen } from '../KalDetail/KalScheduleScreen';
import { CreateKalScreen } from '../KalEditor/CreateKalScreen';
import { EditKalScreen } from '../KalEditor/EditKalScreen';
import { EditKalStepScreen } from '../KalEditor/EditKalStepScreen';
import { KalsScreen } from './KalsScreen';

export type KalSection = 'progress' | 'chat' | 'finished';

declare module '../../navigation/types' {
  interface RouteParams {
    KalDetail: { kalId: string; section?: KalSection };
    KalAbout: { kalId: string };
    KalSchedule: { kalId: string };
    KalMembers: { kalId: string; isChoosingHost?: boolean };
    CreateKal: { project?: ProjectSummary } | undefined;
    EditKal: { kalId: string };
    EditKalStep: { kalId: string; stepId?: string };
  }
}

export const kalsTab: TabRoute = {
  name: 'Kals',
  component: KalsScreen,
  path: 'kals',
  icon: UsersThreeIcon,
  getLabel: () => t('KALs'),
};

export const kalRoutes: StackRoute[] = [
  {
    name: 'KalDetail',
    component: KalDetailScreen,
    path: 'kals/:kalId/:section(progress|chat|finished)?',
  },
  { name: 'KalAbout', component: KalAboutScreen },
  {
    name: 'KalSchedule',
    component: KalScheduleScreen,
    path: 'kals/:kalId/schedule',
  },
  { name: 'KalMembers', component: KalMembersScreen },
  { name: 'CreateKal', component: CreateKalScreen, options: MODAL_OPTIONS },
  { name: 'EditKal', component: EditKalScreen, options: MODAL_OPTIONS },
  { name: 'EditKalStep', component: EditKalStepScreen, options: MODAL_OPTIONS },
];
