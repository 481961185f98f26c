import {
  importedYarnSchema,
  type ImportedYarn,
} from '@woolgather/domain/stash/requests';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { usePhotoUpload } from '../../components/hooks/usePhotoUpload';
import { getProductName } from '../../components/stash/stashText';
import { YarnFields } from '../../components/stash/YarnFields';
import type { YarnFormValues } from '../../components/stash/yarnForm';
import {
  Banner,
  Button,
  Sheet,
  useSchemaForm,
  useSheetForm,
} from '../../components/ui';
import { joinFacts, t } from '../../i18n';
import { IMPORT_FORM_KEY, type RowEdit } from '../../store/stashImport';
import type { ReviewedRow } from './reviewRows';

interface RowSheetProps {
  row: ReviewedRow;
  onEdit: (edit: RowEdit) => void;
  /** Also called after `onEdit`. */
  onClose: () => void;
}

export function RowSheet({
  row,
  onEdit,
  onClose,
}: RowSheetProps): ReactElement {
  // Saving a row makes it ready, so it needs skeins even if the file has none.
  const initialValues = { ...row.yarn, usedUp: false };
  const form = useSchemaForm<ImportedYarn, YarnFormValues>(
    importedYarnSchema,
    initialValues,
  );
  const closeSheet = useSheetForm(
    `${IMPORT_FORM_KEY}:${row.key}`,
    form,
    onClose,
  );
  const upload = usePhotoUpload(({ url }) => form.setValue('photoUrl', url));

  function handleSave(yarn: ImportedYarn): void {
    // The id of a duplicate belongs to the yarn that it duplicates.
    onEdit({
      yarn: row.status === 'duplicate' ? { ...yarn, id: createUuid() } : yarn,
    });
    closeSheet();
  }

  function handleSkip(): void {
    onEdit({ isSkipped: true });
    closeSheet();
  }

  return (
    <Sheet
      visible
      title={getProductName(row.yarn) || t('Edit row')}
      hasUnsavedChanges={Object.keys(form.formState.dirtyFields).length > 0}
      onClose={closeSheet}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('Skip row')}
            variant="secondary"
            className="grow"
            onPress={handleSkip}
          />
          <Button
            label={
              row.status === 'duplicate'
                ? t('Add as another yarn')
                : t('Keep row')
            }
            loading={upload.isUploading}
            className="grow-[3]"
            onPress={form.handleSubmit(handleSave)}
          />
        </View>
      }
    >
      <Banner
        icon={InfoIcon}
        tone={row.status === 'incomplete' ? 'accent' : 'neutral'}
        title={joinFacts([row.sheet, t('Row {{line}}', { line: row.line })])}
        message={row.problems.join('\n')}
      />
      <YarnFields form={form} />
    </Sheet>
  );
}
