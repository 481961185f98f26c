import { useNavigation } from '@react-navigation/native';
import { startConversationSchema } from '@woolgather/domain/chat/requests';
import type { ReactElement } from 'react';
import {
  Button,
  FormTextField,
  Sheet,
  useSchemaForm,
} from '../../components/ui';
import { t } from '../../i18n';
import { useStartConversationMutation } from '../../services/chatEndpoints';
import { getErrorMessage } from '../../services/errors';

export function NewConversationSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const form = useSchemaForm(
    startConversationSchema,
    { username: '' },
    'onSubmit',
  );
  const [startConversation, { isLoading }] = useStartConversationMutation();

  const handleSubmit = form.handleSubmit(async request => {
    const { data, error } = await startConversation(request);
    if (data) {
      onClose();
      navigation.navigate('Conversation', { conversationId: data.id });
    } else {
      form.setError('username', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      visible
      title={t('New message')}
      onClose={onClose}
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
        hint={t('Enter a verified member’s exact username.')}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => handleSubmit()}
      />
    </Sheet>
  );
}
