import type { Conversation } from '@woolgather/domain/chat/records';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import type { ReactElement } from 'react';
import { useSafetyActions } from '../../components/safety/useSafetyActions';
import { IconButton, showErrorToast, useActionMenu } from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import { useMuteThreadMutation } from '../../services/chatEndpoints';

export function ConversationMenuButton({
  conversation: { id, peer, muted },
}: {
  conversation: Conversation;
}): ReactElement {
  const { closeScreen } = useCloseScreen();
  const openMenu = useActionMenu();
  const { createSafetyActions } = useSafetyActions();
  const [muteThread] = useMuteThreadMutation();

  function handlePress(): void {
    openMenu({
      title: peer.username,
      actions: [
        {
          label: muted ? t('Unmute conversation') : t('Mute conversation'),
          icon: muted ? BellIcon : BellSlashIcon,
          onPress: () =>
            muteThread({ threadId: id, muted: !muted })
              .unwrap()
              .catch(showErrorToast),
        },
        ...createSafetyActions({
          target: { type: 'user', id: peer.id, includesMessages: true },
          author: peer,
          onBlocked: closeScreen,
        }),
      ],
    });
  }

  return (
    <IconButton
      icon={DotsThreeIcon}
      weight="bold"
      label={t('Conversation options')}
      onPress={handlePress}
    />
  );
}
