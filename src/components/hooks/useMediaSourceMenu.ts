import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useDevice } from '../../contexts/DeviceContext';
import type { LocalFile } from '../../device/files';
import type { MediaSource, PickResult } from '../../device/mediaPicker';
import { t } from '../../i18n';
import { showErrorToast, showToast, useActionMenu, useConfirm } from '../ui';

interface MediaRequest<File extends LocalFile> {
  title: string;
  cameraLabel: string;
  pick: (source: MediaSource) => Promise<PickResult<File>>;
  onPick: (files: File[]) => unknown;
}

function getSourceTexts(source: MediaSource) {
  return source === 'camera'
    ? {
        deniedTitle: t('Camera access is off'),
        deniedMessage: t(
          'Allow Woolgather to use the camera in Settings. You can still choose from your library.',
        ),
        unavailable: t(
          'The camera isn’t available. Choose from your library instead.',
        ),
      }
    : {
        deniedTitle: t('Photo access is off'),
        deniedMessage: t(
          'Allow Woolgather to see your photos in Settings. You can still use the camera.',
        ),
        unavailable: t(
          'Your library couldn’t be opened. Try again, or use the camera.',
        ),
      };
}

/** Returns a function that offers the camera and the library, and explains a denied permission. */
export function useMediaSourceMenu<File extends LocalFile>(): (
  request: MediaRequest<File>,
) => void {
  const { mediaPicker } = useDevice();
  const showMenu = useActionMenu();
  const confirm = useConfirm();

  async function pickFromSource(
    source: MediaSource,
    { pick, onPick }: MediaRequest<File>,
  ): Promise<void> {
    const result = await pick(source);
    const texts = getSourceTexts(source);
    if (result.status === 'picked') {
      await onPick(result.files);
    } else if (result.status === 'unavailable') {
      showToast(texts.unavailable, { tone: 'error' });
    } else if (result.status === 'denied') {
      const shouldOpenSettings = await confirm({
        title: texts.deniedTitle,
        message: texts.deniedMessage,
        confirmLabel: t('Open Settings'),
        cancelLabel: t('Not now'),
      });
      if (shouldOpenSettings) {
        await mediaPicker.openSettings();
      }
    }
  }

  return request =>
    showMenu({
      title: request.title,
      actions: [
        {
          label: request.cameraLabel,
          icon: CameraIcon,
          onPress: () =>
            pickFromSource('camera', request).catch(showErrorToast),
        },
        {
          label: t('Choose from library'),
          icon: ImagesIcon,
          onPress: () =>
            pickFromSource('library', request).catch(showErrorToast),
        },
      ],
    });
}
