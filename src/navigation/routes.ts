import { profileRoutes } from '../screens/Profile/routes';
import type { StackRoute } from './types';

/** The screens that stack above the tabs for a signed-in user, in alphabetical order of area. */
export const memberRoutes: StackRoute[] = [
  // One line per area.
  ...profileRoutes,
];
