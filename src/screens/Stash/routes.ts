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
  { name: 'StashYarn', getComponent: () => StashYarnScreen },
  {
    name: 'AddStashYarn',
    getComponent: () => AddYarnScreen,
    options: MODAL_OPTIONS,
  },
  {
    name: 'EditStashYarn',
    getComponent: () => EditYarnScreen,
    options: MODAL_OPTIONS,
  },
  { name: 'LineFibers', getComponent: () => LineFibersScreen },
  { name: 'UsedUpYarns', getComponent: () => UsedUpScreen },
  {
    name: 'ConfirmColors',
    getComponent: () => ConfirmColorsScreen,
    options: MODAL_OPTIONS,
  },
];
