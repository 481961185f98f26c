import { Injectable } from '@nestjs/common';
import {
  isPasswordFailure,
  type PatternFailure,
  type PatternFile,
} from '@woolgather/domain/pattern-files/records';
import { and, eq } from 'drizzle-orm';
import { Database, type Transaction } from '../../core/database/database.ts';
import { runTransaction } from '../../core/database/transactions.ts';
import {
  patternFiles,
  patternOriginals,
  patternPages,
  type PatternFileRow,
  type PatternOriginalRow,
} from '../pattern-files.table.ts';
import { indexFile } from '../pattern-search.ts';
import { PatternStorage } from '../pattern-storage.ts';
import type { RenderedPage } from './render-protocol.ts';
import { RenderQueue } from './render-queue.ts';

const DEQUEUED_STATE = { renderAt: null, sealedPassword: null };

type Progress = Partial<PatternFileRow> &
  Pick<PatternFileRow, 'pageCount' | 'renderedPageCount'>;

/** Each method resolves to undefined, and changes nothing, if the file was erased or another worker saved that page. */
@Injectable()
export class RenderResults {
  constructor(
    private readonly database: Database,
    private readonly queue: RenderQueue,
    private readonly storage: PatternStorage,
  ) {}

  async savePage(
    { id, ownerId }: PatternFileRow,
    pageNumber: number,
    { image, thumbnail, content, pageCount }: RenderedPage,
  ): Promise<PatternFile | undefined> {
    const [imageKey, thumbnailKey] = await Promise.all([
      this.storage.writeContent(ownerId, image),
      this.storage.writeContent(ownerId, thumbnail),
    ]);
    const byteCount =
      image.length + thumbnail.length + JSON.stringify(content).length;
    return this.runAtPage(id, pageNumber, async (transaction, file) => {
      await transaction.insert(patternPages).values({
        fileId: id,
        number: pageNumber,
        imageKey,
        thumbnailKey,
        content,
      });
      return this.saveProgress(transaction, file, {
        pageCount: pageCount ?? file.pageCount,
        renderedPageCount: pageNumber,
        renderedByteCount: file.renderedByteCount + byteCount,
      });
    });
  }

  /** A photo that fails is left out, so that it does not take the pattern's other pages with it. */
  saveFailure(
    original: PatternOriginalRow,
    pageNumber: number,
    failure: PatternFailure,
  ): Promise<PatternFile | undefined> {
    const { fileId, key } = original;
    return this.runAtPage(fileId, pageNumber, async (transaction, file) => {
      if (file.kind === 'pdf' || file.pageCount === 1) {
        return this.failFile(transaction, fileId, failure);
      }
      const { rowCount } = await transaction
        .delete(patternOriginals)
        .where(eq(patternOriginals.key, key));
      return rowCount === 0
        ? undefined
        : this.saveProgress(transaction, file, {
            failure: 'damaged_photo',
            pageCount: file.pageCount - 1,
            renderedPageCount: file.renderedPageCount,
            byteCount: file.byteCount - original.byteCount,
          });
    });
  }

  private async failFile(
    transaction: Transaction,
    fileId: string,
    failure: PatternFailure,
  ): Promise<PatternFile> {
    if (!isPasswordFailure(failure)) {
      await this.storage.deleteContents(transaction, fileId);
    }
    return this.storage.updateFile(transaction, fileId, {
      ...DEQUEUED_STATE,
      status: 'failed',
      failure,
      pageCount: 0,
      renderedPageCount: 0,
      renderedByteCount: 0,
    });
  }

  private async saveProgress(
    transaction: Transaction,
    file: PatternFileRow,
    progress: Progress,
  ): Promise<PatternFile> {
    const isComplete = progress.renderedPageCount === progress.pageCount;
    if (isComplete) {
      await indexFile(transaction, file);
    }
    return this.storage.updateFile(transaction, file.id, {
      ...progress,
      ...(isComplete
        ? { ...DEQUEUED_STATE, status: 'ready' }
        : { renderAt: this.queue.getLeaseEnd() }),
      renderAttemptCount: 0,
    });
  }

  private runAtPage(
    fileId: string,
    pageNumber: number,
    work: (
      transaction: Transaction,
      file: PatternFileRow,
    ) => Promise<PatternFile | undefined>,
  ): Promise<PatternFile | undefined> {
    return runTransaction(this.database, async transaction => {
      const [file] = await transaction
        .select()
        .from(patternFiles)
        .where(
          and(
            eq(patternFiles.id, fileId),
            eq(patternFiles.status, 'processing'),
            eq(patternFiles.renderedPageCount, pageNumber - 1),
          ),
        )
        .for('no key update');
      return file && work(transaction, file);
    });
  }
}
