import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { FormTextField, type FormBinding } from '../../components/ui';
import { t } from '../../i18n';
import { USERNAME_INPUT } from './inputProps';

export function NewUsernameField<Values extends FieldValues, Output>(
  props: FormBinding<Values, Output> &
    Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>,
): ReactElement {
  return (
    <FormTextField
      label={t('Username')}
      hint={t('3–20 letters, digits or underscores')}
      {...USERNAME_INPUT}
      {...props}
    />
  );
}
