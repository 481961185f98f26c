import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import { unlockPatternFileSchema } from '@woolgather/domain/pattern-files/requests';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  FormTextField,
  Sheet,
  showSubmitError,
  useSchemaForm,
} from '../../components/ui';
import { t } from '../../i18n';
import { useUnlockPatternFileMutation } from '../../services/patternFileEndpoints';

interface PasswordSheetProps {
  file: PatternFile;
  onClose: () => void;
}

export function PasswordSheet({
  file,
  onClose,
}: PasswordSheetProps): ReactElement {
  const [unlockFile, { isLoading }] = useUnlockPatternFileMutation();
  const form = useSchemaForm(unlockPatternFileSchema, { password: '' });
  const handleUnlock = form.handleSubmit(({ password }) =>
    unlockFile({ id: file.id, password })
      .unwrap()
      .catch(error => showSubmitError(form, error)),
  );

  return (
    <Sheet
      visible
      title={t('This PDF needs its password')}
      onClose={onClose}
      footer={
        <Button label={t('Open')} loading={isLoading} onPress={handleUnlock} />
      }
    >
      {file.failure === 'wrong_password' && (
        <Banner tone="danger" title={file.reason ?? ''} />
      )}
      <FormTextField
        control={form.control}
        name="password"
        label={t('PDF password')}
        hint={t('It’s used once, to prepare the pages, and isn’t kept.')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={handleUnlock}
      />
    </Sheet>
  );
}
