import { useNavigation } from '@react-navigation/native';
import type { UserProfile } from '@woolgather/domain/users/records';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { Button, showErrorToast, showToast } from '../../components/ui';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { useStartConversationMutation } from '../../services/chatEndpoints';

export function MessageMemberButton({
  profile,
}: {
  profile: UserProfile;
}): ReactElement {
  const navigation = useNavigation();
  const viewer = useViewer();
  const runVerified = useVerifiedAction();
  const [startConversation, { isLoading }] = useStartConversationMutation();
  const { username } = profile;

  function openConversation(): void {
    if (!profile.verified) {
      showToast(
        t('You can message {{username}} once they verify their account', {
          username,
        }),
      );
      return;
    }
    startConversation({ username })
      .unwrap()
      .then(
        ({ id }) => navigation.navigate('Conversation', { conversationId: id }),
        showErrorToast,
      );
  }

  return (
    <Button
      label={t('Message')}
      icon={viewer.verified ? ChatCircleIcon : LockSimpleIcon}
      variant="secondary"
      size="small"
      loading={isLoading}
      onPress={() => runVerified(openConversation)}
    />
  );
}
