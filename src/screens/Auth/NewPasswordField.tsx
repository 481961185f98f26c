import { MIN_PASSWORD_LENGTH } from '@woolgather/domain/users/requests';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormBinding } from '../../components/ui';
import { t } from '../../i18n';
import { NEW_PASSWORD_INPUT } from './inputProps';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FormBinding<Values, Output> & {
    label: string;
    onSubmitEditing?: () => void;
  },
): ReactElement {
  return (
    <FormTextField
      hint={t('At least {{length}} characters', {
        length: MIN_PASSWORD_LENGTH,
      })}
      enterKeyHint="done"
      {...NEW_PASSWORD_INPUT}
      {...props}
    />
  );
}
