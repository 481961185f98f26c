import { verifyCodeSchema } from '@woolgather/domain/users/requests';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { EnvelopeSimpleOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeSimpleOpen';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSubmit } from '../../components/hooks/useSubmit';
import { Button, ScrollScreen, useSchemaForm } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { useConfirmCodeMutation } from '../../services/authEndpoints';
import { useAppSelector } from '../../store/hooks';
import { selectRequestId } from '../../store/signInsSlice';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { StepIntroduction } from './StepIntroduction';

interface ConfirmCodeStepProps {
  header: ReactNode;
  /** Absent when the code was sent by push. */
  email?: string;
  secondaryAction?: ReactNode;
  /** Absent when sending again needs the password. */
  onResend?: () => Promise<unknown>;
  onChangeAddress: () => void;
  onConfirmed: () => void;
}

export function ConfirmCodeStep({
  header,
  email,
  secondaryAction,
  onResend,
  onChangeAddress,
  onConfirmed,
}: ConfirmCodeStepProps): ReactElement {
  const { haptics } = useDevice();
  const [confirmCode] = useConfirmCodeMutation();
  const requestId = useAppSelector(selectRequestId);
  const form = useSchemaForm(verifyCodeSchema, { code: '' }, 'onSubmit');
  const { submitForm, isSubmitting } = useSubmit(form, async request => {
    await confirmCode({ ...request, requestId }).unwrap();
    haptics.trigger('success');
    onConfirmed();
  });

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <Button
            label={t('Confirm code')}
            loading={isSubmitting}
            onPress={submitForm}
          />
          {secondaryAction}
        </>
      }
    >
      {email ? (
        <StepIntroduction
          icon={EnvelopeSimpleOpenIcon}
          title={t('Check your email')}
          message={t('We sent a code to {{email}}.', {
            email,
          })}
        />
      ) : (
        <StepIntroduction
          icon={BellRingingIcon}
          title={t('Check your notifications')}
          message={t('We sent a code to this phone.')}
        />
      )}
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={submitForm}
      />
      <View className="-mt-2 flex-row flex-wrap justify-center">
        {onResend && (
          <ResendCodeButton
            onResend={() => onResend().then(() => form.reset())}
          />
        )}
        <Button
          label={email ? t('Change address') : t('Use email instead')}
          variant="link"
          size="small"
          onPress={onChangeAddress}
        />
      </View>
    </ScrollScreen>
  );
}
