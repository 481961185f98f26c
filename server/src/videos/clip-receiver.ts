import { createReadStream } from 'node:fs';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MAX_CLIP_BYTES, RATE_LIMITS } from '@woolgather/domain/limits';
import {
  CLIP_TOO_LARGE_MESSAGE,
  CLIP_TOO_LONG_MESSAGE,
  isClipTooLong,
  roundDuration,
} from '@woolgather/domain/videos/clip-limits';
import type { Clip } from '@woolgather/domain/videos/records';
import { Database } from '../core/database/database.ts';
import {
  ApiError,
  TooLargeError,
  UnavailableError,
  UnverifiedError,
} from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { RateLimiter } from '../core/rate-limits/rate-limiter.ts';
import { CostlyWork } from '../core/work/costly-work.ts';
import { createMediaKey } from '../media/media-keys.ts';
import { UploadReceiver } from '../media/upload-receiver.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { getUser } from '../users/users.queries.ts';
import { probeClip } from './clip-probe.ts';

const CLIP_TYPE_PATTERN = /^video\/(mp4|quicktime|x-m4v|3gpp2?|webm|matroska)$/;

/** Measures and stores the clips sent to `POST /media`. */
@Injectable()
export class ClipReceiver implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly costlyWork: CostlyWork,
    private readonly rateLimiter: RateLimiter,
    private readonly receiver: UploadReceiver,
    private readonly uploads: UploadsService,
    private readonly mediaUrls: MediaUrls,
  ) {}

  onModuleInit(): void {
    this.receiver.registerHandler('clip', {
      typePattern: CLIP_TYPE_PATTERN,
      maxBytes: MAX_CLIP_BYTES,
      tooLargeMessage: CLIP_TOO_LARGE_MESSAGE,
      storeFile: (ownerId, path, _type, signal) =>
        this.storeClip(ownerId, path, signal),
    });
  }

  private async storeClip(
    ownerId: string,
    path: string,
    signal?: AbortSignal,
  ): Promise<Clip> {
    const owner = await getUser(this.database, ownerId);
    if (!owner.verified) {
      throw new UnverifiedError('Verify your account to upload videos');
    }
    await this.rateLimiter.consumeAttempt(
      `clips:${ownerId}`,
      RATE_LIMITS.clips,
    );
    const { width, height, durationSeconds } = await this.costlyWork
      .runTask('decoders', { id: ownerId, signal }, taskSignal =>
        probeClip(path, taskSignal),
      )
      .catch(error => {
        throw error instanceof ApiError
          ? error
          : new UnavailableError(
              'Video upload isn’t available right now',
              error,
            );
      });
    if (isClipTooLong(durationSeconds)) {
      throw new TooLargeError(CLIP_TOO_LONG_MESSAGE);
    }
    // The original may hold a location, and this extension is never served.
    const key = createMediaKey('clip');
    const content = createReadStream(path);
    await this.uploads
      .storeUpload({ key, ownerId, kind: 'clip', width, height }, content)
      .finally(() => content.destroy());
    return {
      url: this.mediaUrls.getUrl(key),
      durationSec: roundDuration(durationSeconds),
    };
  }
}
