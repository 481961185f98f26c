import { useEffect, useRef, useState } from 'react';
import { useApi } from '../../contexts/ApiContext';
import type { LocalFile } from '../../device/files';
import { t } from '../../i18n';
import { getErrorMessage } from '../../services/errors';
import { uploadPhoto, type UploadedPhoto } from '../../services/media';
import { showToast } from '../ui';
import { usePhotoPicker } from './usePhotoPicker';

export interface PhotoUpload {
  choosePhoto: () => void;
  isUploading: boolean;
  /** From 0 to 100. */
  percent: number;
}

/** Picks one photo and uploads it. A failure shows a toast that offers to send the same photo again. */
export function usePhotoUpload(
  onUploaded: (photo: UploadedPhoto) => void,
): PhotoUpload {
  const api = useApi();
  const pickPhotos = usePhotoPicker();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function sendPhoto(
    file: LocalFile,
    signal: AbortSignal,
  ): Promise<void> {
    setProgress(0);
    try {
      onUploaded(
        await uploadPhoto(api, file, { signal, onProgress: setProgress }),
      );
      setProgress(null);
    } catch (error) {
      if (!signal.aborted) {
        setProgress(null);
        showToast(getErrorMessage(error), {
          tone: 'error',
          action: { label: t('Retry'), onPress: () => sendPhoto(file, signal) },
        });
      }
    }
  }

  function handlePick([file]: LocalFile[]): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return sendPhoto(file, controllerRef.current.signal);
  }

  return {
    choosePhoto: () => pickPhotos({ onPick: handlePick }),
    isUploading: progress !== null,
    percent: (progress ?? 0) * 100,
  };
}
