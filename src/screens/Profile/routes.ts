import type { StackRoute } from '../../navigation/types';

declare module '../../navigation/types' {
  interface RouteParams {
    Profile: { username: string };
  }
}

export const profileRoutes: StackRoute[] = [];
