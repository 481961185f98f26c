import { PlayCircleIcon } from 'phosphor-react-native/src/icons/PlayCircle';
import type { LocalClip } from '../../device/mediaPicker';
import { t } from '../../i18n';
import { MODAL_OPTIONS } from '../../navigation/routeOptions';
import type { StackRoute, TabRoute } from '../../navigation/types';
import { ClipViewerScreen } from './ClipViewerScreen';
import { UploadVideoScreen } from './UploadVideoScreen';
import { VideoDetailScreen } from './VideoDetailScreen';
import type { OpenSheet } from './VideoSheet';
import { VideosScreen } from './VideosScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    VideoDetail: { videoId: string; section?: OpenSheet['name'] };
    UploadVideo: { clip: LocalClip };
    /** Plays a file without loading its record, so a moderator can watch a hidden video. */
    ClipViewer: { uri: string };
  }
}

export const videosTab: TabRoute = {
  name: 'Videos',
  getComponent: () => VideosScreen,
  path: 'videos',
  icon: PlayCircleIcon,
  getLabel: () => t('Videos'),
};

export const videoRoutes: StackRoute[] = [
  {
    name: 'VideoDetail',
    getComponent: () => VideoDetailScreen,
    path: 'videos/:videoId/:section(comments)?',
  },
  {
    name: 'UploadVideo',
    getComponent: () => UploadVideoScreen,
    options: MODAL_OPTIONS,
  },
  {
    name: 'ClipViewer',
    getComponent: () => ClipViewerScreen,
    options: { animation: 'fade' },
  },
];
