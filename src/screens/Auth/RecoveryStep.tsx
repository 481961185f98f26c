import {
  firstEmailSchema,
  type FirstEmailRequest,
} from '@woolgather/domain/users/requests';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useState, type ReactElement } from 'react';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Banner,
  Button,
  FormTextField,
  Header,
  ScrollScreen,
  showToast,
  useSchemaForm,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { useAddFirstEmailMutation } from '../../services/authEndpoints';
import { getErrorCode } from '../../services/errors';
import { ConfirmCodeStep } from './ConfirmCodeStep';
import { DeclineRecoveryButton } from './DeclineRecoveryButton';
import { EMAIL_INPUT } from './inputProps';
import { RecoveryAddressScreen } from './RecoveryAddressScreen';
import { StepIntroduction } from './StepIntroduction';

/** Follows verification. An address that received the code is already kept, so the member only confirms or declines it. */
export function RecoveryStep(): ReactElement {
  const { closeScreen } = useCloseScreen();
  const { email } = useViewer();
  const [addEmail, { error }] = useAddFirstEmailMutation();
  const [sentRequest, setSentRequest] = useState<FirstEmailRequest>();
  const form = useSchemaForm(firstEmailSchema, { email: '' }, 'onSubmit');
  const { submitForm, isSubmitting } = useSubmit(form, async request => {
    await addEmail(request).unwrap();
    setSentRequest(request);
  });

  function handleKept(): void {
    showToast(t('Recovery address saved'), { tone: 'success' });
    closeScreen();
  }

  const header = <Header title={t('Recovery address')} variant="close" />;

  if (getErrorCode(error) === 'password_required') {
    return <RecoveryAddressScreen />;
  }
  if (sentRequest) {
    return (
      <ConfirmCodeStep
        header={header}
        email={sentRequest.email}
        onResend={() => addEmail(sentRequest).unwrap()}
        onChangeAddress={() => setSentRequest(undefined)}
        onConfirmed={handleKept}
      />
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {email ? (
            <Button label={t('Keep this address')} onPress={handleKept} />
          ) : (
            <Button
              label={t('Send code')}
              loading={isSubmitting}
              onPress={submitForm}
            />
          )}
          <DeclineRecoveryButton onDeclined={closeScreen} />
        </>
      }
    >
      <Banner tone="good" icon={SealCheckIcon} title={t('You’re verified')} />
      <StepIntroduction
        icon={KeyIcon}
        title={t('Put in a lifeline')}
        message={
          email
            ? t(
                'If you forget your password, a code sent to {{email}} is your only way back in. Other members never see it.',
                { email },
              )
            : t(
                'If you forget your password, a code sent to this address is your only way back in. Other members never see it.',
              )
        }
      />
      {!email && (
        <FormTextField
          control={form.control}
          name="email"
          label={t('Email address')}
          enterKeyHint="send"
          onSubmitEditing={submitForm}
          {...EMAIL_INPUT}
        />
      )}
    </ScrollScreen>
  );
}
