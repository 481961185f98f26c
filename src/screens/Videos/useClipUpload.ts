import type { Clip } from '@woolgather/domain/videos/records';
import { useEffect, useState } from 'react';
import { useApi } from '../../contexts/ApiContext';
import type { LocalFile } from '../../device/files';

export type ClipUpload =
  | { status: 'uploading'; percent: number }
  | { status: 'failed'; error: unknown }
  | { status: 'uploaded'; clip: Clip };

/** Uploads `file` at once, and cancels when it is replaced or the screen closes. */
export function useClipUpload(file: LocalFile): {
  upload: ClipUpload;
  retryUpload: () => void;
} {
  const api = useApi();
  const [upload, setUpload] = useState<ClipUpload>({
    status: 'uploading',
    percent: 0,
  });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    function updateUpload(state: ClipUpload): void {
      if (!controller.signal.aborted) {
        setUpload(state);
      }
    }

    updateUpload({ status: 'uploading', percent: 0 });
    api
      .request<Clip>({
        url: '/media',
        method: 'POST',
        file,
        signal: controller.signal,
        onUploadProgress: fraction =>
          updateUpload({
            status: 'uploading',
            percent: Math.floor(fraction * 100),
          }),
      })
      .then(
        clip => updateUpload({ status: 'uploaded', clip }),
        error => updateUpload({ status: 'failed', error }),
      );
    return () => controller.abort();
  }, [api, file, retryCount]);

  return { upload, retryUpload: () => setRetryCount(count => count + 1) };
}
