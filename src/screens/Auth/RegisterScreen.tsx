import { registerSchema } from '@woolgather/domain/users/requests';
import type { ReactElement } from 'react';
import { useSubmit } from '../../components/hooks/useSubmit';
import { useSchemaForm } from '../../components/ui';
import { t } from '../../i18n';
import { useRegisterUserMutation } from '../../services/authEndpoints';
import { useAppSelector } from '../../store/hooks';
import { selectRequestId } from '../../store/signInsSlice';
import { NEXT_FIELD_INPUT } from './inputProps';
import { NewPasswordField } from './NewPasswordField';
import { NewUsernameField } from './NewUsernameField';
import { RegistrationLayout } from './RegistrationLayout';

export function RegisterScreen(): ReactElement {
  const [registerUser] = useRegisterUserMutation();
  const requestId = useAppSelector(selectRequestId);
  const form = useSchemaForm(registerSchema, { username: '', password: '' });
  const { submitForm, isSubmitting } = useSubmit(form, request =>
    registerUser({ ...request, requestId }).unwrap(),
  );

  return (
    <RegistrationLayout isSubmitting={isSubmitting} onSubmit={submitForm}>
      <NewUsernameField
        control={form.control}
        name="username"
        onSubmitEditing={() => form.setFocus('password')}
        {...NEXT_FIELD_INPUT}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('Password')}
      />
    </RegistrationLayout>
  );
}
