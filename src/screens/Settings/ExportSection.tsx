import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileZipIcon } from 'phosphor-react-native/src/icons/FileZip';
import { useState, type ReactElement } from 'react';
import {
  ListGroup,
  ListRow,
  Section,
  showErrorToast,
  showToast,
  Spinner,
} from '../../components/ui';
import type { ListRowProps } from '../../components/ui/ListRow';
import { t } from '../../i18n';
import { saveArchive, saveExport } from '../../store/exportThunks';
import { useAppDispatch } from '../../store/hooks';

function ExportRow({
  saveData,
  ...rowProps
}: ListRowProps & { saveData: typeof saveExport }): ReactElement {
  const dispatch = useAppDispatch();
  const [isExporting, setIsExporting] = useState(false);

  async function handlePress(): Promise<void> {
    setIsExporting(true);
    const isSaved = await dispatch(saveData()).catch(showErrorToast);
    setIsExporting(false);
    if (isSaved) {
      showToast(t('Your data is saved'), { tone: 'success' });
    }
  }

  return (
    <ListRow
      disabled={isExporting}
      trailing={isExporting && <Spinner />}
      onPress={handlePress}
      {...rowProps}
    />
  );
}

export function ExportSection(): ReactElement {
  return (
    <Section title={t('Your data')}>
      <ListGroup>
        <ExportRow
          icon={ExportIcon}
          title={t('Export my data')}
          subtitle={t('Your records and drafts, without photos')}
          saveData={saveExport}
        />
        <ExportRow
          icon={FileZipIcon}
          title={t('Save a full archive')}
          subtitle={t('Also your photos, videos and patterns')}
          saveData={saveArchive}
        />
      </ListGroup>
    </Section>
  );
}
