import { addAbortSignal, Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { getOriginalName } from '@woolgather/domain/pattern-files/titles';
import { makeZip } from 'client-zip';
import { and, eq, inArray, isNull, not, or } from 'drizzle-orm';
import type { Caller } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { MediaStore } from '../media/media-store.ts';
import { buildUsedCondition, isUploadRemoved } from '../media/upload-usage.ts';
import { uploads } from '../media/uploads.table.ts';
import {
  patternFiles,
  patternOriginals,
} from '../pattern-files/pattern-files.table.ts';
import { AccountExportService } from './account-export.service.ts';

const MEDIA_DIRECTORY = 'media/';
const PHOTO_KEY_PATTERN = /(?<=media\/)\w+\.jpg/g;

interface ArchivedFile {
  key: string;
  /** The path in the archive. */
  name: string;
  lastModified: Date;
}

/** Streams a ZIP of the export and the member's own files. It opens one file at a time, and holds no connection. */
@Injectable()
export class AccountArchiveService {
  constructor(
    private readonly database: Database,
    private readonly exporter: AccountExportService,
    private readonly mediaUrls: MediaUrls,
    private readonly store: MediaStore,
  ) {}

  /** `drafts` exist only on the phone, which sends them to be included. They are not stored. */
  async createArchive(
    caller: Caller,
    drafts: object[] = [],
  ): Promise<Readable> {
    const records = await this.exporter.exportAccount(caller, MEDIA_DIRECTORY);
    const entries = this.generateEntries(
      caller,
      addAbortSignal(caller.signal, records),
      drafts,
    );
    return Readable.fromWeb(makeZip(entries));
  }

  private async *generateEntries(
    { id: userId, signal }: Caller,
    records: Readable,
    drafts: object[],
  ) {
    yield { name: 'woolgather-export.json', input: records };
    const draftsJson = JSON.stringify(drafts).replaceAll(
      this.mediaUrls.getUrl(''),
      MEDIA_DIRECTORY,
    );
    yield { name: 'drafts.json', input: draftsJson };
    const files = [
      ...(await this.listMedia(
        userId,
        draftsJson.match(PHOTO_KEY_PATTERN) ?? [],
      )),
      ...(await this.listPatterns(userId)),
    ];
    for (const { key, ...file } of files) {
      const content = await this.store.readFile(key);
      if (content) {
        yield { ...file, input: addAbortSignal(signal, content) };
      }
    }
  }

  private async listMedia(
    userId: string,
    draftKeys: string[],
  ): Promise<ArchivedFile[]> {
    const rows = await this.database
      .select({ key: uploads.key, lastModified: uploads.createdAt })
      .from(uploads)
      .where(
        and(
          eq(uploads.ownerId, userId),
          inArray(uploads.kind, ['photo', 'video']),
          or(
            inArray(uploads.key, draftKeys),
            await buildUsedCondition(this.database),
          ),
          not(isUploadRemoved()),
        ),
      );
    return rows.map(row => ({ ...row, name: MEDIA_DIRECTORY + row.key }));
  }

  private async listPatterns(userId: string): Promise<ArchivedFile[]> {
    const rows = await this.database
      .select({ file: patternFiles, original: patternOriginals })
      .from(patternFiles)
      .innerJoin(patternOriginals, eq(patternOriginals.fileId, patternFiles.id))
      .where(
        and(eq(patternFiles.ownerId, userId), isNull(patternFiles.deletedAt)),
      )
      .orderBy(patternFiles.createdAt, patternOriginals.position);
    // Titles repeat, so each name starts with a number.
    return rows.map(({ file, original }, index) => ({
      key: original.key,
      name: `patterns/${index + 1} ${getOriginalName(file.title, original.extension)}`,
      lastModified: file.createdAt,
    }));
  }
}
