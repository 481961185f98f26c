import {
  importedYarnSchema,
  type ImportedYarn,
} from '@woolgather/domain/stash/requests';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getProductName } from '../../components/stash/stashText';
import {
  YarnFields,
  type YarnFormValues,
} from '../../components/stash/YarnFields';
import { Banner, Button, Sheet, useSchemaForm } from '../../components/ui';
import { joinFacts, t } from '../../i18n';
import type { ReviewedRow } from './useImportRows';

interface RowSheetProps {
  row: ReviewedRow;
  onSave: (yarn: ImportedYarn) => void;
  onSkip: () => void;
  /** Also called after `onSave` and `onSkip`. */
  onClose: () => void;
}

export function RowSheet({
  row,
  onSave,
  onSkip,
  onClose,
}: RowSheetProps): ReactElement {
  // Saving a row makes it ready, so it needs skeins even if the file has none.
  const initialValues = { ...row.yarn, usedUp: false };
  const form = useSchemaForm<ImportedYarn, YarnFormValues>(
    importedYarnSchema,
    initialValues,
  );

  function handleSave(yarn: ImportedYarn): void {
    onSave(yarn);
    onClose();
  }

  function handleSkip(): void {
    onSkip();
    onClose();
  }

  return (
    <Sheet
      visible
      title={getProductName(row.yarn) || t('Edit row')}
      hasUnsavedChanges={Object.keys(form.formState.dirtyFields).length > 0}
      onClose={onClose}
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
              row.status === 'duplicate' ? t('Import it again') : t('Keep row')
            }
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
