import { Body, Controller, Get, Param, Post, Res } from '@nestjs/common';
import {
  giftItemSchema,
  giftSendSchema,
  type GiftItem,
  type GiftSend,
} from '@woolgather/domain/gifts/records';
import {
  sendGiftSchema,
  type SendGiftRequest,
} from '@woolgather/domain/gifts/requests';
import { definePage, type Page } from '@woolgather/domain/pagination';
import type { FastifyReply } from 'fastify';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns } from '../core/http/decorators.ts';
import { GiftCatalogService } from './gift-catalog.service.ts';
import { GiftsService } from './gifts.service.ts';

@Controller()
export class GiftsController {
  constructor(
    private readonly catalog: GiftCatalogService,
    private readonly gifts: GiftsService,
  ) {}

  @Get('gifts')
  @Access('member')
  @Returns(definePage(giftItemSchema))
  listGiftItems(): Page<GiftItem> {
    return { items: this.catalog.listItems(), nextCursor: null };
  }

  @Get('gifts/:itemId/icon.png')
  @Access('guest')
  async sendIcon(
    @Param('itemId') itemId: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const icon = await this.catalog.getIcon(itemId);
    await reply
      .type('image/png')
      .header('cache-control', 'public, max-age=86400')
      .send(icon);
  }

  @Post('videos/:id/gifts')
  @Access('verified')
  @RateLimited('frequent')
  @Returns(giftSendSchema, 201)
  sendGift(
    @CurrentViewer() viewer: Viewer,
    @IdParam() videoId: string,
    @Body({ schema: sendGiftSchema }) request: SendGiftRequest,
  ): Promise<GiftSend> {
    return this.gifts.sendGift(viewer, videoId, request);
  }
}
