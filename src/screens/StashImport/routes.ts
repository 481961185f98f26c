import type { StackRoute } from '../../navigation/types';
import { StashImportScreen } from './StashImportScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    StashImport: undefined;
  }
}

export const stashImportRoutes: StackRoute[] = [
  {
    name: 'StashImport',
    getComponent: () => StashImportScreen,
    path: 'stash/import',
  },
];
