import type { SuggestionMode } from '@woolgather/domain/suggestions/requests';
import type { StackRoute } from '../../navigation/types';
import { MakeFromStashScreen } from './MakeFromStashScreen';
import { SuggestionsScreen } from './SuggestionsScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    /** `yarnId` keeps only the projects that can use that stash yarn. */
    Suggestions: { yarnId?: string } | undefined;
    MakeFromStash: {
      projectId: string;
      /** A stash yarn that the proposal includes, if it fits. */
      yarnId?: string;
      /** Starts with the yarns that a card of this mode shows. */
      mode?: SuggestionMode;
      /** The index of a project yarn whose picker opens at once. */
      swapIndex?: number;
    };
  }
}

export const suggestionRoutes: StackRoute[] = [
  {
    name: 'Suggestions',
    getComponent: () => SuggestionsScreen,
    path: 'suggestions',
  },
  { name: 'MakeFromStash', getComponent: () => MakeFromStashScreen },
];
