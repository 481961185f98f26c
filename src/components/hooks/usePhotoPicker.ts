import { useDevice } from '../../contexts/DeviceContext';
import type { LocalFile } from '../../device/files';
import { t, tPlural } from '../../i18n';
import { useMediaSourceMenu } from './useMediaSourceMenu';

interface PhotoRequest {
  maxCount?: number;
  /** Receives at least one file. The files are temporary. */
  onPick: (files: LocalFile[]) => unknown;
}

/** Returns a function that asks for photos from the camera or the library. */
export function usePhotoPicker(): (request: PhotoRequest) => void {
  const { mediaPicker } = useDevice();
  const showSourceMenu = useMediaSourceMenu();

  return ({ maxCount = 1, onPick }) =>
    showSourceMenu({
      title: tPlural(maxCount, 'Add a photo', 'Add photos'),
      cameraLabel: t('Take a photo'),
      pick: source => mediaPicker.pickPhotos(source, maxCount),
      onPick,
    });
}
