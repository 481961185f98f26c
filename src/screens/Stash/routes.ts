import type { StashYarn } from '@woolgather/domain/stash/records';
import { MODAL_OPTIONS } from '../../navigation/routeOptions';
import type { StackRoute } from '../../navigation/types';
import { AddYarnScreen } from './AddYarnScreen';
import { ConfirmColorsScreen } from './ConfirmColorsScreen';
import { EditYarnScreen } from './EditYarnScreen';
import { LineFibersScreen } from './LineFibersScreen';
import { StashYarnScreen } from './StashYarnScreen';
import { UsedUpScreen } from './UsedUpScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    StashYarn: { yarnId: string };
    /** With `template`, starts as another color of that yarn. */
    AddStashYarn: { template?: StashYarn } | undefined;
    EditStashYarn: { yarnId: string };
    UsedUpYarns: undefined;
    ConfirmColors: undefined;
    LineFibers: undefined;
  }
}

export const stashRoutes: StackRoute[] = [
  { name: 'StashYarn', component: StashYarnScreen },
  { name: 'AddStashYarn', component: AddYarnScreen, options: MODAL_OPTIONS },
  { name: 'EditStashYarn', component: EditYarnScreen, options: MODAL_OPTIONS },
  { name: 'LineFibers', component: LineFibersScreen },
  { name: 'UsedUpYarns', component: UsedUpScreen },
  {
    name: 'ConfirmColors',
    component: ConfirmColorsScreen,
    options: MODAL_OPTIONS,
  },
];
