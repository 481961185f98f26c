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
    component: PhotoViewerScreen,
    options: { animation: 'fade' },
  },
];
