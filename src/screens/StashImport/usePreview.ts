import type { ImportLayout } from '@woolgather/domain/stash/import-layout';
import type { ImportPreview } from '@woolgather/domain/stash/records';
import { useState } from 'react';
import { useApi } from '../../contexts/ApiContext';
import { useDevice } from '../../contexts/DeviceContext';
import type { LocalFile } from '../../device/files';
import { previewStashFile } from '../../services/stashEndpoints';
import { useAppDispatch } from '../../store/hooks';
import {
  startImport,
  updateImport,
  type ImportSession,
} from '../../store/stashImport';

interface PreviewState {
  preview: ImportPreview | undefined;
  isLoading: boolean;
  openFile: (file: LocalFile) => Promise<void>;
  /** Keeps `layout` only once the server has read the file by it. */
  loadPreview: (session: ImportSession, layout: ImportLayout) => Promise<void>;
}

export function usePreview(): PreviewState {
  const api = useApi();
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const [preview, setPreview] = useState<ImportPreview>();
  const [isLoading, setIsLoading] = useState(false);

  return {
    preview,
    isLoading,
    async openFile(file) {
      setPreview(await previewStashFile(api, file, {}));
      await dispatch(startImport(file));
    },
    async loadPreview({ path, fileName, fileType }, layout) {
      const file = { uri: files.getUri(path), name: fileName, type: fileType };
      setIsLoading(true);
      try {
        setPreview(await previewStashFile(api, file, layout));
        dispatch(updateImport({ layout }));
      } finally {
        setIsLoading(false);
      }
    },
  };
}

export interface StepProps {
  session: ImportSession;
  preview: ImportPreview;
  onLayoutChange: (layout: ImportLayout) => Promise<void>;
}
