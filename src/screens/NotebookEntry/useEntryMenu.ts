import { useNavigation } from '@react-navigation/native';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ListPlusIcon } from 'phosphor-react-native/src/icons/ListPlus';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useActionMenu, useConfirm } from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { deleteNotebookEntry } from '../../store/notebook/entryThunks';
import { useMoveEntry } from './useMoveEntry';

export function useEntryMenu(entry: NotebookEntry): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showMenu = useActionMenu();
  const confirm = useConfirm();
  const moveEntry = useMoveEntry(entry);
  const { closeScreen } = useCloseScreen();
  const { id: entryId, status } = entry;

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('Delete this entry?'),
      message:
        status === 'finished'
          ? t(
              'Its journal goes with it. The yarn that it used stays deducted, and anything you published stays up.',
            )
          : t(
              'Its journal and counters go with it, and its yarn is free again.',
            ),
      confirmLabel: t('Delete'),
      destructive: true,
    });
    if (isConfirmed) {
      closeScreen();
      dispatch(deleteNotebookEntry(entryId));
    }
  }

  return () =>
    showMenu({
      title: entry.title,
      actions: [
        {
          label: t('Edit details'),
          icon: PencilSimpleIcon,
          onPress: () => navigation.navigate('EditEntry', { entryId }),
        },
        status === 'active' && {
          label: t('Pause'),
          description: t('Its yarn stays set aside'),
          icon: PauseIcon,
          onPress: () => moveEntry('paused'),
        },
        (status === 'queued' || status === 'paused') && {
          label: t('Finish'),
          icon: CheckCircleIcon,
          onPress: () => navigation.navigate('FinishEntry', { entryId }),
        },
        status === 'finished' && {
          label: t('Not finished after all'),
          description: t('Its yarn returns to your stash, set aside'),
          icon: PlayIcon,
          onPress: () => moveEntry('active'),
        },
        status !== 'queued' &&
          status !== 'finished' && {
            label: t('Move to the queue'),
            icon: ListPlusIcon,
            onPress: () => moveEntry('queued'),
          },
        status !== 'queued' &&
          status !== 'frogged' && {
            label: t('Frog it'),
            description: t('Frees the yarn, and keeps the journal'),
            icon: ArrowCounterClockwiseIcon,
            onPress: () => moveEntry('frogged'),
          },
        {
          label: t('Delete entry'),
          icon: TrashIcon,
          destructive: true,
          onPress: handleDelete,
        },
      ],
    });
}
