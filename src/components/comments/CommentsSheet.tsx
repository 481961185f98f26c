import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Comment } from '@woolgather/domain/engagement/records';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { useRef, type ReactElement } from 'react';
import { usePagedList } from '../../hooks/usePagedList';
import { useViewer } from '../../hooks/useViewer';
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
  onClose: () => void;
}

/** The comments of a project or a video, newest first. It is open while it is mounted. */
export function CommentsSheet({
  target,
  ownerId,
  onClose,
}: CommentsSheetProps): ReactElement {
  const navigation = useNavigation();
  const { verified } = useViewer();
  const comments = usePagedList(queryComments(target));
  const listRef = useRef<FlashListRef<Comment>>(null);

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
            onPosted={() => listRef.current?.scrollToTop()}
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
          <CommentRow comment={item} ownerId={ownerId} />
        )}
        empty={
          <EmptyState
            icon={ChatCircleIcon}
            title={t('No comments yet')}
            message={t('Ask about the yarn, or say what you love.')}
          />
        }
      />
    </Sheet>
  );
}
