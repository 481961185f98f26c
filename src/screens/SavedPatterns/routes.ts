import type { StackRoute } from '../../navigation/types';
import { PatternReaderScreen } from './PatternReaderScreen';
import { SavedPatternsScreen } from './SavedPatternsScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    SavedPatterns: undefined;
    PatternReader: { projectId: string };
  }
}

export const savedPatternRoutes: StackRoute[] = [
  { name: 'SavedPatterns', component: SavedPatternsScreen, path: 'saved' },
  { name: 'PatternReader', component: PatternReaderScreen },
];
