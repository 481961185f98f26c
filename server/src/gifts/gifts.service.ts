import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { GiftSend } from '@woolgather/domain/gifts/records';
import type { SendGiftRequest } from '@woolgather/domain/gifts/requests';
import { and, eq, sql } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { isContentVisible } from '../blocks/content-visibility.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import {
  ConflictError,
  IdConflictError,
  InvalidInputError,
} from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { users } from '../users/users.table.ts';
import { VideoNotFoundError } from '../videos/video-reader.ts';
import { videos } from '../videos/videos.table.ts';
import { WalletService } from '../wallet/wallet.service.ts';
import { findCatalogItem } from './gift-catalog.ts';
import { GiftSentEvent } from './gifts.events.ts';
import { giftSends, type GiftSendRow } from './gifts.table.ts';

/** Locks the video against deletion until `transaction` ends. */
async function getRecipientId(
  transaction: Transaction,
  senderId: string,
  videoId: string,
): Promise<string> {
  const [video] = await transaction
    .select({ ownerId: videos.ownerId })
    .from(videos)
    .innerJoin(users, eq(users.id, videos.ownerId))
    .where(and(eq(videos.id, videoId), isContentVisible(senderId, videos)))
    .for('key share');
  if (!video) {
    throw new VideoNotFoundError();
  }
  if (video.ownerId === senderId) {
    throw new ConflictError(
      'own_video',
      'You can’t send a gift to your own video',
    );
  }
  return video.ownerId;
}

@Injectable()
export class GiftsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly wallet: WalletService,
  ) {}

  /** A retry returns the first gift and spends nothing. */
  async sendGift(
    viewer: Viewer,
    videoId: string,
    { id = randomUUID(), giftItemId }: SendGiftRequest,
  ): Promise<GiftSend> {
    const gift = await runTransaction(this.database, async transaction => {
      await acquireLock(transaction, `gift:${id}`);
      const [existing] = await transaction
        .select()
        .from(giftSends)
        .where(eq(giftSends.id, id));
      if (existing && existing.fromId !== viewer.id) {
        throw new IdConflictError();
      }
      return (
        existing ??
        this.createGift(transaction, viewer.id, videoId, { id, giftItemId })
      );
    });
    return { ...gift, createdAt: gift.createdAt.toISOString() };
  }

  private async createGift(
    transaction: Transaction,
    fromId: string,
    videoId: string,
    { id, giftItemId }: Required<SendGiftRequest>,
  ): Promise<GiftSendRow> {
    const tokens = findCatalogItem(giftItemId)?.tokenCost;
    if (tokens === undefined) {
      throw new InvalidInputError({ giftItemId: 'This gift isn’t available' });
    }
    const toId = await getRecipientId(transaction, fromId, videoId);
    const [gift] = await transaction
      .insert(giftSends)
      .values({
        id,
        fromId,
        toId,
        videoId,
        giftItemId,
        tokens,
        createdAt: this.clock.now(),
      })
      .returning();
    await this.wallet.spendTokens(transaction, {
      userId: fromId,
      tokenCount: tokens,
      referenceId: id,
    });
    await transaction
      .update(videos)
      .set({ giftTokenTotal: sql`${videos.giftTokenTotal} + ${tokens}` })
      .where(eq(videos.id, videoId));
    await this.events.emit(
      transaction,
      new GiftSentEvent(id, fromId, toId, videoId),
    );
    return gift;
  }
}
