import type { StackRoute } from '../../navigation/types';
import { PatternReaderScreen } from './PatternReaderScreen';

export interface FileReaderParams {
  fileId: string;
  /** The id under which the position and marks are kept, for a file that can be replaced. The default is `fileId`. */
  documentId?: string;
  /** The counters are those of the member's entry for this KAL. */
  kalId?: string;
  entryId?: string;
  /** Replaces the file's own. */
  title?: string;
}

export interface ProjectReaderParams {
  projectId: string;
  entryId?: string;
}

declare module '../../navigation/types' {
  interface RouteParams {
    PatternReader: FileReaderParams | ProjectReaderParams;
  }
}

export const readerRoutes: StackRoute[] = [
  {
    name: 'PatternReader',
    getComponent: () => PatternReaderScreen,
    // From iOS 26 a swipe anywhere goes back, which would compete with panning the page.
    options: { orientation: 'default', fullScreenGestureEnabled: false },
  },
];
