import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import type { JournalNote } from '@woolgather/domain/notebook/records';
import type {
  CreateNoteRequest,
  UpdateNoteRequest,
} from '@woolgather/domain/notebook/requests';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { min } from 'date-fns/min';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { InvalidInputError, NotFoundError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { recordCreate } from '../core/rate-limits/create-receipts.ts';
import { toPhoto, type StoredPhoto } from '../media/media-keys.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { uploads } from '../media/uploads.table.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { EntriesService } from './entries.service.ts';
import {
  EntryNotFoundError,
  hasOwnEntry,
  lockEntryContent,
} from './entry-rows.ts';
import {
  notebookEntries,
  notebookNotes,
  notebookReceipts,
} from './notebook.table.ts';

const noteColumns = getTableColumns(notebookNotes);

type NoteRow = SelectResultFields<typeof noteColumns> & {
  photo: StoredPhoto | null;
};

function isEntryNote(entryId: string, noteId: string): SQL | undefined {
  return and(eq(notebookNotes.entryId, entryId), eq(notebookNotes.id, noteId));
}

async function getNoteRow(
  transaction: Transaction,
  entryId: string,
  noteId: string,
): Promise<NoteRow> {
  const [row] = await transaction
    .select({ ...noteColumns, photo: uploads })
    .from(notebookNotes)
    .leftJoin(uploads, eq(uploads.key, notebookNotes.photoKey))
    .where(isEntryNote(entryId, noteId));
  if (!row) {
    throw new NotFoundError('This note isn’t in the journal');
  }
  return row;
}

function assertHasContent(body: string, photoKey: string | null): void {
  if (body === '' && photoKey === null) {
    throw new InvalidInputError({ body: 'Write a note or add a photo' });
  }
}

@Injectable()
export class NotesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mediaUrls: MediaUrls,
    private readonly uploadsService: UploadsService,
    private readonly broadcaster: Broadcaster,
    private readonly entries: EntriesService,
  ) {}

  /** Newest first. */
  async listNotes(
    ownerId: string,
    entryId: string,
    query: PageQuery,
  ): Promise<Page<JournalNote>> {
    if (!(await hasOwnEntry(this.database, ownerId, entryId))) {
      throw new EntryNotFoundError();
    }
    const keyset = createTimeKeyset(notebookNotes, query);
    const rows = await this.database
      .select({ ...noteColumns, photo: uploads })
      .from(notebookNotes)
      .leftJoin(uploads, eq(uploads.key, notebookNotes.photoKey))
      .where(and(eq(notebookNotes.entryId, entryId), keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    return mapPage(keyset.toPage(rows), row => this.toNote(row));
  }

  /** A retry returns the first note, or 404 if that was deleted. */
  createNote(
    ownerId: string,
    entryId: string,
    { id = randomUUID(), body, photoUrl = null, createdAt }: CreateNoteRequest,
  ): Promise<JournalNote> {
    return runTransaction(this.database, async transaction => {
      const now = this.clock.now();
      const { isRetry } = await recordCreate(
        transaction,
        notebookReceipts,
        RATE_LIMITS.notebookCreates,
        { id, userId: ownerId, createdAt: now },
      );
      await lockEntryContent(transaction, ownerId, entryId);
      if (isRetry) {
        return this.toNote(await getNoteRow(transaction, entryId, id));
      }
      const photoKey = await this.uploadsService.getOwnPhotoKey(
        transaction,
        ownerId,
        photoUrl,
      );
      assertHasContent(body, photoKey);
      await transaction.insert(notebookNotes).values({
        id,
        entryId,
        body,
        photoKey,
        createdAt: min([createdAt ?? now, now]),
      });
      return this.broadcastNote(transaction, ownerId, entryId, id);
    });
  }

  updateNote(
    ownerId: string,
    entryId: string,
    noteId: string,
    request: UpdateNoteRequest,
  ): Promise<JournalNote> {
    return runTransaction(this.database, async transaction => {
      await lockEntryContent(transaction, ownerId, entryId);
      const note = await getNoteRow(transaction, entryId, noteId);
      const { body = note.body, createdAt = note.createdAt } = request;
      const photoKey =
        request.photoUrl === undefined
          ? note.photoKey
          : await this.uploadsService.getOwnPhotoKey(
              transaction,
              ownerId,
              request.photoUrl,
            );
      assertHasContent(body, photoKey);
      await transaction
        .update(notebookNotes)
        .set({ body, photoKey, createdAt: min([createdAt, this.clock.now()]) })
        .where(isEntryNote(entryId, noteId));
      await this.uploadsService.releaseUploads(transaction, [note.photoKey]);
      return this.broadcastNote(transaction, ownerId, entryId, noteId);
    });
  }

  deleteNote(ownerId: string, entryId: string, noteId: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      await lockEntryContent(transaction, ownerId, entryId);
      const { photoKey } = await getNoteRow(transaction, entryId, noteId);
      await transaction
        .delete(notebookNotes)
        .where(isEntryNote(entryId, noteId));
      await this.uploadsService.releaseUploads(transaction, [photoKey]);
      await this.entries.reviseEntry(transaction, ownerId, entryId);
      this.broadcaster.emitToUsers(
        transaction,
        [ownerId],
        'notebook:note-deleted',
        { id: noteId, entryId },
      );
    });
  }

  /** Revises the entry too, since its photo is the journal's latest. */
  private async broadcastNote(
    transaction: Transaction,
    ownerId: string,
    entryId: string,
    noteId: string,
  ): Promise<JournalNote> {
    const note = this.toNote(await getNoteRow(transaction, entryId, noteId));
    this.broadcaster.emitToUsers(transaction, [ownerId], 'notebook:note', note);
    await this.entries.reviseEntry(transaction, ownerId, entryId, {
      workedAt: sql`greatest(${notebookEntries.workedAt}, ${note.createdAt})`,
    });
    return note;
  }

  private toNote({ photoKey, photo, createdAt, ...row }: NoteRow): JournalNote {
    return {
      ...row,
      photoUrl: this.mediaUrls.getOptionalUrl(photoKey),
      photo: photo && toPhoto(photo, this.mediaUrls),
      createdAt: createdAt.toISOString(),
    };
  }
}
