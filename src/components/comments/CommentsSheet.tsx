import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Comment } from '@woolgather/domain/engagement/records';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePagedList } from '../../hooks/usePagedList';
import { useViewer } from '../../hooks/useViewer';
import { useWrites } from '../../hooks/useWrites';
import { t } from '../../i18n';
import {
  getCommentQueueId,
  queryComments,
} from '../../services/engagementEndpoints';
import { UnsentWrites } from '../outbox/UnsentWrites';
import { Button, EmptyState, PagedList, Sheet } from '../ui';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';

interface CommentsSheetProps {
  target: EngagementTarget;
  ownerId: string;
  initialReplyToId?: string;
  onClose: () => void;
}

/** The comments of a project or a video, newest first. It is open while it is mounted. */
export function CommentsSheet({
  target,
  ownerId,
  initialReplyToId,
  onClose,
}: CommentsSheetProps): ReactElement {
  const navigation = useNavigation();
  const { verified } = useViewer();
  const comments = usePagedList(queryComments(target));
  const hasUnsentComment =
    useWrites('comment', getCommentQueueId(target.id)).length > 0;
  const listRef = useRef<FlashListRef<Comment>>(null);
  const [replyToId, setReplyToId] = useState(initialReplyToId);

  function handlePosted(): void {
    setReplyToId(undefined);
    listRef.current?.scrollToTop();
  }

  return (
    <Sheet
      visible
      fullHeight
      title={t('Comments')}
      onClose={onClose}
      footer={
        verified ? (
          <CommentComposer
            target={target}
            replyTo={comments.items?.find(({ id }) => id === replyToId)}
            onCancelReply={() => setReplyToId(undefined)}
            onPosted={handlePosted}
          />
        ) : (
          <Button
            label={t('Verify to comment')}
            onPress={() => navigation.navigate('Verify')}
          />
        )
      }
    >
      <PagedList
        ref={listRef}
        list={comments}
        header={
          <UnsentWrites kind="comment" queueId={getCommentQueueId(target.id)} />
        }
        keyExtractor={comment => comment.id}
        renderItem={({ item }) => (
          <CommentRow comment={item} ownerId={ownerId} onReply={setReplyToId} />
        )}
        empty={
          hasUnsentComment ? (
            <View />
          ) : (
            <EmptyState
              icon={ChatCircleIcon}
              title={t('No comments yet')}
              message={t('Ask about the yarn, or say what you love.')}
            />
          )
        }
      />
    </Sheet>
  );
}
