import { Injectable } from '@nestjs/common';
import type { Comment } from '@woolgather/domain/engagement/records';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { NotFoundError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { toUserSummary, userSummaryColumns } from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { isCommentVisible } from './engagement.queries.ts';
import { comments } from './engagement.table.ts';

function selectVisibleComments(
  executor: Executor,
  viewerId: string,
  condition: SQL | undefined,
) {
  return executor
    .select({ ...getTableColumns(comments), author: userSummaryColumns })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(and(condition, isCommentVisible(viewerId)));
}

/** Reads comments as a viewer sees them. The caller checks that the viewer may see their target. */
@Injectable()
export class CommentReader {
  constructor(private readonly mediaUrls: MediaUrls) {}

  /** Newest first. */
  async readPage(
    executor: Executor,
    viewerId: string,
    condition: SQL | undefined,
    query: PageQuery,
  ): Promise<Page<Comment>> {
    const keyset = createTimeKeyset(comments, query);
    const rows = await selectVisibleComments(
      executor,
      viewerId,
      and(condition, keyset.condition),
    )
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    const parentIds = rows.flatMap(row => row.replyToId ?? []);
    const parents =
      parentIds.length > 0
        ? await selectVisibleComments(
            executor,
            viewerId,
            inArray(comments.id, parentIds),
          )
        : [];
    const quotes = parents.map(({ id, authorId, author, body }) => ({
      id,
      authorId,
      author: toUserSummary(author, this.mediaUrls),
      body,
    }));

    return mapPage(keyset.toPage(rows), ({ replyToId, ...row }) => ({
      ...row,
      author: toUserSummary(row.author, this.mediaUrls),
      replyTo: quotes.find(({ id }) => id === replyToId) ?? null,
      createdAt: row.createdAt.toISOString(),
    }));
  }

  async findComment(
    executor: Executor,
    viewerId: string,
    commentId: string,
  ): Promise<Comment | undefined> {
    const page = await this.readPage(
      executor,
      viewerId,
      eq(comments.id, commentId),
      { limit: 1 },
    );
    return page.items[0];
  }

  async getComment(
    executor: Executor,
    viewerId: string,
    commentId: string,
  ): Promise<Comment> {
    const comment = await this.findComment(executor, viewerId, commentId);
    if (!comment) {
      throw new NotFoundError();
    }
    return comment;
  }
}
