import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { usePremiumAction } from '../../hooks/usePremiumAction';
import { t } from '../../i18n';
import { useDeletePatternFileMutation } from '../../services/patternFileEndpoints';
import { useAppStore } from '../../store/hooks';
import { selectOpenEntries } from '../../store/notebook/entrySelectors';
import { removeSavedPattern } from '../../store/patterns/copyThunks';
import { exportOriginal } from '../../store/patterns/fileThunks';
import {
  isInUse,
  saveFileOffline,
} from '../../store/patterns/offlineFileThunks';
import {
  selectDownloadPercent,
  selectSavedFile,
} from '../../store/savedPatternsSlice';
import { selectViewer } from '../../store/sessionSlice';
import { useStartEntry } from '../notebook/useStartEntry';
import {
  IconButton,
  showErrorToast,
  showToast,
  useActionMenu,
  useConfirm,
  type MenuAction,
} from '../ui';
import { formatFileSize } from './formatFileSize';
import { useRenameSheet } from './useRenameSheet';
import { usePatternUpload } from './usePatternUpload';

interface FileMenuButtonProps {
  file: PatternFile;
  onDeleted?: () => void;
}

export function FileMenuButton({
  file,
  onDeleted,
}: FileMenuButtonProps): ReactElement {
  const { id, title } = file;
  const store = useAppStore();
  const showMenu = useActionMenu();
  const confirm = useConfirm();
  const runPremium = usePremiumAction();
  const startEntry = useStartEntry();
  const { addPhotos } = usePatternUpload();
  const [deleteFile] = useDeletePatternFileMutation();
  const showRenameSheet = useRenameSheet();

  function saveOffline(): void {
    store
      .dispatch(saveFileOffline(file, { isRequested: true }))
      .then(
        () => showToast(t('Saved to this phone'), { tone: 'success' }),
        showErrorToast,
      );
  }

  async function saveOriginal(): Promise<void> {
    showToast(t('Fetching the original…'));
    if (await store.dispatch(exportOriginal(file))) {
      showToast(t('Original saved'), { tone: 'success' });
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('Delete “{{title}}”?', { title }),
      message: t(
        'The file and your marks on it go from all your phones. Notebook entries and their counts stay.',
      ),
      confirmLabel: t('Delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteFile(id).unwrap();
      onDeleted?.();
      await store.dispatch(removeSavedPattern(id));
    }
  }

  function getOfflineAction(): MenuAction | false {
    const state = store.getState();
    const saved = selectSavedFile(state, id);
    if (saved?.copy) {
      return (
        !isInUse(saved, selectOpenEntries(state)) && {
          label: t('Remove from this phone'),
          description: t('Frees {{size}}', {
            size: formatFileSize(saved.copy.byteCount),
          }),
          icon: CloudIcon,
          onPress: () =>
            store.dispatch(removeSavedPattern(id)).catch(showErrorToast),
        }
      );
    }
    return (
      file.status === 'ready' &&
      selectDownloadPercent(state, id) === undefined && {
        label: t('Save offline'),
        description: formatFileSize(file.renderedByteCount),
        icon: DownloadSimpleIcon,
        onPress: () => runPremium({ benefit: 'offline' }, saveOffline),
      }
    );
  }

  function openMenu(): void {
    const isOwn = file.ownerId === selectViewer(store.getState()).id;
    const hasPages = file.status !== 'failed';
    showMenu({
      title,
      actions: [
        isOwn &&
          hasPages && {
            label: t('Make this'),
            icon: NotebookIcon,
            onPress: () =>
              startEntry({ title, patternName: title, patternFileId: id }),
          },
        getOfflineAction(),
        isOwn &&
          hasPages &&
          file.kind === 'photos' && {
            label: t('Add pages'),
            icon: CameraIcon,
            onPress: () => addPhotos(file),
          },
        isOwn && {
          label: t('Rename'),
          icon: PencilSimpleIcon,
          onPress: () => showRenameSheet(file),
        },
        hasPages &&
          (isOwn || file.kind === 'pdf') && {
            label: t('Export the original'),
            description: formatFileSize(file.byteCount),
            icon: ExportIcon,
            onPress: () => saveOriginal().catch(showErrorToast),
          },
        isOwn && {
          label: t('Delete'),
          icon: TrashIcon,
          destructive: true,
          onPress: () => confirmDeletion().catch(showErrorToast),
        },
      ],
    });
  }

  return (
    <IconButton
      icon={DotsThreeIcon}
      label={t('Options for {{title}}', { title })}
      onPress={openMenu}
    />
  );
}
