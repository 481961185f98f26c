import { useNavigation } from '@react-navigation/native';
import { isUsedUp } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { v4 as createUuid } from 'uuid';
import { getYarnTitle } from '../../components/stash/stashText';
import {
  showErrorToast,
  showUndoToast,
  useActionMenu,
} from '../../components/ui';
import { t } from '../../i18n';
import {
  useAddSkeinsMutation,
  useMarkStashYarnUsedUpMutation,
} from '../../services/stashEndpoints';
import { useBulkActions } from './useBulkActions';

/** Returns a function that opens the menu of `yarn`. Each action can be undone from its toast. */
export function useYarnMenu(yarn: StashYarn): () => void {
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const [markUsedUp] = useMarkStashYarnUsedUpMutation();
  const [addSkeins] = useAddSkeinsMutation();
  const { deleteYarns } = useBulkActions();
  const title = getYarnTitle(yarn);

  async function handleUseUp(): Promise<void> {
    await markUsedUp(yarn.id).unwrap();
    showUndoToast(t('{{title}} moved to Used up', { title }), () =>
      addSkeins({
        id: createUuid(),
        yarnId: yarn.id,
        skeins: yarn.skeins,
        yardsPerSkein: yarn.yardsPerSkein,
      })
        .unwrap()
        .catch(showErrorToast),
    );
  }

  function handleDelete(): Promise<void> {
    navigation.goBack();
    return deleteYarns([yarn]);
  }

  return () =>
    showMenu({
      title,
      actions: [
        !isUsedUp(yarn) && {
          label: t('Mark as used up'),
          icon: ArchiveIcon,
          onPress: () => handleUseUp().catch(showErrorToast),
        },
        {
          label: t('Delete yarn'),
          icon: TrashIcon,
          destructive: true,
          onPress: () => handleDelete().catch(showErrorToast),
        },
      ],
    });
}
