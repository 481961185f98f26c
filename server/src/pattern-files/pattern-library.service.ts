import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Page } from '@woolgather/domain/pagination';
import {
  isPasswordFailure,
  type LibraryUsage,
  type PatternFile,
} from '@woolgather/domain/pattern-files/records';
import type { ListPatternFilesQuery } from '@woolgather/domain/pattern-files/requests';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { EventBus } from '../core/event-bus.ts';
import { IndexRebuilder } from '../core/jobs/index-rebuilder.ts';
import { JobQueue } from '../core/jobs/job-queue.ts';
import { Settings } from '../core/settings.ts';
import { sealPassword } from './password-seal.ts';
import { PatternFileAccess } from './pattern-file-access.ts';
import { toPatternFile } from './pattern-file-mappers.ts';
import { PatternFileDeletedEvent } from './pattern-files.events.ts';
import {
  getLibraryUsage,
  isInLibrary,
  lockOwnFile,
  PatternFileNotFoundError,
} from './pattern-files.queries.ts';
import { patternFiles } from './pattern-files.table.ts';
import {
  indexFile,
  matchesSearch,
  PATTERN_SEARCH_INDEX,
  rebuildSearchBatch,
} from './pattern-search.ts';
import { PatternStorage } from './pattern-storage.ts';
import { RenderQueue } from './rendering/render-queue.ts';

@Injectable()
export class PatternLibraryService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly jobs: JobQueue,
    private readonly rebuilder: IndexRebuilder,
    private readonly settings: Settings,
    private readonly access: PatternFileAccess,
    private readonly queue: RenderQueue,
    private readonly storage: PatternStorage,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep('erase_deleted_pattern_files', async () => {
      let hasErased: boolean;
      do {
        hasErased = await runTransaction(this.database, transaction =>
          this.eraseNextFile(transaction),
        );
      } while (hasErased);
    });
    this.rebuilder.registerIndex(PATTERN_SEARCH_INDEX, rebuildSearchBatch);
  }

  async listFiles(
    viewer: Viewer,
    query: ListPatternFilesQuery,
  ): Promise<Page<PatternFile>> {
    const keyset = createTimeKeyset(patternFiles, query);
    const rows = await this.database
      .select()
      .from(patternFiles)
      .where(
        and(
          isInLibrary(viewer.id),
          keyset.condition,
          query.q ? matchesSearch(query.q) : undefined,
        ),
      )
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    return mapPage(keyset.toPage(rows), toPatternFile);
  }

  getUsage(viewer: Viewer): Promise<LibraryUsage> {
    return getLibraryUsage(this.database, viewer.id);
  }

  async getFile(viewer: Viewer, fileId: string): Promise<PatternFile> {
    const [file] = await this.database
      .select()
      .from(patternFiles)
      .where(and(eq(patternFiles.id, fileId), this.access.isReadable(viewer)));
    if (!file) {
      throw new PatternFileNotFoundError();
    }
    await this.access.recordOpening(viewer, fileId);
    return toPatternFile(file);
  }

  renameFile(
    viewer: Viewer,
    fileId: string,
    title: string,
  ): Promise<PatternFile> {
    return runTransaction(this.database, async transaction => {
      await lockOwnFile(transaction, viewer.id, fileId);
      await indexFile(transaction, { id: fileId, title });
      return this.storage.updateFile(transaction, fileId, { title });
    });
  }

  /** Changes nothing unless the file is waiting for a password, so a retry is harmless. */
  async unlockFile(
    viewer: Viewer,
    fileId: string,
    password: string,
  ): Promise<PatternFile> {
    const sealedPassword = await sealPassword(
      password,
      this.settings.signingSecret,
    );
    return runTransaction(this.database, async transaction => {
      const file = await lockOwnFile(transaction, viewer.id, fileId);
      return isPasswordFailure(file.failure)
        ? this.storage.updateFile(transaction, fileId, {
            ...(await this.queue.enqueueFile(transaction)),
            sealedPassword,
          })
        : toPatternFile(file);
    });
  }

  deleteFile(viewer: Viewer, fileId: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      await lockOwnFile(transaction, viewer.id, fileId);
      await this.storage.updateFile(transaction, fileId, {
        deletedAt: this.clock.now(),
      });
      await this.events.emit(
        transaction,
        new PatternFileDeletedEvent(viewer.id, fileId),
      );
    });
  }

  /** Returns false if every deleted file that remains has a holder. */
  private async eraseNextFile(transaction: Transaction): Promise<boolean> {
    const [file] = await transaction
      .select({ id: patternFiles.id })
      .from(patternFiles)
      .where(and(isNotNull(patternFiles.deletedAt), this.access.hasNoHolder()))
      .limit(1)
      .for('update', { skipLocked: true });
    if (!file) {
      return false;
    }
    await this.storage.deleteContents(transaction, file.id);
    await transaction.delete(patternFiles).where(eq(patternFiles.id, file.id));
    return true;
  }
}
