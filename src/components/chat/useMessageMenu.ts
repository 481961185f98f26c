import type { Message } from '@woolgather/domain/chat/records';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useCallback } from 'react';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { listUrls } from '../../navigation/links';
import { useDeleteMessageMutation } from '../../services/chatEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { writeRemoved, writeRetried } from '../../store/outbox/outboxSlice';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { useSafetyActions } from '../safety/useSafetyActions';
import {
  showErrorToast,
  useActionMenu,
  useConfirm,
  type MenuAction,
} from '../ui';
import type { ChatMessage } from './chatRows';

const MAX_LINK_ACTIONS = 3;

function createLinkActions(
  { body }: Message,
  openUrl: (url: string) => void,
): MenuAction[] {
  return listUrls(body)
    .slice(0, MAX_LINK_ACTIONS)
    .map(url => ({
      label: t('Open {{url}}', { url }),
      icon: ArrowSquareOutIcon,
      onPress: () => openUrl(url),
    }));
}

/** Returns the function that opens a message's actions. */
export function useMessageMenu(
  canDeleteAny: boolean,
): (message: ChatMessage) => void {
  const viewerId = useViewer().id;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const openUrl = useOpenUrl();
  const openMenu = useActionMenu();
  const { createSafetyActions } = useSafetyActions();
  const [deleteMessage] = useDeleteMessageMutation();

  const confirmDelete = useCallback(
    async (message: ChatMessage) => {
      const isConfirmed = await confirm({
        title: t('Delete this message?'),
        message:
          message.status === 'sent'
            ? t('It will be removed for everyone.')
            : t('It hasn’t been sent.'),
        confirmLabel: t('Delete'),
        destructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      if (message.status === 'sent') {
        deleteMessage(message).unwrap().catch(showErrorToast);
      } else {
        dispatch(writeRemoved(message.id));
      }
    },
    [confirm, deleteMessage, dispatch],
  );

  return useCallback(
    message => {
      const deleteAction: MenuAction = {
        label: t('Delete message'),
        icon: TrashIcon,
        destructive: true,
        onPress: () => confirmDelete(message),
      };
      if (message.status !== 'sent') {
        openMenu({
          title: t('Message not sent'),
          actions: [
            {
              label: t('Retry'),
              icon: ArrowClockwiseIcon,
              onPress: () => dispatch(writeRetried(message)),
            },
            deleteAction,
          ],
        });
      } else if (message.senderId === viewerId) {
        openMenu({
          title: t('Your message'),
          actions: [...createLinkActions(message, openUrl), deleteAction],
        });
      } else {
        openMenu({
          title: t('Message from {{username}}', {
            username: message.sender.username,
          }),
          actions: [
            ...createLinkActions(message, openUrl),
            ...createSafetyActions({
              target: { type: 'message', id: message.id },
              author: message.sender,
            }),
            canDeleteAny && deleteAction,
          ],
        });
      }
    },
    [
      canDeleteAny,
      confirmDelete,
      createSafetyActions,
      dispatch,
      openMenu,
      openUrl,
      viewerId,
    ],
  );
}
