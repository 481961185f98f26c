import { useNavigation } from '@react-navigation/native';
import type { CreateEntryRequest } from '@woolgather/domain/notebook/requests';
import { ListPlusIcon } from 'phosphor-react-native/src/icons/ListPlus';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useDevice } from '../../contexts/DeviceContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { createNotebookEntry } from '../../store/notebook/entryThunks';
import { showToast, useActionMenu, type MenuAction } from '../ui';
import { getStartLabel } from './entryText';

interface StartOptions {
  /** The entry opens in place of the calling screen, even if it is only queued. */
  replacesScreen?: boolean;
  /** Listed after casting on and queuing. */
  moreActions?: (MenuAction | false | undefined)[];
}

/**
 * Returns a function that adds an entry to the notebook, offline too. Without a `status` it asks whether to cast on or
 * queue. An entry that is cast on opens.
 */
export function useStartEntry(): (
  fields: CreateEntryRequest,
  options?: StartOptions,
) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { replaceScreen } = useCloseScreen();
  const { haptics } = useDevice();
  const showMenu = useActionMenu();

  function createEntry(
    fields: CreateEntryRequest,
    replacesScreen: boolean,
  ): void {
    const entryId = dispatch(createNotebookEntry(fields));
    const openEntry = (): void =>
      navigation.navigate('NotebookEntry', { entryId });
    haptics.trigger('success');
    if (replacesScreen) {
      replaceScreen('NotebookEntry', { entryId });
    } else if (fields.status === 'queued') {
      showToast(t('Added to your queue'), {
        tone: 'success',
        action: { label: t('Open'), onPress: openEntry },
      });
    } else {
      openEntry();
    }
  }

  return (fields, { replacesScreen = false, moreActions = [] } = {}) => {
    if (fields.status) {
      return createEntry(fields, replacesScreen);
    }
    showMenu({
      title: t('Add to your notebook'),
      actions: [
        {
          label: getStartLabel(fields.craft),
          description: t('Count rows and keep a journal from today'),
          icon: PlayIcon,
          onPress: () =>
            createEntry({ ...fields, status: 'active' }, replacesScreen),
        },
        {
          label: t('Add to queue'),
          description: t('For later. Missing yarn goes on your shopping list'),
          icon: ListPlusIcon,
          onPress: () =>
            createEntry({ ...fields, status: 'queued' }, replacesScreen),
        },
        ...moreActions,
      ],
    });
  };
}
