import { platformSignInSchema } from '@woolgather/domain/users/platform-sign-in';
import type { ReactElement } from 'react';
import { useSubmit } from '../../components/hooks/useSubmit';
import { Text, useSchemaForm } from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useSignInWithPlatformMutation } from '../../services/authEndpoints';
import { getErrorStatus } from '../../services/errors';
import { useAppSelector } from '../../store/hooks';
import { selectRequestId } from '../../store/signInsSlice';
import { NewUsernameField } from './NewUsernameField';
import { RegistrationLayout } from './RegistrationLayout';

export function ChooseUsernameScreen({
  route,
}: ScreenProps<'ChooseUsername'>): ReactElement {
  const { closeScreen } = useCloseScreen();
  const [signInWithPlatform] = useSignInWithPlatformMutation();
  const requestId = useAppSelector(selectRequestId);
  const form = useSchemaForm(platformSignInSchema, {
    ...route.params,
    username: '',
  });
  const { submitForm, isSubmitting } = useSubmit(form, async request => {
    try {
      await signInWithPlatform({ ...request, requestId }).unwrap();
    } catch (error) {
      // The identity token has expired, and only the previous screen can get another.
      if (getErrorStatus(error) === 401) {
        closeScreen();
      }
      throw error;
    }
  });

  return (
    <RegistrationLayout isSubmitting={isSubmitting} onSubmit={submitForm}>
      <Text tone="soft">
        {t('Choose the name that other makers will see.')}
      </Text>
      <NewUsernameField
        control={form.control}
        name="username"
        enterKeyHint="done"
      />
    </RegistrationLayout>
  );
}
