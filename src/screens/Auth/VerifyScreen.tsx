import { firstEmailSchema } from '@woolgather/domain/users/requests';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useState, type ReactElement } from 'react';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Button,
  FormTextField,
  Header,
  ScrollScreen,
  Spinner,
  useSchemaForm,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import { ConfirmCodeStep } from './ConfirmCodeStep';
import { EMAIL_INPUT } from './inputProps';
import { RecoveryStep } from './RecoveryStep';
import { StepIntroduction } from './StepIntroduction';
import { useVerificationCode } from './useVerificationCode';

export function VerifyScreen(): ReactElement {
  const { closeScreen } = useCloseScreen();
  const { sentRequest, isPushPending, sendCode, discardCode } =
    useVerificationCode();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const form = useSchemaForm(
    firstEmailSchema,
    { email: sentRequest?.email ?? '' },
    'onSubmit',
  );
  const { submitForm, isSubmitting } = useSubmit(form, ({ email }) =>
    sendCode({ email, keepEmail: true }),
  );

  const header = <Header title={t('Verify')} variant="close" />;
  const skipButton = (
    <Button
      label={t('Browse for now')}
      variant="ghost"
      size="small"
      onPress={closeScreen}
    />
  );

  if (isConfirmed) {
    return <RecoveryStep />;
  }
  if (isPushPending) {
    return (
      <ScrollScreen header={header} footer={skipButton}>
        <Spinner />
      </ScrollScreen>
    );
  }
  if (sentRequest) {
    return (
      <ConfirmCodeStep
        header={header}
        email={sentRequest.email}
        secondaryAction={skipButton}
        onResend={() => sendCode(sentRequest)}
        onChangeAddress={discardCode}
        onConfirmed={() => setIsConfirmed(true)}
      />
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <Button
            label={t('Send code')}
            loading={isSubmitting}
            onPress={submitForm}
          />
          {skipButton}
        </>
      }
    >
      <StepIntroduction
        icon={SealCheckIcon}
        title={t('One last stitch')}
        message={t(
          'Confirm a 6-digit code to publish, comment, send gifts and message other makers.',
        )}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('Email address')}
        hint={t('We’ll also keep it for password resets, unless you say no.')}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
        {...EMAIL_INPUT}
      />
    </ScrollScreen>
  );
}
