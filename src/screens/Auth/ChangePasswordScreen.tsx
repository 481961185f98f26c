import { changePasswordSchema } from '@woolgather/domain/users/requests';
import type { ReactElement } from 'react';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Button,
  FormTextField,
  Header,
  ScrollScreen,
  showToast,
  Text,
  useSchemaForm,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import { useChangePasswordMutation } from '../../services/authEndpoints';
import { useAppSelector } from '../../store/hooks';
import { selectRequestId } from '../../store/signInsSlice';
import { CURRENT_PASSWORD_INPUT, NEXT_FIELD_INPUT } from './inputProps';
import { NewPasswordField } from './NewPasswordField';

export function ChangePasswordScreen(): ReactElement {
  const { closeScreen } = useCloseScreen();
  const [changePassword] = useChangePasswordMutation();
  const requestId = useAppSelector(selectRequestId);
  const form = useSchemaForm(changePasswordSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const { submitForm, isSubmitting } = useSubmit(form, async request => {
    await changePassword({ ...request, requestId }).unwrap();
    showToast(t('Password changed'), { tone: 'success' });
    closeScreen();
  });

  return (
    <ScrollScreen
      header={<Header title={t('Change password')} />}
      footer={
        <Button
          label={t('Save password')}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Text tone="soft">
        {t(
          'You’ll stay signed in here, and be signed out on your other devices.',
        )}
      </Text>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('Current password')}
        onSubmitEditing={() => form.setFocus('newPassword')}
        {...CURRENT_PASSWORD_INPUT}
        {...NEXT_FIELD_INPUT}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('New password')}
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
