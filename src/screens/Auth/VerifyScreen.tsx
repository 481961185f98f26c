import { emailSchema } from '@woolgather/domain/users/requests';
import { booleanSchema } from '@woolgather/domain/validation/scalars';
import { defineObject } from '@woolgather/domain/validation/schema';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactElement } from 'react';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Button,
  CheckboxRow,
  FormTextField,
  Header,
  ScrollScreen,
  showToast,
  Spinner,
  useSchemaForm,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import { ConfirmCodeStep } from './ConfirmCodeStep';
import { EMAIL_INPUT } from './inputProps';
import { StepIntroduction } from './StepIntroduction';
import { useVerificationCode } from './useVerificationCode';

const addressFormSchema = defineObject({
  email: emailSchema,
  keepEmail: booleanSchema,
});

export function VerifyScreen(): ReactElement {
  const { closeScreen } = useCloseScreen();
  const { sentRequest, isPushPending, sendCode, discardCode } =
    useVerificationCode();
  const form = useSchemaForm(
    addressFormSchema,
    { email: '', keepEmail: false, ...sentRequest },
    'onSubmit',
  );
  const { submitForm, isSubmitting } = useSubmit(form, sendCode);

  function handleConfirmed(): void {
    showToast(t('You’re verified'), { tone: 'success' });
    closeScreen();
  }

  const header = <Header title={t('Verify')} variant="close" />;
  const skipButton = (
    <Button
      label={t('Browse for now')}
      variant="ghost"
      size="small"
      onPress={closeScreen}
    />
  );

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
        onConfirmed={handleConfirmed}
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
        enterKeyHint="send"
        onSubmitEditing={submitForm}
        {...EMAIL_INPUT}
      />
      <CheckboxRow
        flush
        title={t('Keep it for password reset')}
        subtitle={t(
          'Otherwise we forget the address once the code is sent, and a lost password can’t be reset.',
        )}
        checked={form.watch('keepEmail')}
        onChange={isChecked => form.setValue('keepEmail', isChecked)}
      />
    </ScrollScreen>
  );
}
