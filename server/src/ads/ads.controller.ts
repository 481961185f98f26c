import { Controller, Get, Query } from '@nestjs/common';
import { adSchema, type Ad } from '@woolgather/domain/ads/records';
import {
  definePage,
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@woolgather/domain/pagination';
import { Access, CurrentViewer } from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { Returns } from '../core/http/decorators.ts';
import { AdsService } from './ads.service.ts';

@Controller('ads')
export class AdsController {
  constructor(private readonly ads: AdsService) {}

  @Get()
  @Access('member')
  @Returns(definePage(adSchema))
  listAds(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Ad>> {
    return this.ads.listRunningAds(viewer, query);
  }
}
