import type { StackRoute } from '../../navigation/types';

declare module '../../navigation/types' {
  interface RouteParams {
    Verify: undefined;
  }
}

export const guestRoutes: StackRoute[] = [];
