import { startConversationSchema } from '@woolgather/domain/chat/requests';
import type { ReactElement } from 'react';
import {
  Button,
  FormTextField,
  Header,
  ScrollScreen,
  useSchemaForm,
} from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useStartConversationMutation } from '../../services/chatEndpoints';
import { getErrorMessage } from '../../services/errors';

export function NewConversationScreen({
  navigation,
}: ScreenProps<'NewConversation'>): ReactElement {
  const form = useSchemaForm(
    startConversationSchema,
    { username: '' },
    'onSubmit',
  );
  const [startConversation, { isLoading }] = useStartConversationMutation();

  const handleSubmit = form.handleSubmit(async request => {
    const { data, error } = await startConversation(request);
    if (data) {
      navigation.replace('Conversation', { conversationId: data.id });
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
          loading={isLoading}
          onPress={handleSubmit}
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
        onSubmitEditing={() => handleSubmit()}
      />
    </ScrollScreen>
  );
}
