import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import {
  combineDetails,
  getAddedSkeins,
  type StashAddition,
} from '@woolgather/domain/stash/additions';
import type { YarnUsage } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import {
  MAX_SKEINS,
  type CreateStashYarnRequest,
  type UpdateStashYarnRequest,
} from '@woolgather/domain/stash/requests';
import { and, eq } from 'drizzle-orm';
import type { Caller, Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { InvalidInputError, NotFoundError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { iteratePages } from '../core/http/large-replies.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { CostlyWork } from '../core/work/costly-work.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { settleDeduction } from './stash-deduction.ts';
import { additionReceipts } from './stash-ledger.table.ts';
import { StashYarnsAddedEvent } from './stash.events.ts';
import { insertNewYarns, isOwnYarn, toStashYarn } from './stash.queries.ts';
import { stashYarns, type StashYarnRow } from './stash.table.ts';
import { YarnWriter } from './yarn-writer.ts';

/** About a millisecond of the event loop, with the longest notes. */
const STREAMED_PAGE_SIZE = 20;

class YarnNotFoundError extends NotFoundError {
  constructor() {
    super('This yarn isn’t in your stash');
  }
}

@Injectable()
export class StashService {
  constructor(
    private readonly database: Database,
    private readonly broadcaster: Broadcaster,
    private readonly clock: Clock,
    private readonly costlyWork: CostlyWork,
    private readonly events: EventBus,
    private readonly mediaUrls: MediaUrls,
    private readonly uploadsService: UploadsService,
    private readonly writer: YarnWriter,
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
        this.listYarns(caller, { cursor, limit: STREAMED_PAGE_SIZE }),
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

  createYarn(
    viewer: Viewer,
    { id = randomUUID(), photoUrl = null, ...fields }: CreateStashYarnRequest,
  ): Promise<StashYarn> {
    const now = this.clock.now();
    return runTransaction(this.database, async transaction => {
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
      return this.broadcastYarn(
        transaction,
        await this.lockYarn(transaction, viewer, id),
      );
    });
  }

  updateYarn(
    viewer: Viewer,
    yarnId: string,
    changes: UpdateStashYarnRequest,
  ): Promise<StashYarn> {
    return runTransaction(this.database, async transaction => {
      const row = await this.lockYarn(transaction, viewer, yarnId);
      return this.applyChanges(transaction, row, changes);
    });
  }

  /** Each `additionId` counts once, with the amount that it was last sent with. */
  addSkeins(
    viewer: Viewer,
    yarnId: string,
    additionId: string,
    addition: StashAddition,
  ): Promise<StashYarn> {
    return runTransaction(this.database, async transaction => {
      const row = await this.lockYarn(transaction, viewer, yarnId);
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
      return this.applyChanges(transaction, row, {
        ...combineDetails(yarn, addition),
        skeins: Math.max(skeins, 0),
      });
    });
  }

  markYarnUsedUp(viewer: Viewer, yarnId: string): Promise<StashYarn> {
    return this.updateYarn(viewer, yarnId, { skeins: 0 });
  }

  async deleteYarn(viewer: Viewer, yarnId: string): Promise<void> {
    const deletedCount = await runTransaction(this.database, transaction =>
      this.writer.deleteYarns(transaction, viewer.id, [yarnId]),
    );
    if (deletedCount === 0) {
      throw new YarnNotFoundError();
    }
  }

  /** Runs `settleDeduction`, and tells the owner's devices. */
  async deductUsages(
    transaction: Transaction,
    ownerId: string,
    sourceId: string,
    usages: readonly YarnUsage[],
  ): Promise<void> {
    const rows = await settleDeduction(
      transaction,
      ownerId,
      sourceId,
      usages,
      this.clock.now(),
    );
    rows.forEach(row => this.broadcastYarn(transaction, row));
  }

  private async lockYarn(
    transaction: Transaction,
    viewer: Viewer,
    yarnId: string,
  ): Promise<StashYarnRow> {
    const [row] = await this.writer.lockYarns(transaction, viewer.id, [yarnId]);
    if (!row) {
      throw new YarnNotFoundError();
    }
    return row;
  }

  private async applyChanges(
    transaction: Transaction,
    row: StashYarnRow,
    changes: UpdateStashYarnRequest,
  ): Promise<StashYarn> {
    return this.broadcastYarn(
      transaction,
      await this.writer.updateYarn(transaction, row, changes),
    );
  }

  private broadcastYarn(
    transaction: Transaction,
    row: StashYarnRow,
  ): StashYarn {
    const yarn = this.toRecord(row);
    this.broadcaster.emitToUsers(
      transaction,
      [row.ownerId],
      'stash:yarn',
      yarn,
    );
    return yarn;
  }

  private toRecord(row: StashYarnRow | undefined): StashYarn {
    if (!row) {
      throw new YarnNotFoundError();
    }
    return toStashYarn(row, this.mediaUrls);
  }
}
