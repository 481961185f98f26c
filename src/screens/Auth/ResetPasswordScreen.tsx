import { resetPasswordSchema } from '@woolgather/domain/users/requests';
import { EnvelopeSimpleOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeSimpleOpen';
import type { ReactElement } from 'react';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Banner,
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
import { useAppSelector } from '../../store/hooks';
import { selectRequestId } from '../../store/signInsSlice';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import { ResendCodeButton } from './ResendCodeButton';
import { StepIntroduction } from './StepIntroduction';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { username } = route.params;
  const [sendResetCode] = useSendResetCodeMutation();
  const [resetPassword] = useResetPasswordMutation();
  const requestId = useAppSelector(selectRequestId);
  const form = useSchemaForm(
    resetPasswordSchema,
    { username, code: '', newPassword: '' },
    'onSubmit',
  );
  const { submitForm, isSubmitting } = useSubmit(form, request =>
    resetPassword({ ...request, requestId }).unwrap(),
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
        title={t('Enter your code')}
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
      <Banner
        title={t('No code?')}
        message={t(
          'Wait a minute and look in your spam folder. If the account has no recovery address, no code is sent, and only its password opens it.',
        )}
        action={{
          label: t('Contact us'),
          onPress: () => navigation.navigate('Contact'),
        }}
      />
      <ResendCodeButton
        successMessage={t(
          'If there’s a recovery address, a new code is on its way',
        )}
        onResend={() => sendResetCode({ username }).unwrap()}
      />
    </ScrollScreen>
  );
}
