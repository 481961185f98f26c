import { useNavigation } from '@react-navigation/native';
import {
  findExceededLimit,
  MAX_PATTERN_PAGES,
  MAX_PATTERN_PHOTO_EDGE_PIXELS,
} from '@woolgather/domain/pattern-files/limits';
import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { useDevice } from '../../contexts/DeviceContext';
import type { LocalFile } from '../../device/files';
import { t } from '../../i18n';
import {
  CANCELLED_ERROR_CODE,
  getErrorCode,
  getErrorMessage,
  isRetryable,
} from '../../services/errors';
import { SINGLETON_ID } from '../../services/cache/recordKinds';
import { findRecord } from '../../store/cache/cacheSelectors';
import type { AppThunk } from '../../store/createAppStore';
import { useAppStore } from '../../store/hooks';
import {
  PATTERN_TRANSFER_ID,
  uploadPattern,
  uploadPatternPhotos,
} from '../../store/patterns/fileThunks';
import { selectViewer } from '../../store/sessionSlice';
import { selectIsTransferring } from '../../store/transfersSlice';
import { useMediaSourceMenu } from '../hooks/useMediaSourceMenu';
import { showErrorToast, showToast, useActionMenu, useConfirm } from '../ui';

type UploadListener = (file: PatternFile) => void;

interface PatternUpload {
  /** Offers a PDF or photos, and adds them to the library. */
  addPattern: (onAdded?: UploadListener) => void;
  addPhotos: (file: PatternFile) => void;
}

/** `UploadBanner` shows the progress. */
export function usePatternUpload(): PatternUpload {
  const store = useAppStore();
  const navigation = useNavigation();
  const { documents, mediaPicker } = useDevice();
  const showMenu = useActionMenu();
  const showSourceMenu = useMediaSourceMenu();
  const confirm = useConfirm();

  function reportFullLibrary(message: string): void {
    if (selectViewer(store.getState()).premium) {
      showToast(message, { tone: 'error' });
    } else {
      navigation.navigate('Premium', {
        benefit: 'offline',
        reason: `${message}.`,
      });
    }
  }

  async function runUpload(
    upload: AppThunk<Promise<PatternFile>>,
    onAdded?: UploadListener,
  ): Promise<void> {
    if (selectIsTransferring(store.getState(), PATTERN_TRANSFER_ID)) {
      return showToast(
        t('Another pattern is still uploading. Try again when it’s done.'),
      );
    }
    try {
      const file = await store.dispatch(upload);
      onAdded?.(file);
    } catch (error) {
      const code = getErrorCode(error);
      const message = getErrorMessage(error);
      if (code === 'library_full') {
        reportFullLibrary(message);
      } else if (!isRetryable(error)) {
        showErrorToast(error);
      } else if (
        code !== CANCELLED_ERROR_CODE &&
        (await confirm({
          title: t('The upload stopped'),
          message,
          confirmLabel: t('Try again'),
        }))
      ) {
        await runUpload(upload, onAdded);
      }
    }
  }

  function pickPhotos(onPick: (photos: LocalFile[]) => unknown): void {
    showSourceMenu({
      title: t('Add a photo of each page'),
      cameraLabel: t('Take a photo'),
      pick: source =>
        mediaPicker.pickPhotos(
          source,
          MAX_PATTERN_PAGES,
          MAX_PATTERN_PHOTO_EDGE_PIXELS,
        ),
      onPick,
    });
  }

  async function addPdf(onAdded?: UploadListener): Promise<void> {
    const pdf = await documents.pickDocument();
    if (pdf) {
      await runUpload(uploadPattern(pdf.name, [pdf]), onAdded);
    }
  }

  function addPattern(onAdded?: UploadListener): void {
    const state = store.getState();
    const usage = findRecord(state, 'libraryUsage', SINGLETON_ID);
    const message =
      usage &&
      findExceededLimit(
        { ...usage, fileCount: usage.fileCount + 1 },
        selectViewer(state).premium,
      );
    if (message) {
      return reportFullLibrary(message);
    }
    showMenu({
      title: t('Add a pattern'),
      actions: [
        {
          label: t('Choose a PDF'),
          description: t('Only you can see it'),
          icon: FilePdfIcon,
          onPress: () => addPdf(onAdded).catch(showErrorToast),
        },
        {
          label: t('Photos of a paper pattern'),
          description: t('You can add more pages later'),
          icon: CameraIcon,
          onPress: () =>
            pickPhotos(photos =>
              runUpload(uploadPattern(t('Paper pattern'), photos), onAdded),
            ),
        },
      ],
    });
  }

  return {
    addPattern,
    addPhotos: file =>
      pickPhotos(photos =>
        runUpload(uploadPatternPhotos(file, photos), () =>
          showToast(t('Pages added'), { tone: 'success' }),
        ),
      ),
  };
}
