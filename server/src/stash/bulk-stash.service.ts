import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type {
  BulkUpdateResult,
  ImportResult,
} from '@woolgather/domain/stash/records';
import {
  confirmGuesses,
  type BulkUpdateRequest,
  type ImportedUpdate,
  type ImportedYarn,
} from '@woolgather/domain/stash/requests';
import { and, eq, sql } from 'drizzle-orm';
import type { Caller, Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { EventBus } from '../core/event-bus.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { CostlyWork } from '../core/work/costly-work.ts';
import { uploads } from '../media/uploads.table.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { StashYarnsAddedEvent } from './stash.events.ts';
import { areOwnYarns, insertNewYarns, lockStash } from './stash.queries.ts';
import { stashYarns } from './stash.table.ts';
import { YarnWriter } from './yarn-writer.ts';

export interface ImportBatch {
  yarns: ImportedYarn[];
  updates: ImportedUpdate[];
}

/** Changes many yarns at once. An id that is not in the caller's stash is ignored, so a repeat is safe. */
@Injectable()
export class BulkStashService {
  constructor(
    private readonly database: Database,
    private readonly broadcaster: Broadcaster,
    private readonly clock: Clock,
    private readonly costlyWork: CostlyWork,
    private readonly events: EventBus,
    private readonly mediaUrls: MediaUrls,
    private readonly writer: YarnWriter,
  ) {}

  updateYarns(
    caller: Caller,
    { ids, changes }: BulkUpdateRequest,
  ): Promise<BulkUpdateResult> {
    return this.runQueued(caller, async transaction => {
      await this.writer.lockYarns(transaction, caller.id, ids);
      const now = this.clock.now();
      await transaction
        .update(stashYarns)
        .set({ ...confirmGuesses(changes), updatedAt: now })
        .where(areOwnYarns(caller.id, ids));
      const updatedAt = now.toISOString();
      this.broadcaster.emitToUsers(transaction, [caller.id], 'stash:updated', {
        ids,
        changes,
        updatedAt,
      });
      return { updatedAt };
    });
  }

  async deleteYarns(caller: Caller, ids: string[]): Promise<void> {
    await this.runQueued(caller, transaction =>
      this.writer.deleteYarns(transaction, caller.id, ids),
    );
  }

  /** Stores every batch or none. Other requests run between two batches. */
  importYarns(
    viewer: Viewer,
    batchLoaders: (() => ImportBatch)[],
    signal?: AbortSignal,
  ): Promise<ImportResult> {
    const now = this.clock.now();
    return runTransaction(
      this.database,
      async transaction => {
        let importedCount = 0;
        for (const loadBatch of batchLoaders) {
          const { yarns, updates } = loadBatch();
          importedCount += await this.insertImportedYarns(
            transaction,
            viewer,
            yarns,
            now,
          );
          await this.applyUpdates(transaction, viewer, updates);
        }
        await this.events.emit(
          transaction,
          new StashYarnsAddedEvent(viewer.id),
        );
        this.broadcaster.emitToUsers(
          transaction,
          [viewer.id],
          'stash:imported',
          { importedCount },
        );
        return { importedCount };
      },
      { signal },
    );
  }

  private runQueued<Result>(
    caller: Caller,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.costlyWork.runTask('queries', caller, signal =>
      runTransaction(
        this.database,
        async transaction => {
          await lockStash(transaction, caller.id);
          return work(transaction);
        },
        { signal },
      ),
    );
  }

  private async applyUpdates(
    transaction: Transaction,
    viewer: Viewer,
    updates: ImportedUpdate[],
  ): Promise<void> {
    const rows = await this.writer.lockYarns(
      transaction,
      viewer.id,
      updates.map(update => update.id),
    );
    for (const { id, changes, importDigest } of updates) {
      const row = rows.find(locked => locked.id === id);
      if (row) {
        await this.writer.updateYarn(transaction, row, {
          ...changes,
          importDigest,
        });
      }
    }
  }

  /** A photo that is gone or is another user's is left out, since a file outlives it. */
  private async insertImportedYarns(
    transaction: Transaction,
    viewer: Viewer,
    yarns: ImportedYarn[],
    now: Date,
  ): Promise<number> {
    const ownPhotoKeys = await this.findOwnPhotoKeys(
      transaction,
      viewer,
      yarns.flatMap(yarn => yarn.photoUrl ?? []),
    );
    const rows = yarns.map(({ id, photoUrl, createdAt, ...fields }) => {
      const photoKey = this.mediaUrls.getKey(photoUrl ?? '');
      return {
        ...fields,
        id: id ?? randomUUID(),
        ownerId: viewer.id,
        colorGuessed: Boolean(fields.colorGuessed && fields.colorHex),
        photoKey: ownPhotoKeys.has(photoKey) ? photoKey : null,
        createdAt: createdAt ? new Date(createdAt) : now,
        updatedAt: now,
      };
    });
    return insertNewYarns(transaction, viewer.id, rows);
  }

  private async findOwnPhotoKeys(
    transaction: Transaction,
    viewer: Viewer,
    photoUrls: string[],
  ): Promise<Set<string>> {
    const keys = photoUrls.map(url => this.mediaUrls.getKey(url));
    const photos = await transaction
      .select({ key: uploads.key })
      .from(uploads)
      .where(
        and(
          sql`${uploads.key} = any(${sql.param(keys)})`,
          eq(uploads.ownerId, viewer.id),
          eq(uploads.kind, 'photo'),
        ),
      )
      .for('key share');
    return new Set(photos.map(photo => photo.key));
  }
}
