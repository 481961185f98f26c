import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import {
  applyEntryChange,
  createEntryContent,
  type ChangeContext,
} from '@woolgather/domain/notebook/entry-changes';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import type {
  CreateEntryRequest,
  EntryChange,
} from '@woolgather/domain/notebook/requests';
import { getSourceFields } from '@woolgather/domain/notebook/source';
import { OPEN_STATUSES } from '@woolgather/domain/notebook/statuses';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { NotFoundError } from '../core/errors.ts';
import { recordCreate } from '../core/rate-limits/create-receipts.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { resolveOwnFileId } from '../pattern-files/pattern-files.queries.ts';
import {
  ProjectNotFoundError,
  ProjectReader,
} from '../projects/project-reader.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { lockStash } from '../stash/stash.queries.ts';
import { assertListLimits, getNextQueuePosition } from './entry-limits.ts';
import { EntryReader } from './entry-reader.ts';
import {
  lockEntryContent,
  saveCounters,
  toEntryColumns,
} from './entry-rows.ts';
import { EntryStash } from './entry-stash.ts';
import {
  notebookChanges,
  notebookEntries,
  notebookNotes,
  notebookReceipts,
} from './notebook.table.ts';

const RECENT_CHANGE_COUNT = 8;

@Injectable()
export class EntriesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly broadcaster: Broadcaster,
    private readonly uploads: UploadsService,
    private readonly projects: ProjectReader,
    private readonly reader: EntryReader,
    private readonly stash: EntryStash,
  ) {}

  /** A retry returns the first entry, or 404 if that was deleted. */
  async createEntry(
    ownerId: string,
    { id = randomUUID(), ...request }: CreateEntryRequest,
  ): Promise<NotebookEntry> {
    const sourceFields = await this.findSourceFields(
      ownerId,
      request.sourceProjectId,
    );
    return runTransaction(this.database, async transaction => {
      const createdAt = this.clock.now();
      const { isRetry } = await recordCreate(
        transaction,
        notebookReceipts,
        RATE_LIMITS.notebookCreates,
        { id, userId: ownerId, createdAt },
      );
      if (isRetry) {
        return this.reader.getEntry(ownerId, id, transaction);
      }
      // An entry started offline brings its own copy, and is kept even if its source has gone meanwhile.
      if (request.sourceProjectId && !sourceFields && !request.yarns) {
        throw new ProjectNotFoundError();
      }
      await lockStash(transaction, ownerId);
      const queuePosition = await getNextQueuePosition(transaction, ownerId);
      const entry = createEntryContent(
        { ...sourceFields, queuePosition, ...request },
        this.createContext(),
      );
      entry.patternFileId &&= await resolveOwnFileId(
        transaction,
        ownerId,
        entry.patternFileId,
      );
      await transaction
        .insert(notebookEntries)
        .values({ ...toEntryColumns(entry), id, ownerId, createdAt });
      await saveCounters(transaction, id, entry.counters);
      const previous = { ...entry, yarns: [] };
      await this.stash.settleEntry(transaction, ownerId, id, previous, entry);
      return this.broadcastEntry(transaction, ownerId, id);
    });
  }

  updateEntry(
    ownerId: string,
    id: string,
    change: EntryChange,
  ): Promise<NotebookEntry> {
    return runTransaction(this.database, transaction =>
      this.applyChange(transaction, ownerId, id, change),
    );
  }

  /** Frees what the entry had set aside. What a finished entry used stays deducted. */
  deleteEntry(ownerId: string, id: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const entry = await lockEntryContent(transaction, ownerId, id);
      const notes = await transaction
        .delete(notebookNotes)
        .where(eq(notebookNotes.entryId, id))
        .returning({ photoKey: notebookNotes.photoKey });
      await this.uploads.releaseUploads(
        transaction,
        notes.map(note => note.photoKey),
      );
      await transaction
        .delete(notebookEntries)
        .where(eq(notebookEntries.id, id));
      if (entry.status !== 'finished') {
        const current = { ...entry, yarns: [] };
        await this.stash.settleEntry(transaction, ownerId, id, entry, current);
      }
      this.broadcaster.emitToUsers(
        transaction,
        [ownerId],
        'notebook:entry-deleted',
        { id },
      );
    });
  }

  /** Moves the open entries that `ownerId` has linked to `kalId`. */
  async setKalProgress(
    transaction: Transaction,
    ownerId: string,
    kalId: string,
    progress: number,
  ): Promise<void> {
    await lockStash(transaction, ownerId);
    const entries = await transaction
      .select({ id: notebookEntries.id })
      .from(notebookEntries)
      .where(
        and(
          eq(notebookEntries.ownerId, ownerId),
          inArray(notebookEntries.status, OPEN_STATUSES),
          eq(notebookEntries.kalId, kalId),
        ),
      );
    for (const { id } of entries) {
      await this.applyChange(transaction, ownerId, id, { progress });
    }
  }

  async applyChange(
    transaction: Transaction,
    ownerId: string,
    id: string,
    { changeId = randomUUID(), ...change }: EntryChange,
  ): Promise<NotebookEntry> {
    const previous = await lockEntryContent(transaction, ownerId, id);
    const { rowCount } = await transaction
      .insert(notebookChanges)
      .values({ entryId: id, id: changeId })
      .onConflictDoNothing();
    if (rowCount === 0) {
      return this.reader.getEntry(ownerId, id, transaction);
    }
    change.patternFileId &&= await resolveOwnFileId(
      transaction,
      ownerId,
      change.patternFileId,
    );
    const entry = applyEntryChange(previous, change, this.createContext());
    assertListLimits(entry);
    await saveCounters(transaction, id, entry.counters, previous.counters);
    const record = await this.reviseEntry(transaction, ownerId, id, {
      ...toEntryColumns(entry),
      recentChangeIds: sql`(${changeId}::uuid || ${notebookEntries.recentChangeIds})[1:${RECENT_CHANGE_COUNT}]`,
    });
    await this.stash.settleEntry(transaction, ownerId, id, previous, entry);
    return record;
  }

  /** Stores `columns` under the next revision, and sends the entry to its owner's phones. */
  async reviseEntry(
    transaction: Transaction,
    ownerId: string,
    id: string,
    columns: PgUpdateSetSource<typeof notebookEntries> = {},
  ): Promise<NotebookEntry> {
    await transaction
      .update(notebookEntries)
      .set({ ...columns, revision: sql`${notebookEntries.revision} + 1` })
      .where(eq(notebookEntries.id, id));
    return this.broadcastEntry(transaction, ownerId, id);
  }

  private async broadcastEntry(
    transaction: Transaction,
    ownerId: string,
    id: string,
  ): Promise<NotebookEntry> {
    const entry = await this.reader.getEntry(ownerId, id, transaction);
    this.broadcaster.emitToUsers(
      transaction,
      [ownerId],
      'notebook:entry',
      entry,
    );
    return entry;
  }

  private async findSourceFields(
    viewerId: string,
    projectId?: string | null,
  ): Promise<CreateEntryRequest | undefined> {
    try {
      return projectId
        ? getSourceFields(await this.projects.getProject(viewerId, projectId))
        : undefined;
    } catch (error) {
      if (error instanceof NotFoundError) {
        return undefined;
      }
      throw error;
    }
  }

  private createContext(): ChangeContext {
    return { now: this.clock.now().toISOString(), createId: randomUUID };
  }
}
