import type { StackRoute } from '../../navigation/types';
import { SavedPatternsScreen } from './SavedPatternsScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    SavedPatterns: undefined;
  }
}

export const savedPatternRoutes: StackRoute[] = [
  {
    name: 'SavedPatterns',
    getComponent: () => SavedPatternsScreen,
    path: 'saved',
  },
];
