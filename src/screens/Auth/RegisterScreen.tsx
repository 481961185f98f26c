import { registerSchema } from '@woolgather/domain/users/requests';
import { useState, type ReactElement } from 'react';
import {
  Button,
  FormTextField,
  Header,
  ScrollScreen,
  useSchemaForm,
} from '../../components/ui';
import { useSubmit } from '../../hooks/useSubmit';
import { t } from '../../i18n';
import { useRegisterUserMutation } from '../../services/authEndpoints';
import { getErrorCode, getErrorMessage } from '../../services/errors';
import { GuidelinesCheckbox, GuidelinesSection } from './GuidelinesConsent';
import { NEXT_FIELD_INPUT, USERNAME_INPUT } from './inputProps';
import { NewPasswordField } from './NewPasswordField';

export function RegisterScreen(): ReactElement {
  const [registerUser] = useRegisterUserMutation();
  const [hasAccepted, setHasAccepted] = useState(false);
  const form = useSchemaForm(registerSchema, { username: '', password: '' });
  const { submit, isSubmitting } = useSubmit(form, async request => {
    const { error } = await registerUser(request);
    if (getErrorCode(error) === 'username_taken') {
      form.setError(
        'username',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    } else if (error) {
      throw error;
    }
  });

  return (
    <ScrollScreen
      header={<Header title={t('Join Woolgather')} />}
      footer={
        <>
          <GuidelinesCheckbox checked={hasAccepted} onChange={setHasAccepted} />
          <Button
            label={t('Create account')}
            disabled={!hasAccepted}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="username"
        label={t('Username')}
        hint={t('3–20 letters, digits or underscores')}
        onSubmitEditing={() => form.setFocus('password')}
        {...USERNAME_INPUT}
        {...NEXT_FIELD_INPUT}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('Password')}
      />
      <GuidelinesSection />
    </ScrollScreen>
  );
}
