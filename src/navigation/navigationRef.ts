import { createNavigationContainerRef } from '@react-navigation/native';
import type { RouteName, StackParamList } from './types';

/** For code outside any screen. Screens use `useNavigation`. */
export const navigationRef = createNavigationContainerRef<StackParamList>();

/** Whether the route is anywhere in the stack. */
export function isRouteOpen(name: RouteName): boolean {
  return (
    navigationRef.getRootState()?.routes.some(route => route.name === name) ??
    false
  );
}
