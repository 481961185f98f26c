import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { Injectable } from '@nestjs/common';
import {
  FILE_TOO_LARGE_MESSAGE,
  findExceededLimit,
  MAX_PATTERN_FILE_BYTES,
  MAX_PATTERN_PAGES,
  TOO_MANY_PAGES_MESSAGE,
} from '@woolgather/domain/pattern-files/limits';
import {
  isPasswordFailure,
  type PatternFile,
} from '@woolgather/domain/pattern-files/records';
import { deriveTitle } from '@woolgather/domain/pattern-files/titles';
import { and, eq } from 'drizzle-orm';
import type { FileTypeResult } from 'file-type';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import { ConflictError, TooLargeError } from '../core/errors.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { toPatternFile } from './pattern-file-mappers.ts';
import {
  getLibraryUsage,
  isInLibrary,
  lockOwnFile,
} from './pattern-files.queries.ts';
import {
  patternFiles,
  patternOriginals,
  type PatternFileRow,
  type PatternOriginalRow,
} from './pattern-files.table.ts';
import { indexFile } from './pattern-search.ts';
import { PatternStorage } from './pattern-storage.ts';
import { RenderQueue } from './rendering/render-queue.ts';

export const PDF_TYPE = 'application/pdf';

/** An upload on the local disk. */
export interface ReceivedFile {
  path: string;
  type: FileTypeResult;
}

type NewOriginal = Omit<PatternOriginalRow, 'fileId' | 'position'>;

async function computeChecksum(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

async function findDuplicate(
  transaction: Transaction,
  ownerId: string,
  checksum: string,
): Promise<PatternFileRow | undefined> {
  const [file] = await transaction
    .select()
    .from(patternFiles)
    .where(and(isInLibrary(ownerId), eq(patternFiles.checksum, checksum)))
    .for('no key update');
  return file;
}

/** Adds uploads to a member's library. The checksum makes a repeated upload return the first record. */
@Injectable()
export class PatternIntakeService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly queue: RenderQueue,
    private readonly storage: PatternStorage,
    private readonly uploads: UploadsService,
  ) {}

  /** A file that failed before gets another attempt, under the same id. */
  addFile(
    viewer: Viewer,
    upload: ReceivedFile,
    fileName: string,
  ): Promise<PatternFile> {
    return this.storeOriginal(viewer, upload, async (transaction, original) => {
      const { checksum, byteCount, contentType } = original;
      const duplicate = await findDuplicate(transaction, viewer.id, checksum);
      if (
        duplicate &&
        (duplicate.status !== 'failed' || isPasswordFailure(duplicate.failure))
      ) {
        return toPatternFile(duplicate);
      }
      const kind = contentType === PDF_TYPE ? 'pdf' : 'photos';
      const state = {
        ...(await this.queue.enqueueFile(transaction)),
        pageCount: kind === 'pdf' ? 0 : 1,
        byteCount,
      };
      const [file] = await transaction
        .insert(patternFiles)
        .values({
          ...state,
          id: duplicate?.id,
          ownerId: viewer.id,
          title: deriveTitle(fileName),
          kind,
          checksum,
          createdAt: this.clock.now(),
        })
        .onConflictDoUpdate({ target: patternFiles.id, set: state })
        .returning();
      await transaction
        .insert(patternOriginals)
        .values({ ...original, fileId: file.id });
      await this.assertWithinLimits(transaction, viewer);
      await indexFile(transaction, file);
      return this.storage.announceFile(transaction, file);
    });
  }

  /** Adds a last page to a pattern made of photos. */
  addPhoto(
    viewer: Viewer,
    fileId: string,
    upload: ReceivedFile,
  ): Promise<PatternFile> {
    return this.storeOriginal(viewer, upload, async (transaction, original) => {
      const file = await lockOwnFile(transaction, viewer.id, fileId);
      if (file.kind !== 'photos' || original.contentType === PDF_TYPE) {
        throw new ConflictError(
          'mixed_pattern',
          'A pattern is either one PDF or photos',
        );
      }
      const { rowCount } = await transaction
        .insert(patternOriginals)
        .values({ ...original, fileId })
        .onConflictDoNothing();
      if (rowCount === 0) {
        return toPatternFile(file);
      }
      const byteCount = file.byteCount + original.byteCount;
      if (byteCount > MAX_PATTERN_FILE_BYTES) {
        throw new TooLargeError(FILE_TOO_LARGE_MESSAGE);
      }
      if (file.pageCount === MAX_PATTERN_PAGES) {
        throw new TooLargeError(TOO_MANY_PAGES_MESSAGE);
      }
      const updatedFile = await this.storage.updateFile(transaction, fileId, {
        ...(file.status !== 'processing' &&
          (await this.queue.enqueueFile(transaction))),
        pageCount: file.pageCount + 1,
        byteCount,
      });
      await this.assertWithinLimits(transaction, viewer);
      return updatedFile;
    });
  }

  private async assertWithinLimits(
    transaction: Transaction,
    viewer: Viewer,
  ): Promise<void> {
    const usage = await getLibraryUsage(transaction, viewer.id);
    const message = findExceededLimit(usage, viewer.premium);
    if (message) {
      throw new ConflictError('library_full', message);
    }
  }

  /** Stores the upload before `attach` takes a connection. The next sweep deletes it unless `attach` referred to it. */
  private async storeOriginal(
    viewer: Viewer,
    { path, type }: ReceivedFile,
    attach: (
      transaction: Transaction,
      original: NewOriginal,
    ) => Promise<PatternFile>,
  ): Promise<PatternFile> {
    const content = createReadStream(path);
    const [key, checksum, { size }] = await Promise.all([
      this.storage
        .writeContent(viewer.id, content)
        .finally(() => content.destroy()),
      computeChecksum(path),
      stat(path),
    ]);
    const original = {
      key,
      checksum,
      byteCount: size,
      contentType: type.mime,
      extension: type.ext,
    };
    try {
      return await runTransaction(this.database, async transaction => {
        await acquireLock(transaction, `pattern-library:${viewer.id}`);
        return attach(transaction, original);
      });
    } finally {
      await this.uploads.expireUploads(this.database, [key]);
    }
  }
}
