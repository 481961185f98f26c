import type { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import type { Photo } from '@woolgather/domain/media/records';
import { UPLOAD_EXPIRED_CODE } from '@woolgather/domain/media/uploads';
import { addHours } from 'date-fns/addHours';
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import {
  Database,
  type Executor,
  type Transaction,
} from '../core/database/database.ts';
import { InvalidInputError, UnavailableError } from '../core/errors.ts';
import { getThumbnailKey, MediaUrls } from '../core/media-urls.ts';
import { createMediaKey, toPhoto } from './media-keys.ts';
import { MediaStore } from './media-store.ts';
import { PhotoProcessor } from './photo-processing.ts';
import { uploads, type UploadRow } from './uploads.table.ts';

export const UNUSED_UPLOAD_HOURS = 24;

export type NewUpload = Omit<UploadRow, 'attached' | 'createdAt' | 'checkAt'>;

function hasKeyIn(keys: (string | null)[]): SQL {
  return inArray(
    uploads.key,
    keys.filter(key => key !== null),
  );
}

// App 1.0.0 recognizes an expired upload by this sentence.
const MISSING_UPLOAD_MESSAGE = 'This upload has expired. Add it again';

@Injectable()
export class UploadsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly store: MediaStore,
    private readonly mediaUrls: MediaUrls,
    private readonly photos: PhotoProcessor,
  ) {}

  /** `source` is the uploaded file's bytes or path. */
  async storePhoto(
    ownerId: string | null,
    source: Buffer | string,
    signal?: AbortSignal,
  ): Promise<Photo> {
    const { image, thumbnail, width, height } = await this.photos.processPhoto(
      { id: ownerId ?? 'operator', signal },
      source,
    );
    const photo = { key: createMediaKey('jpg'), width, height };
    await this.storeUpload(
      { ...photo, ownerId, kind: 'photo' },
      image,
      thumbnail,
    );
    return toPhoto(photo, this.mediaUrls);
  }

  /** Commits the row before writing the files, so that the sweep also removes what a crash leaves behind. */
  async storeUpload(
    upload: NewUpload,
    content: Buffer | Readable,
    thumbnail?: Buffer,
  ): Promise<void> {
    const now = this.clock.now();
    await this.database.insert(uploads).values({
      ...upload,
      createdAt: now,
      checkAt: addHours(now, UNUSED_UPLOAD_HOURS),
    });
    await Promise.all([
      this.store.writeFile(upload.key, content),
      thumbnail && this.store.writeFile(getThumbnailKey(upload.key), thumbnail),
    ]).catch(error => {
      throw new UnavailableError(
        'Uploads aren’t working right now. Try again in a moment',
        error,
      );
    });
  }

  /**
   * Marks the upload at `url` as attached and returns it, locked against the sweep until `transaction` ends.
   * Throws `InvalidInputError` for `fieldName` unless `ownerId` uploaded it.
   */
  async getOwnUpload(
    transaction: Transaction,
    ownerId: string,
    url: string,
    fieldName: string,
    kind: UploadRow['kind'] = 'photo',
  ): Promise<UploadRow> {
    const [upload] = await this.getOwnUploads(
      transaction,
      ownerId,
      { [fieldName]: url },
      kind,
    );
    return upload;
  }

  /** As `getOwnUpload`, for a photo that a record may lack. */
  async getOwnPhotoKey(
    transaction: Transaction,
    ownerId: string,
    url: string | null,
    fieldName: string = 'photoUrl',
  ): Promise<string | null> {
    return url === null
      ? null
      : (await this.getOwnUpload(transaction, ownerId, url, fieldName)).key;
  }

  /** As `getOwnUpload`, for several URLs. The error names every field whose upload is missing. */
  async getOwnUploads(
    transaction: Transaction,
    ownerId: string,
    urlsByField: Record<string, string>,
    kind: UploadRow['kind'] = 'photo',
  ): Promise<UploadRow[]> {
    const keys = Object.values(urlsByField).map(url =>
      this.mediaUrls.getKey(url),
    );
    const rows = await transaction
      .update(uploads)
      .set({ attached: true })
      .where(
        and(
          inArray(uploads.key, keys),
          eq(uploads.ownerId, ownerId),
          eq(uploads.kind, kind),
        ),
      )
      .returning();
    const orderedRows = keys.map(key => rows.find(row => row.key === key));
    if (orderedRows.every(row => row !== undefined)) {
      return orderedRows;
    }
    const missingFields = Object.keys(urlsByField).filter(
      (_field, index) => !orderedRows[index],
    );
    throw new InvalidInputError(
      Object.fromEntries(
        missingFields.map(field => [field, MISSING_UPLOAD_MESSAGE]),
      ),
      UPLOAD_EXPIRED_CODE,
    );
  }

  /** Makes the next sweep check `keys`, which a record has stopped using. Otherwise they wait for the weekly check. */
  async releaseUploads(
    executor: Executor,
    keys: (string | null)[],
  ): Promise<void> {
    const now = this.clock.now();
    await executor
      .update(uploads)
      .set({ checkAt: now })
      .where(
        and(
          hasKeyIn(keys),
          lte(uploads.createdAt, addHours(now, -UNUSED_UPLOAD_HOURS)),
        ),
      );
  }

  /** As `releaseUploads`, for files that no draft can hold: the check comes after `graceHours`, whatever their age. */
  async expireUploads(
    executor: Executor,
    keys: (string | null)[],
    graceHours: number = 0,
  ): Promise<void> {
    await executor
      .update(uploads)
      .set({ attached: true, checkAt: addHours(this.clock.now(), graceHours) })
      .where(hasKeyIn(keys));
  }
}
