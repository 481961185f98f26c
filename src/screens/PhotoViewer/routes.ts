import type { StackRoute } from '../../navigation/types';
import { PhotoViewerScreen } from './PhotoViewerScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    PhotoViewer: { uris: string[]; initialIndex?: number };
  }
}

export const photoViewerRoutes: StackRoute[] = [
  {
    name: 'PhotoViewer',
    getComponent: () => PhotoViewerScreen,
    // From iOS 26 a swipe anywhere goes back, which would compete with panning a zoomed photo.
    options: { animation: 'fade', fullScreenGestureEnabled: false },
  },
];
