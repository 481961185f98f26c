import type { StackRoute } from '../../navigation/types';
import { MakeFromStashScreen } from './MakeFromStashScreen';
import { SuggestionsScreen } from './SuggestionsScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    /** `yarnId` keeps only the projects that can use that stash yarn. */
    Suggestions: { yarnId?: string } | undefined;
    /** The proposal includes the stash yarn `yarnId`, if it fits. */
    MakeFromStash: { projectId: string; yarnId?: string };
  }
}

export const suggestionRoutes: StackRoute[] = [
  { name: 'Suggestions', component: SuggestionsScreen, path: 'suggestions' },
  { name: 'MakeFromStash', component: MakeFromStashScreen },
];
