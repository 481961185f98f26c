import { MODAL_OPTIONS } from '../../navigation/routeOptions';
import type { StackRoute } from '../../navigation/types';
import { EditCounterScreen } from '../NotebookEntry/EditCounterScreen';
import { EditEntryScreen } from '../NotebookEntry/EditEntryScreen';
import { EntryScreen } from '../NotebookEntry/EntryScreen';
import { FinishEntryScreen } from '../NotebookEntry/FinishEntryScreen';
import { NotebookScreen, type NotebookTab } from './NotebookScreen';
import { PastWorkScreen } from './PastWorkScreen';
import { ShoppingListScreen } from './ShoppingListScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Notebook: { tab?: NotebookTab } | undefined;
    NotebookEntry: { entryId: string };
    EditEntry: { entryId: string };
    /** For a finished entry, corrects what was used. */
    FinishEntry: { entryId: string };
    /** Without `counterId`, adds a counter. */
    EditCounter: { entryId: string; counterId?: string };
    ShoppingList: undefined;
    PastWork: undefined;
  }
}

export const notebookRoutes: StackRoute[] = [
  { name: 'Notebook', getComponent: () => NotebookScreen, path: 'notebook' },
  {
    name: 'NotebookEntry',
    getComponent: () => EntryScreen,
    path: 'notebook/:entryId',
  },
  {
    name: 'EditEntry',
    getComponent: () => EditEntryScreen,
    options: MODAL_OPTIONS,
  },
  {
    name: 'FinishEntry',
    getComponent: () => FinishEntryScreen,
    options: MODAL_OPTIONS,
  },
  {
    name: 'EditCounter',
    getComponent: () => EditCounterScreen,
    options: MODAL_OPTIONS,
  },
  {
    name: 'ShoppingList',
    getComponent: () => ShoppingListScreen,
    path: 'shopping-list',
  },
  {
    name: 'PastWork',
    getComponent: () => PastWorkScreen,
    options: MODAL_OPTIONS,
  },
];
