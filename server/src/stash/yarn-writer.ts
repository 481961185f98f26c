import { Injectable } from '@nestjs/common';
import {
  confirmGuesses,
  type UpdateStashYarnRequest,
} from '@woolgather/domain/stash/requests';
import { eq } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import type { Transaction } from '../core/database/database.ts';
import { InvalidInputError } from '../core/errors.ts';
import {
  UNUSED_UPLOAD_HOURS,
  UploadsService,
} from '../media/uploads.service.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { areOwnYarns } from './stash.queries.ts';
import { stashYarns, type StashYarnRow } from './stash.table.ts';

/** The writes that changing one yarn and changing many have in common. */
@Injectable()
export class YarnWriter {
  constructor(
    private readonly broadcaster: Broadcaster,
    private readonly clock: Clock,
    private readonly uploadsService: UploadsService,
  ) {}

  lockYarns(
    transaction: Transaction,
    ownerId: string,
    ids: string[],
  ): Promise<StashYarnRow[]> {
    return transaction
      .select()
      .from(stashYarns)
      .where(areOwnYarns(ownerId, ids))
      .orderBy(stashYarns.id)
      .for('no key update');
  }

  /** `row` comes from `lockYarns`, so that `updatedAt` orders the changes of a yarn. */
  async updateYarn(
    transaction: Transaction,
    row: StashYarnRow,
    {
      photoUrl,
      ...changes
    }: UpdateStashYarnRequest & { importDigest?: string },
  ): Promise<StashYarnRow> {
    if (changes.skeins && !(changes.yardsPerSkein ?? row.yardsPerSkein)) {
      throw new InvalidInputError({
        yardsPerSkein: 'Enter the length of a skein',
      });
    }
    if (photoUrl !== undefined) {
      await this.expirePhotos(transaction, [row]);
    }
    const photoKey =
      photoUrl &&
      (await this.uploadsService.getOwnPhotoKey(
        transaction,
        row.ownerId,
        photoUrl,
      ));
    const [updatedRow] = await transaction
      .update(stashYarns)
      .set({
        ...confirmGuesses(changes),
        photoKey,
        updatedAt: this.clock.now(),
      })
      .where(eq(stashYarns.id, row.id))
      .returning();
    return updatedRow;
  }

  /** Returns the number deleted. */
  async deleteYarns(
    transaction: Transaction,
    ownerId: string,
    ids: string[],
  ): Promise<number> {
    const rows = await transaction
      .delete(stashYarns)
      .where(areOwnYarns(ownerId, ids))
      .returning({ id: stashYarns.id, photoKey: stashYarns.photoKey });
    await this.expirePhotos(transaction, rows);
    this.broadcaster.emitToUsers(transaction, [ownerId], 'stash:deleted', {
      ids: rows.map(row => row.id),
    });
    return rows.length;
  }

  /** Keeps each photo for a day, so that an undo can use it again. */
  private expirePhotos(
    transaction: Transaction,
    rows: Pick<StashYarnRow, 'photoKey'>[],
  ): Promise<void> {
    return this.uploadsService.expireUploads(
      transaction,
      rows.map(row => row.photoKey),
      UNUSED_UPLOAD_HOURS,
    );
  }
}
