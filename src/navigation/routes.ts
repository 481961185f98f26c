import { authRoutes } from '../screens/Auth/routes';
import { profileRoutes } from '../screens/Profile/routes';
import { settingsRoutes } from '../screens/Settings/routes';
import type { StackRoute } from './types';

/** The screens that stack above the tabs for a signed-in user. */
export const memberRoutes: StackRoute[] = [
  ...authRoutes,
  ...profileRoutes,
  ...settingsRoutes,
];
