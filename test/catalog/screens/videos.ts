import { SAMPLE_CLIP_PATH } from '../../support/video-fixtures.ts';
import {
  pickFile,
  pressButton,
  type CatalogScreen,
} from '../catalog-screen.ts';
import type { Community } from '../community.ts';

export function listVideoScreens({ video }: Community): CatalogScreen[] {
  return [
    { name: 'videos', route: 'Videos' },
    {
      name: 'video-gifts',
      route: 'Videos',
      steps: [pressButton(/^Send a gift/)],
    },
    { name: 'video', route: 'VideoDetail', params: { videoId: video.id } },
    { name: 'video-file', route: 'ClipViewer', params: { uri: video.url } },
    {
      name: 'video-upload',
      route: 'UploadVideo',
      startRoute: 'Videos',
      steps: [
        pressButton('Upload video'),
        pickFile('Choose from library', SAMPLE_CLIP_PATH),
      ],
    },
  ];
}
