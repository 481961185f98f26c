import {
  CLIP_TOO_LONG_MESSAGE,
  isClipTooLong,
} from '@woolgather/domain/videos/clip-limits';
import { useMediaSourceMenu } from '../../components/hooks/useMediaSourceMenu';
import { showToast } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import type { LocalClip } from '../../device/mediaPicker';
import { t } from '../../i18n';

/** Returns a function that asks for a clip. One that the picker reports as too long is refused before any upload. */
export function useClipPicker(onPick: (clip: LocalClip) => void): () => void {
  const { mediaPicker } = useDevice();
  const showSourceMenu = useMediaSourceMenu<LocalClip>();

  function handlePick([clip]: LocalClip[]): void {
    if (isClipTooLong(clip.durationSeconds ?? 0)) {
      showToast(CLIP_TOO_LONG_MESSAGE, { tone: 'error' });
    } else {
      onPick(clip);
    }
  }

  return () =>
    showSourceMenu({
      title: t('Upload video'),
      cameraLabel: t('Record a video'),
      pick: source => mediaPicker.pickClip(source),
      onPick: handlePick,
    });
}
