import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import {
  MAX_PATTERN_TITLE_LENGTH,
  renamePatternFileSchema,
} from '@woolgather/domain/pattern-files/requests';
import { use, type ReactElement } from 'react';
import { t } from '../../i18n';
import { useRenamePatternFileMutation } from '../../services/patternFileEndpoints';
import {
  Button,
  FormTextField,
  Sheet,
  showSubmitError,
  useSchemaForm,
} from '../ui';
import { OverlayHostContext } from '../ui/overlayContexts';

function RenameSheet({
  file,
  onClose,
}: {
  file: PatternFile;
  onClose: () => void;
}): ReactElement {
  const [renameFile, { isLoading }] = useRenamePatternFileMutation();
  const form = useSchemaForm(renamePatternFileSchema, { title: file.title });
  const handleSave = form.handleSubmit(({ title }) =>
    renameFile({ id: file.id, title })
      .unwrap()
      .then(onClose, error => showSubmitError(form, error)),
  );

  return (
    <Sheet
      visible
      title={t('Rename pattern')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('Save')} loading={isLoading} onPress={handleSave} />
      }
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('Title')}
        maxCharacters={MAX_PATTERN_TITLE_LENGTH}
        selectTextOnFocus
        onSubmitEditing={handleSave}
      />
    </Sheet>
  );
}

/** The sheet outlives its caller, which a list may recycle at any time. */
export function useRenameSheet(): (file: PatternFile) => void {
  const { showDialog } = use(OverlayHostContext);
  return file =>
    showDialog(close => <RenameSheet file={file} onClose={close} />);
}
