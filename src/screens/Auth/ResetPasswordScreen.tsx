import { resetPasswordSchema } from '@woolgather/domain/users/requests';
import { EnvelopeSimpleOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeSimpleOpen';
import type { ReactElement } from 'react';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Button,
  Header,
  ScrollScreen,
  useSchemaForm,
} from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import {
  useResetPasswordMutation,
  useSendResetCodeMutation,
} from '../../services/authEndpoints';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import { ResendCodeButton } from './ResendCodeButton';
import { StepIntroduction } from './StepIntroduction';

export function ResetPasswordScreen({
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { username } = route.params;
  const [sendResetCode] = useSendResetCodeMutation();
  const [resetPassword] = useResetPasswordMutation();
  const form = useSchemaForm(
    resetPasswordSchema,
    { username, code: '', newPassword: '' },
    'onSubmit',
  );
  const { submitForm, isSubmitting } = useSubmit(form, request =>
    resetPassword(request).unwrap(),
  );

  return (
    <ScrollScreen
      header={<Header title={t('Reset password')} />}
      footer={
        <Button
          label={t('Save and sign in')}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <StepIntroduction
        icon={EnvelopeSimpleOpenIcon}
        title={t('Check your email')}
        message={t(
          'If {{username}} has a recovery address, a code is on its way.',
          { username },
        )}
      />
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('New password')}
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton onResend={() => sendResetCode({ username }).unwrap()} />
    </ScrollScreen>
  );
}
