import type { StackRoute } from '../../navigation/types';
import { ColorSwapperScreen } from './ColorSwapperScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    /** Without `projectId`, asks for a photo. `colorHex` preselects one of the project's yarns. */
    ColorSwapper: { projectId?: string; colorHex?: string };
  }
}

export const colorSwapperRoutes: StackRoute[] = [
  { name: 'ColorSwapper', getComponent: () => ColorSwapperScreen },
];
