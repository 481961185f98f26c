import type { Photo } from '@woolgather/domain/media/records';
import { useState } from 'react';
import type { LocalFile } from '../../device/files';
import { useUpload } from '../../hooks/useUpload';
import { t } from '../../i18n';
import { getErrorMessage } from '../../services/errors';
import { showToast } from '../ui';
import { usePhotoPicker } from './usePhotoPicker';

export interface PhotoUpload {
  choosePhoto: () => void;
  isUploading: boolean;
  /** From 0 to 100. */
  percent: number;
}

interface PhotoUploader extends PhotoUpload {
  /** For a photo that was picked elsewhere. */
  uploadPhoto: (file: LocalFile) => void;
}

/** Picks one photo and uploads it. A failure shows a toast that offers to send the same photo again. */
export function usePhotoUpload(
  onUploaded: (photo: Photo) => void,
): PhotoUploader {
  const pickPhotos = usePhotoPicker();
  const [file, setFile] = useState<LocalFile>();
  const { upload, retryUpload } = useUpload<Photo>(file, {
    onUploaded,
    onFailed: (error): void =>
      showToast(getErrorMessage(error), {
        tone: 'error',
        action: { label: t('Retry'), onPress: retryUpload },
      }),
  });

  return {
    choosePhoto: () =>
      pickPhotos({ onPick: ([pickedFile]) => setFile(pickedFile) }),
    uploadPhoto: setFile,
    isUploading: upload.status === 'uploading',
    percent: upload.status === 'uploading' ? upload.percent : 0,
  };
}
