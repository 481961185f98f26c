import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '../device/files';
import { CANCELLED_ERROR_CODE, getErrorCode } from '../services/errors';
import type { UploadOptions } from '../services/media';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectTransfer } from '../store/transfersSlice';
import { cancelTransfer, uploadFile } from '../store/transferThunks';

export type Upload<Result> =
  | { status: 'idle' }
  | { status: 'uploading'; percent: number }
  | { status: 'failed'; error: unknown }
  | { status: 'uploaded'; result: Result };

interface UploadSettings<Result> extends UploadOptions {
  onUploaded?: (result: Result) => void;
  onFailed?: (error: unknown) => void;
}

/** Uploads `file` at once, and cancels when it is replaced or the component unmounts. */
export function useUpload<Result>(
  file: LocalFile | undefined,
  { onUploaded, onFailed, ...options }: UploadSettings<Result> = {},
): { upload: Upload<Result>; retryUpload: () => void } {
  const dispatch = useAppDispatch();
  const id = useMemo(() => (file ? createUuid() : ''), [file]);
  const transfer = useAppSelector(state => selectTransfer(state, id));
  const [uploaded, setUploaded] = useState<{ id: string; result: Result }>();
  const [retryCount, setRetryCount] = useState(0);

  const startUpload = useEffectEvent(async (currentFile: LocalFile) => {
    try {
      const result = await dispatch(
        uploadFile<Result>(id, currentFile, options),
      );
      setUploaded({ id, result });
      onUploaded?.(result);
    } catch (error) {
      if (getErrorCode(error) !== CANCELLED_ERROR_CODE) {
        onFailed?.(error);
      }
    }
  });

  useEffect(() => {
    if (file) {
      startUpload(file);
      return () => dispatch(cancelTransfer(id));
    }
  }, [dispatch, file, id, retryCount]);

  function getUpload(): Upload<Result> {
    if (uploaded?.id === id) {
      return { status: 'uploaded', result: uploaded.result };
    }
    if (transfer?.failure) {
      return { status: 'failed', error: transfer.failure };
    }
    return file
      ? { status: 'uploading', percent: transfer?.percent ?? 0 }
      : { status: 'idle' };
  }

  return {
    upload: getUpload(),
    retryUpload: () => setRetryCount(count => count + 1),
  };
}
