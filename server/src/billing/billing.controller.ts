import { Body, Controller, Get, Post, Query, Req } from '@nestjs/common';
import {
  membershipSchema,
  purchaseSchema,
  type Membership,
  type Purchase,
} from '@woolgather/domain/billing/records';
import {
  submitPurchaseSchema,
  type SubmitPurchaseRequest,
} from '@woolgather/domain/billing/requests';
import {
  definePage,
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@woolgather/domain/pagination';
import type { FastifyRequest } from 'fastify';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { BillingService } from './billing.service.ts';
import { StoreSyncService } from './store-sync.service.ts';

@Controller()
export class BillingController {
  constructor(
    private readonly billing: BillingService,
    private readonly storeSync: StoreSyncService,
  ) {}

  @Get('membership')
  @Access('member')
  @Returns(membershipSchema)
  getMembership(@CurrentViewer() viewer: Viewer): Promise<Membership> {
    return this.billing.getMembership(viewer);
  }

  @Get('purchases')
  @Access('member')
  @Returns(definePage(purchaseSchema))
  listPurchases(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Purchase>> {
    return this.billing.listPurchases(viewer, query);
  }

  @Post('purchases')
  @Access('member')
  @RateLimited('continuous')
  @Returns(purchaseSchema, 201)
  submitPurchase(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: submitPurchaseSchema }) body: SubmitPurchaseRequest,
  ): Promise<Purchase> {
    return this.billing.submitPurchase(viewer, body.transactionId);
  }

  /** The store's webhook. The verifier authenticates it. */
  @Post('purchases/notifications')
  @Access('guest')
  @RateLimited('tokens')
  @ReturnsNothing()
  receiveNotification(@Req() { headers, body }: FastifyRequest): Promise<void> {
    return this.storeSync.handleNotification({ headers, body });
  }
}
