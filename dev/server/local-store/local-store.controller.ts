import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ModuleRef } from '@nestjs/core';
import { PRODUCT_IDS } from '@woolgather/domain/billing/products';
import {
  submitPurchaseSchema,
  type SubmitPurchaseRequest,
} from '@woolgather/domain/billing/requests';
import {
  opaqueStringSchema,
  uuidSchema,
} from '@woolgather/domain/validation/scalars';
import {
  defineEnum,
  defineObject,
  makeOptional,
  setDefault,
  type Infer,
} from '@woolgather/domain/validation/schema';
import { inArray } from 'drizzle-orm';
import { Access } from '../../../server/src/access/access.decorators.ts';
import { StoreSyncService } from '../../../server/src/billing/store-sync.service.ts';
import { Database } from '../../../server/src/core/database/database.ts';
import { ReturnsNothing } from '../../../server/src/core/http/decorators.ts';
import { users } from '../../../server/src/users/users.table.ts';
import {
  STORE_EVENTS,
  type TransactionList,
} from '../../local-store-contract.ts';
import { LocalStore } from './local-store.ts';
import { createNotification } from './local-verifier.ts';

const listQuerySchema = defineObject({ userId: makeOptional(uuidSchema) });
const purchaseSchema = defineObject({
  userId: uuidSchema,
  storeAccountId: makeOptional(uuidSchema),
  productId: defineEnum(PRODUCT_IDS),
  state: setDefault(
    defineEnum(['purchased', 'pending', 'cancelled']),
    'purchased',
  ),
});
const eventSchema = defineObject({
  transactionId: opaqueStringSchema,
  event: defineEnum(STORE_EVENTS),
});

@Controller('dev/store')
export class LocalStoreController {
  constructor(
    private readonly store: LocalStore,
    private readonly database: Database,
    private readonly moduleRef: ModuleRef,
  ) {}

  @Get('transactions')
  @Access('guest')
  async listTransactions(
    @Query({ schema: listQuerySchema }) query: Infer<typeof listQuerySchema>,
  ): Promise<TransactionList> {
    const items = await this.store.listTransactions(query.userId);
    const buyers = await this.database
      .select({ id: users.id, username: users.username })
      .from(users)
      .where(
        inArray(users.id, [...new Set(items.map(item => item.accountId))]),
      );
    return {
      items,
      usernames: Object.fromEntries(
        buyers.map(({ id, username }) => [id, username]),
      ),
    };
  }

  /** The server learns of the purchase only when the app submits it. */
  @Post('purchases')
  @Access('guest')
  async buyProduct(
    @Body({ schema: purchaseSchema })
    { userId, productId, state, storeAccountId }: Infer<typeof purchaseSchema>,
  ): Promise<SubmitPurchaseRequest> {
    return {
      transactionId: await this.store.buyProduct(
        userId,
        productId,
        state,
        storeAccountId,
      ),
    };
  }

  /** Answers once the server has handled the store's notification. */
  @Post('events')
  @Access('guest')
  @HttpCode(200)
  async applyEvent(
    @Body({ schema: eventSchema }) body: Infer<typeof eventSchema>,
  ): Promise<SubmitPurchaseRequest> {
    const transactionId = await this.store.applyEvent(
      body.transactionId,
      body.event,
    );
    await this.moduleRef
      .get(StoreSyncService, { strict: false })
      .handleNotification(createNotification(transactionId));
    return { transactionId };
  }

  @Post('finish')
  @Access('guest')
  @ReturnsNothing()
  finishTransaction(
    @Body({ schema: submitPurchaseSchema }) body: SubmitPurchaseRequest,
  ): Promise<void> {
    return this.store.finishTransaction(body.transactionId);
  }
}
