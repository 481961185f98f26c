import type { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import { UnavailableError } from '../core/errors.ts';
import { createMediaKey } from '../media/media-keys.ts';
import { MediaStore } from '../media/media-store.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { toPatternFile } from './pattern-file-mappers.ts';
import { PatternFileNotFoundError } from './pattern-files.queries.ts';
import {
  patternFiles,
  patternOriginals,
  patternPages,
  type PatternFileRow,
} from './pattern-files.table.ts';

/** `GET /media/:key` serves no file with this extension. */
const PRIVATE_EXTENSION = 'private';

/** Writes a pattern file's row and its files in the media store. */
@Injectable()
export class PatternStorage {
  constructor(
    private readonly broadcaster: Broadcaster,
    private readonly store: MediaStore,
    private readonly uploads: UploadsService,
  ) {}

  /** Returns the key. The upload sweep deletes the file unless a row comes to refer to it. */
  async writeContent(
    ownerId: string,
    content: Buffer | Readable,
  ): Promise<string> {
    const key = createMediaKey(PRIVATE_EXTENSION);
    await this.uploads.storeUpload(
      { key, ownerId, kind: 'pattern', width: 0, height: 0 },
      content,
    );
    return key;
  }

  async readContent(key: string): Promise<Readable> {
    const content = await this.store.readFile(key).catch(error => {
      throw new UnavailableError(
        'This pattern can’t be loaded right now',
        error,
      );
    });
    if (!content) {
      throw new PatternFileNotFoundError();
    }
    return content;
  }

  /** Deletes the originals and the pages, and keeps the file's row. */
  async deleteContents(
    transaction: Transaction,
    fileId: string,
  ): Promise<void> {
    const originals = await transaction
      .delete(patternOriginals)
      .where(eq(patternOriginals.fileId, fileId))
      .returning({ key: patternOriginals.key });
    const pages = await transaction
      .delete(patternPages)
      .where(eq(patternPages.fileId, fileId))
      .returning({
        imageKey: patternPages.imageKey,
        thumbnailKey: patternPages.thumbnailKey,
      });
    await this.uploads.expireUploads(
      transaction,
      [...originals, ...pages].flatMap(Object.values),
    );
  }

  async updateFile(
    transaction: Transaction,
    fileId: string,
    changes: Partial<PatternFileRow>,
  ): Promise<PatternFile> {
    const [row] = await transaction
      .update(patternFiles)
      .set(changes)
      .where(eq(patternFiles.id, fileId))
      .returning();
    return this.announceFile(transaction, row);
  }

  /** Sends the file to its owner's phones. */
  announceFile(transaction: Transaction, row: PatternFileRow): PatternFile {
    const file = toPatternFile(row);
    const userIds = [row.ownerId];
    if (row.deletedAt) {
      this.broadcaster.emitToUsers(
        transaction,
        userIds,
        'patternFile:deleted',
        {
          id: row.id,
        },
      );
    } else {
      this.broadcaster.emitToUsers(
        transaction,
        userIds,
        'patternFile:changed',
        file,
      );
    }
    return file;
  }
}
