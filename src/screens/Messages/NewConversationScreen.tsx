import { startConversationSchema } from '@woolgather/domain/chat/requests';
import type { ReactElement } from 'react';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Button,
  FormTextField,
  Header,
  ScrollScreen,
  useSchemaForm,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import { useStartConversationMutation } from '../../services/chatEndpoints';
import { getErrorMessage } from '../../services/errors';

export function NewConversationScreen(): ReactElement {
  const { replaceScreen } = useCloseScreen();
  const form = useSchemaForm(
    startConversationSchema,
    { username: '' },
    'onSubmit',
  );
  const [startConversation] = useStartConversationMutation();

  const { submitForm, isSubmitting } = useSubmit(form, async request => {
    const { data, error } = await startConversation(request);
    if (data) {
      replaceScreen('Conversation', { conversationId: data.id });
    } else {
      form.setError('username', { message: getErrorMessage(error) });
    }
  });

  return (
    <ScrollScreen
      header={<Header title={t('New message')} />}
      footer={
        <Button
          label={t('Start conversation')}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="username"
        label={t('Username')}
        hint={t(
          'Enter a verified member’s exact username. You can also message a maker from their profile.',
        )}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
