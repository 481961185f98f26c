import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import type { Transaction } from '../core/database/database.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { kalStepPhotos } from './steps.table.ts';

@Injectable()
export class StepPhotos {
  constructor(
    private readonly mediaUrls: MediaUrls,
    private readonly uploads: UploadsService,
  ) {}

  /** Returns whether the photos changed. One that the step already has may be a previous host's upload. */
  async replacePhotos(
    transaction: Transaction,
    viewer: Viewer,
    { id: stepId, photoKeys }: { id: string; photoKeys: string[] },
    photoUrls: string[] | undefined,
  ): Promise<boolean> {
    const keys = photoUrls?.map(url => this.mediaUrls.getKey(url)) ?? photoKeys;
    if (isDeepStrictEqual(keys, photoKeys)) {
      return false;
    }
    await transaction
      .delete(kalStepPhotos)
      .where(eq(kalStepPhotos.stepId, stepId));
    for (const [position, key] of keys.entries()) {
      if (!photoKeys.includes(key)) {
        await this.uploads.getOwnUpload(
          transaction,
          viewer.id,
          this.mediaUrls.getUrl(key),
          `photoUrls.${position}`,
        );
      }
      await transaction.insert(kalStepPhotos).values({ stepId, position, key });
    }
    await this.uploads.releaseUploads(
      transaction,
      photoKeys.filter(key => !keys.includes(key)),
    );
    return true;
  }
}
