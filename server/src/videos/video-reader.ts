import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import type { Video } from '@woolgather/domain/videos/records';
import type { VideoQuery } from '@woolgather/domain/videos/requests';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import {
  isContentVisible,
  isContentVisibleOrOwn,
} from '../blocks/content-visibility.ts';
import { Database } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { NotFoundError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import {
  selectLiked,
  selectVisibleCommentCount,
} from '../engagement/engagement.queries.ts';
import { toUserSummary, userSummaryColumns } from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { videos } from './videos.table.ts';

export class VideoNotFoundError extends NotFoundError {
  constructor() {
    super('This video isn’t available');
  }
}

@Injectable()
export class VideoReader {
  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
  ) {}

  /** Newest first. The viewer's unpublished videos are listed only when `ownerId` is the viewer's. */
  listVideos(
    viewerId: string,
    { ownerId, ...pageQuery }: VideoQuery,
  ): Promise<Page<Video>> {
    const condition = ownerId
      ? and(
          eq(videos.ownerId, ownerId),
          isContentVisibleOrOwn(viewerId, videos),
        )
      : isContentVisible(viewerId, videos);
    return this.readPage(viewerId, condition, pageQuery);
  }

  async getVideo(viewerId: string, id: string): Promise<Video> {
    const { items } = await this.readPage(
      viewerId,
      and(eq(videos.id, id), isContentVisibleOrOwn(viewerId, videos)),
      { limit: 1 },
    );
    if (items.length === 0) {
      throw new VideoNotFoundError();
    }
    return items[0];
  }

  private async readPage(
    viewerId: string,
    condition: SQL | undefined,
    pageQuery: PageQuery,
  ): Promise<Page<Video>> {
    const target = { type: 'video', id: videos.id } as const;
    const keyset = createTimeKeyset(videos, pageQuery);
    const rows = await this.database
      .select({
        ...getTableColumns(videos),
        owner: userSummaryColumns,
        liked: selectLiked(viewerId, target),
        commentCount: selectVisibleCommentCount(viewerId, target),
      })
      .from(videos)
      .innerJoin(users, eq(users.id, videos.ownerId))
      .where(and(condition, keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    return mapPage(keyset.toPage(rows), row => ({
      id: row.id,
      ownerId: row.ownerId,
      owner: toUserSummary(row.owner, this.mediaUrls),
      url: this.mediaUrls.getOptionalUrl(row.key),
      thumbUrl: this.mediaUrls.getOptionalThumbnailUrl(row.key),
      width: row.width,
      height: row.height,
      durationSec: row.durationSec,
      caption: row.caption,
      status: row.status,
      likeCount: row.likeCount,
      commentCount: row.commentCount,
      giftTokenTotal: row.giftTokenTotal,
      liked: row.liked,
      createdAt: row.createdAt.toISOString(),
    }));
  }
}
