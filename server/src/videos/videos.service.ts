import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import type { Video } from '@woolgather/domain/videos/records';
import type { CreateVideoRequest } from '@woolgather/domain/videos/requests';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ForbiddenError } from '../core/errors.ts';
import { recordCreate } from '../core/rate-limits/create-receipts.ts';
import { deleteEngagement } from '../engagement/engagement.queries.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { publishReceipts } from '../projects/projects.table.ts';
import { Transcoder } from './transcoder.ts';
import { VideoReader } from './video-reader.ts';
import { videos } from './videos.table.ts';

@Injectable()
export class VideosService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly uploads: UploadsService,
    private readonly transcoder: Transcoder,
    private readonly reader: VideoReader,
  ) {}

  /** Shares its rate limit with projects. A retry returns the first video, or 404 if that was deleted. */
  async publishVideo(
    viewer: Viewer,
    { id = randomUUID(), url, caption }: CreateVideoRequest,
  ): Promise<Video> {
    await runTransaction(this.database, async transaction => {
      const createdAt = this.clock.now();
      const receipt = { id, userId: viewer.id, createdAt };
      const { isRetry } = await recordCreate(
        transaction,
        publishReceipts,
        RATE_LIMITS.publishes,
        receipt,
      );
      if (isRetry) {
        return;
      }
      const clip = await this.uploads.getOwnUpload(
        transaction,
        viewer.id,
        url,
        'url',
        'clip',
      );
      await transaction.insert(videos).values({
        id,
        ownerId: viewer.id,
        caption,
        status: 'processing',
        clipKey: clip.key,
        transcodeAt: createdAt,
        createdAt,
      });
      await this.transcoder.scheduleTranscode(transaction);
    });
    return this.reader.getVideo(viewer.id, id);
  }

  async deleteVideo(viewer: Viewer, id: string): Promise<void> {
    const { ownerId } = await this.reader.getVideo(viewer.id, id);
    if (ownerId !== viewer.id) {
      throw new ForbiddenError('Only its maker can delete a video');
    }
    await runTransaction(this.database, async transaction => {
      const deletedRows = await transaction
        .delete(videos)
        .where(eq(videos.id, id))
        .returning();
      await deleteEngagement(transaction, { type: 'video', id });
      await this.uploads.expireUploads(
        transaction,
        deletedRows.flatMap(row => [row.clipKey, row.key]),
      );
    });
  }
}
