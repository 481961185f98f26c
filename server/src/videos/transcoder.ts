import { createReadStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { roundDuration } from '@woolgather/domain/videos/clip-limits';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { screenContent } from '../blocks/content-screening.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Executor } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { EventBus } from '../core/event-bus.ts';
import { JobQueue, type JobType } from '../core/jobs/job-queue.ts';
import { createMediaKey } from '../media/media-keys.ts';
import { MediaStore } from '../media/media-store.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { createThumbnail, transcodeClip } from './clip-encoding.ts';
import { probeClip } from './clip-probe.ts';
import { UnreadableClipError } from './ffmpeg-program.ts';
import { videos, type VideoRow } from './videos.table.ts';

export const LEASE_SECONDS = 60;
export const MAX_TRANSCODE_ATTEMPTS = 10;
const LEASE_RENEWAL_INTERVAL_MS = 15_000;

const TRANSCODE_JOB: JobType<object> = { name: 'transcode_next_video' };

type TranscodeResult =
  | { status: 'failed' }
  | ({ status: 'published' } & Pick<
      VideoRow,
      'key' | 'width' | 'height' | 'durationSec'
    >);

function isProcessing(videoId: string): SQL | undefined {
  return and(eq(videos.id, videoId), eq(videos.status, 'processing'));
}

/**
 * Transcodes one video at a time in each process, which leaves the other job slots free. A video is claimed by a lease
 * on its row, so the sweep resumes it within two minutes of its worker dying.
 */
@Injectable()
export class Transcoder implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(Transcoder.name);
  private readonly shutdown = new AbortController();
  private isBusy = false;

  constructor(
    private readonly database: Database,
    private readonly broadcaster: Broadcaster,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly jobs: JobQueue,
    private readonly store: MediaStore,
    private readonly uploads: UploadsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep(TRANSCODE_JOB.name, () =>
      this.transcodeNextVideo(),
    );
  }

  onModuleDestroy(): void {
    this.shutdown.abort();
  }

  /** Runs the sweep now instead of at the next minute. */
  scheduleTranscode(executor: Executor): Promise<void> {
    return this.jobs.enqueue(executor, TRANSCODE_JOB, {}, { maxAttempts: 1 });
  }

  private async transcodeNextVideo(): Promise<void> {
    if (this.isBusy || this.shutdown.signal.aborted) {
      return;
    }
    this.isBusy = true;
    try {
      const video = await this.claimVideo();
      if (!video) {
        return;
      }
      await this.processVideo(video);
    } finally {
      this.isBusy = false;
    }
    await this.scheduleTranscode(this.database);
  }

  private claimVideo(): Promise<VideoRow | undefined> {
    return runTransaction(this.database, async transaction => {
      const [video] = await transaction
        .select()
        .from(videos)
        .where(lte(videos.transcodeAt, this.clock.now()))
        .orderBy(videos.transcodeAt)
        .limit(1)
        .for('no key update', { skipLocked: true });
      if (video) {
        await this.extendLease(transaction, video);
      }
      return video;
    });
  }

  private async extendLease(
    executor: Executor,
    video: VideoRow,
  ): Promise<void> {
    await executor
      .update(videos)
      .set({
        transcodeAt: addSeconds(this.clock.now(), LEASE_SECONDS),
        transcodeAttemptCount: video.transcodeAttemptCount + 1,
      })
      .where(isProcessing(video.id));
  }

  private async processVideo(video: VideoRow): Promise<void> {
    if (video.transcodeAttemptCount >= MAX_TRANSCODE_ATTEMPTS) {
      return this.saveResult(video, { status: 'failed' });
    }
    const renewalTimer = setInterval(() => {
      this.extendLease(this.database, video).catch(error =>
        this.logger.error('Lease renewal failed', error),
      );
    }, LEASE_RENEWAL_INTERVAL_MS);
    try {
      await this.saveResult(video, await this.createCopy(video));
    } catch (error) {
      if (error instanceof UnreadableClipError) {
        await this.saveResult(video, { status: 'failed' });
      } else if (!this.shutdown.signal.aborted) {
        this.logger.error(
          `Transcoding video ${video.id} failed, and is retried when its lease expires`,
          error,
        );
      }
    } finally {
      clearInterval(renewalTimer);
    }
  }

  private async createCopy({
    ownerId,
    clipKey,
  }: VideoRow): Promise<TranscodeResult> {
    // FFmpeg seeks in both files, so they are on the local disk whatever the store is.
    const directory = await mkdtemp(join(tmpdir(), 'woolgather-transcode-'));
    const inputPath = join(directory, 'input');
    const outputPath = join(directory, 'output.mp4');
    try {
      const clip = clipKey && (await this.store.readFile(clipKey));
      if (!clip) {
        throw new UnreadableClipError();
      }
      await writeFile(inputPath, clip);
      await transcodeClip(inputPath, outputPath, this.shutdown.signal);
      const { width, height, durationSeconds } = await probeClip(outputPath);
      const thumbnail = await createThumbnail(
        outputPath,
        durationSeconds,
        this.shutdown.signal,
      );
      const copy = { key: createMediaKey('mp4'), width, height };
      const content = createReadStream(outputPath);
      await this.uploads
        .storeUpload({ ...copy, ownerId, kind: 'video' }, content, thumbnail)
        .finally(() => content.destroy());
      return {
        ...copy,
        status: 'published',
        durationSec: roundDuration(durationSeconds),
      };
    } finally {
      await rm(directory, { recursive: true, force: true });
    }
  }

  /** Changes nothing if the video was deleted, or another worker finished it first. */
  private saveResult(video: VideoRow, result: TranscodeResult): Promise<void> {
    return runTransaction(this.database, async transaction => {
      await transaction
        .update(videos)
        .set({ ...result, clipKey: null, transcodeAt: null })
        .where(isProcessing(video.id));
      await screenContent(this.events, transaction, 'video', video.id);
      // The maker's other clips go to the back of the queue, so that members take turns.
      const now = this.clock.now();
      await transaction
        .update(videos)
        .set({ transcodeAt: now })
        .where(
          and(eq(videos.ownerId, video.ownerId), lte(videos.transcodeAt, now)),
        );
      await this.uploads.expireUploads(transaction, [video.clipKey]);
      this.broadcaster.emitToUsers(
        transaction,
        [video.ownerId],
        'video:processed',
        { videoId: video.id },
      );
    });
  }
}
