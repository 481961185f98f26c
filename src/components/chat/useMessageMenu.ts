import type { Message } from '@woolgather/domain/chat/records';
import { ArrowBendUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowBendUpLeft';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useCallback } from 'react';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { useDeleteMessageMutation } from '../../services/chatEndpoints';
import { listUrls } from '../../services/textLinks';
import { useAppDispatch } from '../../store/hooks';
import { writeRemoved, writeRetried } from '../../store/outbox/outboxSlice';
import { useCopyAction } from '../hooks/useCopyAction';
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

export interface MessageMenuOptions {
  /** Absent in a read-only chat, where a message can be neither replied to nor deleted. */
  onReply?: (message: Message) => void;
  /** Offers Delete on other members' messages too. */
  canDeleteAny: boolean;
}

/** Returns the function that opens a message's actions. */
export function useMessageMenu({
  onReply,
  canDeleteAny,
}: MessageMenuOptions): (message: ChatMessage) => void {
  const viewerId = useViewer().id;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const openUrl = useOpenUrl();
  const createCopyAction = useCopyAction();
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
            createCopyAction(message.body),
            deleteAction,
          ],
        });
        return;
      }
      const { id, sender } = message;
      const isOwn = sender.id === viewerId;
      const actions = [
        onReply && {
          label: t('Reply'),
          icon: ArrowBendUpLeftIcon,
          onPress: () => onReply(message),
        },
        createCopyAction(message.body),
        ...createLinkActions(message, openUrl),
        ...(isOwn
          ? []
          : createSafetyActions({
              target: { type: 'message', id, includesMessages: !message.kalId },
              author: sender,
            })),
        onReply && (isOwn || canDeleteAny) && deleteAction,
      ];
      if (actions.some(Boolean)) {
        openMenu({
          title: isOwn
            ? t('Your message')
            : t('Message from {{username}}', { username: sender.username }),
          actions,
        });
      }
    },
    [
      canDeleteAny,
      confirmDelete,
      createCopyAction,
      createSafetyActions,
      dispatch,
      onReply,
      openMenu,
      openUrl,
      viewerId,
    ],
  );
}
