import type { Project } from '@woolgather/domain/projects/records';
import type { ReactElement } from 'react';
import { CommentRow } from '../../components/comments/CommentRow';
import { UnsentWrites } from '../../components/outbox/UnsentWrites';
import { Button, Section, SkeletonRows } from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import {
  getCommentQueueId,
  queryComments,
} from '../../services/engagementEndpoints';

const SHOWN_COMMENT_COUNT = 3;

interface RecentCommentsProps {
  project: Project;
  onOpenComments: (replyToId?: string) => void;
}

function getButtonLabel(commentCount: number): string {
  if (commentCount > SHOWN_COMMENT_COUNT) {
    return t('See all comments');
  }
  return commentCount === 0
    ? t('Write the first comment')
    : t('Write a comment');
}

export function RecentComments({
  project: { id, ownerId, commentCount },
  onOpenComments,
}: RecentCommentsProps): ReactElement {
  const { items, isLoading } = usePagedList(
    queryComments({ type: 'project', id }),
  );

  return (
    <Section title={t('Comments')}>
      <UnsentWrites kind="comment" queueId={getCommentQueueId(id)} />
      {isLoading && commentCount > 0 && (
        <SkeletonRows count={Math.min(commentCount, SHOWN_COMMENT_COUNT)} />
      )}
      {items?.slice(0, SHOWN_COMMENT_COUNT).map(comment => (
        <CommentRow
          key={comment.id}
          comment={comment}
          ownerId={ownerId}
          onReply={onOpenComments}
        />
      ))}
      <Button
        label={getButtonLabel(commentCount)}
        variant="secondary"
        size="small"
        onPress={() => onOpenComments()}
      />
    </Section>
  );
}
