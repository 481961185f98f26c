import { MODAL_OPTIONS } from '../../navigation/routeOptions';
import type { StackRoute } from '../../navigation/types';
import { PublishScreen } from './PublishScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    /** `useStartDraft` creates the draft and opens this route. */
    Publish: { draftId: string };
  }
}

export const publishRoutes: StackRoute[] = [
  {
    name: 'Publish',
    getComponent: () => PublishScreen,
    options: MODAL_OPTIONS,
  },
];
