import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Comment } from '@woolgather/domain/engagement/records';
import type { CreateCommentRequest } from '@woolgather/domain/engagement/requests';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { screenContent } from '../blocks/content-screening.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Executor } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ForbiddenError, NotFoundError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { recordCreate } from '../core/rate-limits/create-receipts.ts';
import { toUserSummary, userSummaryColumns } from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { EngagementTargets } from './engagement-targets.ts';
import { CommentAddedEvent, CommentDeletedEvent } from './engagement.events.ts';
import { hasTarget, isCommentVisible } from './engagement.queries.ts';
import { commentReceipts, comments } from './engagement.table.ts';

function selectComments(executor: Executor) {
  return executor
    .select({ ...getTableColumns(comments), author: userSummaryColumns })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId));
}

type CommentRow = Awaited<ReturnType<typeof selectComments>>[number];

async function getVisibleComment(
  executor: Executor,
  viewerId: string,
  commentId: string,
): Promise<CommentRow> {
  const [row] = await selectComments(executor).where(
    and(eq(comments.id, commentId), isCommentVisible(viewerId)),
  );
  if (!row) {
    throw new NotFoundError();
  }
  return row;
}

@Injectable()
export class CommentsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly mediaUrls: MediaUrls,
    private readonly targets: EngagementTargets,
  ) {}

  /** Newest first. */
  async listComments(
    viewer: Viewer,
    target: EngagementTarget,
    query: PageQuery,
  ): Promise<Page<Comment>> {
    await this.targets.assertVisible(this.database, viewer.id, target);
    const keyset = createTimeKeyset(comments, query);
    const rows = await selectComments(this.database)
      .where(
        and(
          hasTarget(comments, target),
          isCommentVisible(viewer.id),
          keyset.condition,
        ),
      )
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    return mapPage(keyset.toPage(rows), row => this.toComment(row));
  }

  createComment(
    viewer: Viewer,
    target: EngagementTarget,
    { id = randomUUID(), body }: CreateCommentRequest,
  ): Promise<Comment> {
    return runTransaction(this.database, async transaction => {
      await this.targets.assertVisible(transaction, viewer.id, target);
      const createdAt = this.clock.now();
      const { isRetry } = await recordCreate(
        transaction,
        commentReceipts,
        RATE_LIMITS.comments,
        { id, userId: viewer.id, createdAt },
      );
      if (!isRetry) {
        const ownedTarget = await this.targets.lockTarget(transaction, target);
        await transaction.insert(comments).values({
          id,
          authorId: viewer.id,
          targetType: target.type,
          targetId: target.id,
          body,
          createdAt,
        });
        await this.targets.changeCounter(transaction, ownedTarget, {
          counterName: 'commentCount',
          userId: viewer.id,
          change: 1,
        });
        await screenContent(this.events, transaction, 'comment', id);
        await this.events.emit(
          transaction,
          new CommentAddedEvent(ownedTarget, id, viewer.id),
        );
      }
      return this.toComment(
        await getVisibleComment(transaction, viewer.id, id),
      );
    });
  }

  /** The author may delete a comment even when its target is no longer visible to them. */
  deleteComment(viewer: Viewer, commentId: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const [comment] = await transaction
        .select()
        .from(comments)
        .where(eq(comments.id, commentId));
      if (!comment) {
        throw new NotFoundError();
      }
      const target = await this.targets.lockTarget(transaction, {
        type: comment.targetType,
        id: comment.targetId,
      });
      if (viewer.id !== comment.authorId && viewer.id !== target.ownerId) {
        await getVisibleComment(transaction, viewer.id, commentId);
        await this.targets.assertVisible(transaction, viewer.id, target);
        throw new ForbiddenError(
          'Only its author or the maker can delete a comment',
        );
      }
      const { rowCount } = await transaction
        .delete(comments)
        .where(eq(comments.id, commentId));
      if (rowCount === 1) {
        await this.targets.changeCounter(transaction, target, {
          counterName: 'commentCount',
          userId: comment.authorId,
          change: -1,
        });
        await this.events.emit(
          transaction,
          new CommentDeletedEvent(target, commentId),
        );
      }
    });
  }

  private toComment(row: CommentRow): Comment {
    return {
      ...row,
      author: toUserSummary(row.author, this.mediaUrls),
      createdAt: row.createdAt.toISOString(),
    };
  }
}
