import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Comment } from '@woolgather/domain/engagement/records';
import type { CreateCommentRequest } from '@woolgather/domain/engagement/requests';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { screenContent } from '../blocks/content-screening.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ForbiddenError, NotFoundError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { recordCreate } from '../core/rate-limits/create-receipts.ts';
import { CommentReader } from './comment-reader.ts';
import { EngagementTargets } from './engagement-targets.ts';
import {
  CommentAddedEvent,
  CommentDeletingEvent,
} from './engagement.events.ts';
import { hasTarget } from './engagement.queries.ts';
import { commentReceipts, comments } from './engagement.table.ts';

@Injectable()
export class CommentsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly reader: CommentReader,
    private readonly targets: EngagementTargets,
  ) {}

  /** Newest first. */
  async listComments(
    viewer: Viewer,
    target: EngagementTarget,
    query: PageQuery,
  ): Promise<Page<Comment>> {
    await this.targets.assertVisible(this.database, viewer.id, target);
    return this.reader.readPage(
      this.database,
      viewer.id,
      hasTarget(comments, target),
      query,
    );
  }

  /** A reply whose parent is gone, hidden or on another target is stored as a plain comment. */
  createComment(
    viewer: Viewer,
    target: EngagementTarget,
    { id = randomUUID(), body, replyToId }: CreateCommentRequest,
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
      if (isRetry) {
        return this.reader.getComment(transaction, viewer.id, id);
      }
      const ownedTarget = await this.targets.lockTarget(transaction, target);
      const parent = replyToId
        ? await this.reader.findComment(transaction, viewer.id, replyToId)
        : undefined;
      await transaction.insert(comments).values({
        id,
        authorId: viewer.id,
        targetType: target.type,
        targetId: target.id,
        body,
        replyToId: parent?.targetId === target.id ? parent.id : null,
        createdAt,
      });
      await this.targets.changeCounter(transaction, ownedTarget, {
        counterName: 'commentCount',
        userId: viewer.id,
        change: 1,
      });
      await screenContent(this.events, transaction, 'comment', id);
      const comment = await this.reader.getComment(transaction, viewer.id, id);
      await this.events.emit(
        transaction,
        new CommentAddedEvent(ownedTarget, comment),
      );
      return comment;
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
        await this.reader.getComment(transaction, viewer.id, commentId);
        await this.targets.assertVisible(transaction, viewer.id, target);
        throw new ForbiddenError(
          'Only its author or the maker can delete a comment',
        );
      }
      await this.events.emit(transaction, new CommentDeletingEvent(commentId));
      const { rowCount } = await transaction
        .delete(comments)
        .where(eq(comments.id, commentId));
      if (rowCount === 1) {
        await this.targets.changeCounter(transaction, target, {
          counterName: 'commentCount',
          userId: comment.authorId,
          change: -1,
        });
      }
    });
  }
}
