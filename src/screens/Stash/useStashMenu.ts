import { useNavigation } from '@react-navigation/native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { showErrorToast, showToast, useActionMenu } from '../../components/ui';
import { useApi } from '../../contexts/ApiContext';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { downloadStashCsv } from '../../services/stashEndpoints';

/** Returns a function that opens the stash's menu. `onSelect` is absent if there is no yarn to select. */
export function useStashMenu(onSelect?: () => void): () => void {
  const navigation = useNavigation();
  const api = useApi();
  const { documents } = useDevice();
  const showMenu = useActionMenu();

  async function exportStash(): Promise<void> {
    const isSaved = await documents.saveDocument({
      name: 'woolgather-stash.csv',
      type: 'text/csv',
      text: await downloadStashCsv(api),
    });
    if (isSaved) {
      showToast(t('Stash exported'), { tone: 'success' });
    }
  }

  return () =>
    showMenu({
      title: t('Stash'),
      actions: [
        onSelect && {
          label: t('Select yarns'),
          description: t('Edit or delete many at once'),
          icon: CheckCircleIcon,
          onPress: onSelect,
        },
        {
          label: t('Color Swapper'),
          icon: PaletteIcon,
          description: t('Match the colors of a photo'),
          onPress: () => navigation.navigate('ColorSwapper', {}),
        },
        {
          label: t('Used up'),
          description: t('Yarns you’ve finished'),
          icon: ArchiveIcon,
          onPress: () => navigation.navigate('UsedUpYarns'),
        },
        {
          label: t('Import a stash'),
          description: t('From Ravelry or any spreadsheet'),
          icon: FileArrowUpIcon,
          onPress: () => navigation.navigate('StashImport'),
        },
        {
          label: t('Export as CSV'),
          description: t('Opens in any spreadsheet, and imports back'),
          icon: ExportIcon,
          onPress: () => exportStash().catch(showErrorToast),
        },
      ],
    });
}
