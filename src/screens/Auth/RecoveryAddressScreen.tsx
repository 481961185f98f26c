import {
  changeEmailSchema,
  type ChangeEmailRequest,
} from '@woolgather/domain/users/requests';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useState, type ReactElement } from 'react';
import { useConfirmedRequest } from '../../components/hooks/useConfirmedRequest';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Button,
  Card,
  FormTextField,
  Header,
  ListRow,
  ScrollScreen,
  showToast,
  Text,
  useSchemaForm,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useQuery } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import {
  queryPendingCode,
  useChangeEmailMutation,
  useRemoveEmailMutation,
} from '../../services/authEndpoints';
import { ConfirmCodeStep } from './ConfirmCodeStep';
import { DeclineRecoveryButton } from './DeclineRecoveryButton';
import {
  CURRENT_PASSWORD_INPUT,
  EMAIL_INPUT,
  NEXT_FIELD_INPUT,
} from './inputProps';

function CurrentAddress({ email }: { email: string }): ReactElement {
  const sendConfirmed = useConfirmedRequest();
  const [removeEmail, { isLoading }] = useRemoveEmailMutation();

  function handleRemove(): void {
    sendConfirmed(
      {
        title: t('Remove this address?'),
        message: t('Without one, a lost password can’t be reset.'),
        confirmLabel: t('Remove address'),
      },
      removeEmail,
    );
  }

  return (
    <Card>
      <ListRow
        icon={EnvelopeSimpleIcon}
        title={email}
        accessory={
          <Button
            label={t('Remove')}
            variant="link"
            size="small"
            loading={isLoading}
            onPress={handleRemove}
          />
        }
      />
    </Card>
  );
}

export function RecoveryAddressScreen(): ReactElement {
  const { closeScreen } = useCloseScreen();
  const { email } = useViewer();
  const [changeEmail] = useChangeEmailMutation();
  const [sentRequest, setSentRequest] = useState<ChangeEmailRequest>();
  const [isDiscarded, setIsDiscarded] = useState(false);
  // After a restart, only the server knows that a code was mailed.
  const mailedAddress = useQuery(isDiscarded ? undefined : queryPendingCode())
    .data?.email;
  const pendingAddress =
    sentRequest?.email ?? (mailedAddress === email ? null : mailedAddress);
  const form = useSchemaForm(changeEmailSchema, { email: '', password: '' });
  const { submitForm, isSubmitting } = useSubmit(form, async request => {
    await changeEmail(request).unwrap();
    setSentRequest(request);
  });

  function handleConfirmed(): void {
    showToast(t('Recovery address saved'), { tone: 'success' });
    closeScreen();
  }

  function handleChangeAddress(): void {
    setIsDiscarded(true);
    setSentRequest(undefined);
  }

  const header = <Header title={t('Recovery address')} />;

  if (pendingAddress) {
    return (
      <ConfirmCodeStep
        header={header}
        email={pendingAddress}
        onResend={sentRequest && (() => changeEmail(sentRequest).unwrap())}
        onChangeAddress={handleChangeAddress}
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
          {!email && <DeclineRecoveryButton onDeclined={closeScreen} />}
        </>
      }
    >
      <Text tone="soft">
        {t(
          'We use this address only to reset your password. Other members never see it.',
        )}
      </Text>
      {email && <CurrentAddress email={email} />}
      <FormTextField
        control={form.control}
        name="email"
        label={email ? t('New email address') : t('Email address')}
        onSubmitEditing={() => form.setFocus('password')}
        {...EMAIL_INPUT}
        {...NEXT_FIELD_INPUT}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('Password')}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
        {...CURRENT_PASSWORD_INPUT}
      />
    </ScrollScreen>
  );
}
