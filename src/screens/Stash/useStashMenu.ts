import { useNavigation } from '@react-navigation/native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { showErrorToast, showToast, useActionMenu } from '../../components/ui';
import { useApi } from '../../contexts/ApiContext';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { downloadStashCsv } from '../../services/stashEndpoints';

/** Returns a function that opens the stash's menu. */
export function useStashMenu(): () => void {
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
        {
          label: t('Used up'),
          description: t('Yarns you’ve finished'),
          icon: ArchiveIcon,
          onPress: () => navigation.navigate('UsedUpYarns'),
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
