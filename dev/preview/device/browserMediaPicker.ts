import type {
  LocalClip,
  MediaPicker,
  MediaSource,
  PickResult,
} from '../../../src/device/mediaPicker';
import { getDeviceSetting } from './deviceSettings';
import { chooseFiles } from './fileChooser';
import { showSystemDialog } from './systemDialog';

async function pickMedia(
  source: MediaSource,
  accept: string,
  maxCount: number,
): Promise<PickResult<LocalClip>> {
  if (getDeviceSetting(`${source}Denied`)) {
    return { status: 'denied' };
  }
  const files = await chooseFiles({
    accept,
    multiple: source === 'library' && maxCount > 1,
  });
  return files.length > 0
    ? { status: 'picked', files: files.slice(0, maxCount) }
    : { status: 'cancelled' };
}

export const browserMediaPicker: MediaPicker = {
  pickPhotos: (source, maxCount) =>
    pickMedia(source, 'image/*,.heic', maxCount),
  pickClip: source => pickMedia(source, 'video/*', 1),
  async openSettings() {
    await showSystemDialog({
      title: 'System settings',
      message: 'In the preview, permissions are switches in the side panel.',
      choices: ['Done'],
    });
  },
};
