import { sendResetCodeSchema } from '@woolgather/domain/users/requests';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import type { ReactElement } from 'react';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Button,
  FormTextField,
  Header,
  ScrollScreen,
  useSchemaForm,
} from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useSendResetCodeMutation } from '../../services/authEndpoints';
import { USERNAME_INPUT } from './inputProps';
import { StepIntroduction } from './StepIntroduction';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const [sendResetCode] = useSendResetCodeMutation();
  const form = useSchemaForm(
    sendResetCodeSchema,
    { username: route.params.username },
    'onSubmit',
  );
  const { submitForm, isSubmitting } = useSubmit(form, async request => {
    await sendResetCode(request).unwrap();
    navigation.navigate('ResetPassword', request);
  });

  return (
    <ScrollScreen
      header={<Header title={t('Forgot password')} />}
      footer={
        <>
          <Button
            label={t('Send code')}
            loading={isSubmitting}
            onPress={submitForm}
          />
          <Button
            label={t('I already have a code')}
            variant="ghost"
            size="small"
            onPress={form.handleSubmit(request =>
              navigation.navigate('ResetPassword', request),
            )}
          />
        </>
      }
    >
      <StepIntroduction
        icon={KeyIcon}
        title={t('Let’s pick up that stitch')}
        message={t(
          'If your account has a recovery address, we’ll email a code to it. Without one, a password can’t be reset.',
        )}
      />
      <FormTextField
        control={form.control}
        name="username"
        label={t('Username')}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
        {...USERNAME_INPUT}
      />
    </ScrollScreen>
  );
}
