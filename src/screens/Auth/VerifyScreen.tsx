import {
  emailSchema,
  type SendCodeRequest,
} from '@woolgather/domain/users/requests';
import { booleanSchema } from '@woolgather/domain/validation/scalars';
import { defineObject } from '@woolgather/domain/validation/schema';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useEffect, useState, type ReactElement } from 'react';
import {
  Button,
  CheckboxRow,
  FormTextField,
  Header,
  ScrollScreen,
  showToast,
  useSchemaForm,
} from '../../components/ui';
import { useSubmit } from '../../hooks/useSubmit';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useSendCodeMutation } from '../../services/authEndpoints';
import { useAppSelector } from '../../store/hooks';
import { ConfirmCodeStep } from './ConfirmCodeStep';
import { EMAIL_INPUT } from './inputProps';
import { StepIntroduction } from './StepIntroduction';

const addressFormSchema = defineObject({
  email: emailSchema,
  keepEmail: booleanSchema,
});

export function VerifyScreen({
  navigation,
}: ScreenProps<'Verify'>): ReactElement {
  const isPushRegistered = useAppSelector(
    state => state.session.isPushRegistered,
  );
  const [sendCode] = useSendCodeMutation();
  const [sentRequest, setSentRequest] = useState<SendCodeRequest>();
  const form = useSchemaForm(
    addressFormSchema,
    { email: '', keepEmail: false },
    'onSubmit',
  );
  const { submit, isSubmitting } = useSubmit(form, async request => {
    await sendCode(request).unwrap();
    setSentRequest(request);
  });

  // If the push fails, the address form simply stays.
  const { getValues } = form;
  useEffect(() => {
    if (isPushRegistered && getValues('email') === '') {
      sendCode({}).then(({ data }) => data && setSentRequest({}));
    }
  }, [isPushRegistered, getValues, sendCode]);

  function handleConfirmed(): void {
    showToast(t('You’re verified'), { tone: 'success' });
    navigation.goBack();
  }

  const header = <Header title={t('Verify')} variant="close" />;
  const skipButton = (
    <Button
      label={t('Browse for now')}
      variant="ghost"
      size="small"
      onPress={navigation.goBack}
    />
  );

  if (sentRequest) {
    return (
      <ConfirmCodeStep
        header={header}
        email={sentRequest.email}
        secondaryAction={skipButton}
        onResend={() => sendCode(sentRequest).unwrap()}
        onChangeAddress={() => setSentRequest(undefined)}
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
            onPress={submit}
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
        onSubmitEditing={submit}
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
