import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
} from '@woolgather/domain/pagination';
import {
  combineDetails,
  getAddedSkeins,
  type StashAddition,
} from '@woolgather/domain/stash/additions';
import type { ImportResult, StashYarn } from '@woolgather/domain/stash/records';
import {
  MAX_SKEINS,
  type CreateStashYarnRequest,
  type ImportedYarn,
  type UpdateStashYarnRequest,
} from '@woolgather/domain/stash/requests';
import { and, eq, sql } from 'drizzle-orm';
import type { Caller, Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import {
  Database,
  type Executor,
  type Transaction,
} from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { InvalidInputError, NotFoundError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { iteratePages } from '../core/http/large-replies.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { CostlyWork } from '../core/work/costly-work.ts';
import {
  UNUSED_UPLOAD_HOURS,
  UploadsService,
} from '../media/uploads.service.ts';
import { uploads } from '../media/uploads.table.ts';
import { additionReceipts } from './stash-ledger.table.ts';
import { StashYarnsAddedEvent } from './stash.events.ts';
import { insertNewYarns, isOwnYarn, toStashYarn } from './stash.queries.ts';
import { stashYarns, type StashYarnRow } from './stash.table.ts';

class YarnNotFoundError extends NotFoundError {
  constructor() {
    super('This yarn isn’t in your stash');
  }
}

@Injectable()
export class StashService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly costlyWork: CostlyWork,
    private readonly events: EventBus,
    private readonly mediaUrls: MediaUrls,
    private readonly uploadsService: UploadsService,
  ) {}

  async listYarns(viewer: Viewer, query: PageQuery): Promise<Page<StashYarn>> {
    const keyset = createTimeKeyset(stashYarns, query);
    const rows = await this.database
      .select()
      .from(stashYarns)
      .where(and(eq(stashYarns.ownerId, viewer.id), keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    return mapPage(keyset.toPage(rows), row => this.toRecord(row));
  }

  /** Newest first. A yarn's position never changes, so the pages need no shared snapshot. */
  listAllYarns(caller: Caller): Promise<AsyncGenerator<StashYarn[]>> {
    return iteratePages(cursor =>
      this.costlyWork.runTask('queries', caller, () =>
        this.listYarns(caller, { cursor, limit: MAX_PAGE_SIZE }),
      ),
    );
  }

  async getYarn(viewer: Viewer, yarnId: string): Promise<StashYarn> {
    const [row] = await this.database
      .select()
      .from(stashYarns)
      .where(isOwnYarn(viewer.id, yarnId));
    return this.toRecord(row);
  }

  async createYarn(
    viewer: Viewer,
    { id = randomUUID(), photoUrl = null, ...fields }: CreateStashYarnRequest,
  ): Promise<StashYarn> {
    const now = this.clock.now();
    await runTransaction(this.database, async transaction => {
      const row = {
        ...fields,
        id,
        ownerId: viewer.id,
        photoKey: await this.uploadsService.getOwnPhotoKey(
          transaction,
          viewer.id,
          photoUrl,
        ),
        createdAt: now,
        updatedAt: now,
      };
      await insertNewYarns(transaction, viewer.id, [row]);
      await this.events.emit(transaction, new StashYarnsAddedEvent(viewer.id));
    });
    return this.getYarn(viewer, id);
  }

  updateYarn(
    viewer: Viewer,
    yarnId: string,
    changes: UpdateStashYarnRequest,
  ): Promise<StashYarn> {
    return runTransaction(this.database, transaction =>
      this.applyChanges(transaction, viewer, yarnId, changes),
    );
  }

  /** Each `additionId` counts once, with the amount that it was last sent with. */
  addSkeins(
    viewer: Viewer,
    yarnId: string,
    additionId: string,
    addition: StashAddition,
  ): Promise<StashYarn> {
    return runTransaction(this.database, async transaction => {
      const [row] = await transaction
        .select()
        .from(stashYarns)
        .where(isOwnYarn(viewer.id, yarnId))
        .for('no key update');
      const yarn = this.toRecord(row);
      const [previous] = await transaction
        .delete(additionReceipts)
        .where(
          and(
            eq(additionReceipts.yarnId, yarnId),
            eq(additionReceipts.id, additionId),
          ),
        )
        .returning();
      const addedSkeins = getAddedSkeins(yarn, addition);
      const skeins = yarn.skeins + (addedSkeins - (previous?.skeins ?? 0));
      if (skeins > MAX_SKEINS) {
        throw new InvalidInputError({
          skeins: `One yarn holds at most ${MAX_SKEINS} skeins`,
        });
      }
      await transaction
        .insert(additionReceipts)
        .values({ yarnId, id: additionId, skeins: addedSkeins });
      return this.applyChanges(transaction, viewer, yarnId, {
        ...combineDetails(yarn, addition),
        skeins: Math.max(skeins, 0),
      });
    });
  }

  markYarnUsedUp(viewer: Viewer, yarnId: string): Promise<StashYarn> {
    return this.updateRow(this.database, viewer, yarnId, { skeins: 0 });
  }

  /** Keeps the photo for a day, so that an undo can use it again. */
  deleteYarn(viewer: Viewer, yarnId: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      await this.expirePhoto(transaction, viewer, yarnId);
      await transaction.delete(stashYarns).where(isOwnYarn(viewer.id, yarnId));
    });
  }

  /** Stores every batch or none. Other requests run between two batches. */
  importYarns(
    viewer: Viewer,
    batchLoaders: (() => ImportedYarn[])[],
    signal?: AbortSignal,
  ): Promise<ImportResult> {
    const now = this.clock.now();
    return runTransaction(
      this.database,
      async transaction => {
        let importedCount = 0;
        for (const loadBatch of batchLoaders) {
          importedCount += await this.insertImportedYarns(
            transaction,
            viewer,
            loadBatch(),
            now,
          );
        }
        await this.events.emit(
          transaction,
          new StashYarnsAddedEvent(viewer.id),
        );
        return { importedCount };
      },
      { signal },
    );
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

  private async applyChanges(
    transaction: Transaction,
    viewer: Viewer,
    yarnId: string,
    { photoUrl, ...changes }: UpdateStashYarnRequest,
  ): Promise<StashYarn> {
    if (photoUrl !== undefined) {
      await this.expirePhoto(transaction, viewer, yarnId);
    }
    return this.updateRow(transaction, viewer, yarnId, {
      ...changes,
      ...(changes.colorHex && { colorGuessed: false }),
      photoKey:
        photoUrl &&
        (await this.uploadsService.getOwnPhotoKey(
          transaction,
          viewer.id,
          photoUrl,
        )),
    });
  }

  private async updateRow(
    executor: Executor,
    viewer: Viewer,
    yarnId: string,
    changes: Partial<StashYarnRow>,
  ): Promise<StashYarn> {
    const [row] = await executor
      .update(stashYarns)
      .set({ ...changes, updatedAt: this.clock.now() })
      .where(isOwnYarn(viewer.id, yarnId))
      .returning();
    return this.toRecord(row);
  }

  private async expirePhoto(
    transaction: Transaction,
    viewer: Viewer,
    yarnId: string,
  ): Promise<void> {
    const [row] = await transaction
      .select({ photoKey: stashYarns.photoKey })
      .from(stashYarns)
      .where(isOwnYarn(viewer.id, yarnId));
    if (!row) {
      throw new YarnNotFoundError();
    }
    await this.uploadsService.expireUploads(
      transaction,
      [row.photoKey],
      UNUSED_UPLOAD_HOURS,
    );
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

  private toRecord(row: StashYarnRow | undefined): StashYarn {
    if (!row) {
      throw new YarnNotFoundError();
    }
    return toStashYarn(row, this.mediaUrls);
  }
}
