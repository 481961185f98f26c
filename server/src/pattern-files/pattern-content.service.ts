import { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import type { PageContent } from '@woolgather/domain/pattern-files/records';
import { getOriginalName } from '@woolgather/domain/pattern-files/titles';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import { PatternFileAccess } from './pattern-file-access.ts';
import {
  listOriginals,
  PatternFileNotFoundError,
} from './pattern-files.queries.ts';
import {
  patternFiles,
  patternPages,
  type PatternOriginalRow,
} from './pattern-files.table.ts';
import { PatternLibraryService } from './pattern-library.service.ts';
import { PatternStorage } from './pattern-storage.ts';
import { makeZip } from 'client-zip';

type PageRow = typeof patternPages.$inferSelect;

export interface PageReference {
  fileId: string;
  pageNumber: number;
}

export interface OriginalDownload {
  name: string;
  contentType: string;
  content: Readable;
  /** Unknown for an archive. */
  byteCount?: number;
}

@Injectable()
export class PatternContentService {
  constructor(
    private readonly database: Database,
    private readonly access: PatternFileAccess,
    private readonly library: PatternLibraryService,
    private readonly storage: PatternStorage,
  ) {}

  async readImage(
    viewer: Viewer,
    page: PageReference,
    columnName: 'imageKey' | 'thumbnailKey',
  ): Promise<Readable> {
    const key = await this.getPageValue(viewer, page, columnName);
    if (page.pageNumber === 1) {
      await this.access.recordOpening(viewer, page.fileId);
    }
    return this.storage.readContent(key);
  }

  getPageContent(viewer: Viewer, page: PageReference): Promise<PageContent> {
    return this.getPageValue(viewer, page, 'content');
  }

  async readOriginal(
    viewer: Viewer,
    fileId: string,
    asArchive: boolean = false,
  ): Promise<OriginalDownload> {
    const { title, kind, ownerId } = await this.library.getFile(viewer, fileId);
    const originals = await listOriginals(this.database, fileId);
    // A photo as uploaded can say where it was taken, so a holder shares only its pages.
    if (
      originals.length === 0 ||
      (kind === 'photos' && ownerId !== viewer.id)
    ) {
      throw new PatternFileNotFoundError();
    }
    if (asArchive || originals.length > 1) {
      return {
        name: getOriginalName(title, 'zip'),
        contentType: 'application/zip',
        content: Readable.fromWeb(makeZip(this.readPhotos(originals))),
      };
    }
    const [{ key, extension, contentType, byteCount }] = originals;
    return {
      name: getOriginalName(title, extension),
      contentType,
      byteCount,
      content: await this.storage.readContent(key),
    };
  }

  private async *readPhotos(originals: PatternOriginalRow[]) {
    for (const [index, { key, extension }] of originals.entries()) {
      yield {
        name: `Page ${index + 1}.${extension}`,
        input: await this.storage.readContent(key),
      };
    }
  }

  private async getPageValue<Name extends keyof PageRow>(
    viewer: Viewer,
    { fileId, pageNumber }: PageReference,
    columnName: Name,
  ): Promise<PageRow[Name]> {
    const [page] = await this.database
      .select({ value: patternPages[columnName as keyof PageRow] })
      .from(patternPages)
      .innerJoin(patternFiles, eq(patternFiles.id, patternPages.fileId))
      .where(
        and(
          eq(patternPages.fileId, fileId),
          eq(patternPages.number, pageNumber),
          this.access.isReadable(viewer),
        ),
      );
    if (!page) {
      throw new PatternFileNotFoundError();
    }
    return page.value as PageRow[Name];
  }
}
