import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState, type ReactElement } from 'react';
import {
  ListRow,
  showErrorToast,
  showToast,
  Spinner,
} from '../../components/ui';
import { useApi } from '../../contexts/ApiContext';
import { useDevice } from '../../contexts/DeviceContext';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';

const EXPORT_TIMEOUT_MS = 300_000;

export function ExportDataRow(): ReactElement {
  const api = useApi();
  const { documents } = useDevice();
  const { username } = useViewer();
  const [isExporting, setIsExporting] = useState(false);

  async function exportData(): Promise<void> {
    const data = await api.request({
      url: '/me/export',
      timeoutMs: EXPORT_TIMEOUT_MS,
    });
    const isSaved = await documents.saveDocument({
      name: `woolgather-${username}.json`,
      type: 'application/json',
      text: JSON.stringify(data, null, 2),
    });
    if (isSaved) {
      showToast(t('Your data is saved'), { tone: 'success' });
    }
  }

  async function handlePress(): Promise<void> {
    setIsExporting(true);
    await exportData().catch(showErrorToast);
    setIsExporting(false);
  }

  return (
    <ListRow
      icon={ExportIcon}
      title={t('Export my data')}
      disabled={isExporting}
      trailing={isExporting && <Spinner />}
      onPress={handlePress}
    />
  );
}
