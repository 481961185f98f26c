import { useNavigation } from '@react-navigation/native';
import type { Comment } from '@woolgather/domain/engagement/records';
import { ArrowBendUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowBendUpLeft';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';
import { useDeleteCommentMutation } from '../../services/engagementEndpoints';
import { useConfirmedRequest } from '../hooks/useConfirmedRequest';
import { useCopyAction } from '../hooks/useCopyAction';
import { LinkedText } from '../LinkedText';
import { HiddenTag } from '../safety/HiddenTag';
import { useSafetyActions } from '../safety/useSafetyActions';
import { Avatar, IconButton, Text, Touchable, useActionMenu } from '../ui';

interface CommentRowProps {
  comment: Comment;
  /** The owner of the project or video, who may delete any comment on it. */
  ownerId: string;
  onReply: (commentId: string) => void;
}

export function CommentRow({
  comment,
  ownerId,
  onReply,
}: CommentRowProps): ReactElement {
  const { author, replyTo } = comment;
  const { username } = author;
  const navigation = useNavigation();
  const viewer = useViewer();
  const showMenu = useActionMenu();
  const createCopyAction = useCopyAction();
  const sendConfirmed = useConfirmedRequest();
  const { createSafetyActions } = useSafetyActions();
  const [deleteComment] = useDeleteCommentMutation();

  function handleDelete(): void {
    sendConfirmed(
      { title: t('Delete this comment?'), confirmLabel: t('Delete') },
      () => deleteComment(comment),
    );
  }

  function openMenu(): void {
    const isAuthor = author.id === viewer.id;
    showMenu({
      title: t('Comment by {{username}}', { username }),
      actions: [
        createCopyAction(comment.body),
        (isAuthor || ownerId === viewer.id) && {
          label: t('Delete comment'),
          icon: TrashIcon,
          destructive: true,
          onPress: handleDelete,
        },
        ...(isAuthor
          ? []
          : createSafetyActions({
              target: { type: 'comment', id: comment.id },
              author,
            })),
      ],
    });
  }

  return (
    <View className="flex-row gap-1 py-1.5">
      <Touchable
        aria-label={t('Open {{username}}’s profile', { username })}
        onPress={() => navigation.navigate('Profile', { username })}
        className="h-touch w-touch justify-center"
      >
        <Avatar user={author} size={36} />
      </Touchable>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text
            variant="label"
            weight="semibold"
            numberOfLines={1}
            className="max-w-full"
          >
            {username}
          </Text>
          {author.id === ownerId && (
            <Text variant="micro" weight="semibold" tone="accent">
              {t('Maker')}
            </Text>
          )}
          <Text variant="micro" tone="soft">
            {formatRelativeTime(comment.createdAt)}
          </Text>
          {comment.hidden && (
            <HiddenTag targetType="comment" targetId={comment.id} />
          )}
        </View>
        {replyTo && (
          <View className="my-0.5 border-l-2 border-edge pl-2">
            <Text variant="caption" tone="soft" numberOfLines={2}>
              {t('{{username}}: {{body}}', {
                username: replyTo.author.username,
                body: replyTo.body,
              })}
            </Text>
          </View>
        )}
        <LinkedText>{comment.body}</LinkedText>
      </View>
      <IconButton
        icon={ArrowBendUpLeftIcon}
        size={20}
        label={t('Reply to {{username}}', { username })}
        tone="soft"
        onPress={() => onReply(comment.id)}
        className="-mr-1"
      />
      <IconButton
        icon={DotsThreeIcon}
        weight="bold"
        label={t('Options for {{username}}’s comment', { username })}
        tone="soft"
        onPress={openMenu}
        className="-mr-2.5"
      />
    </View>
  );
}
