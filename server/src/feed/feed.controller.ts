import { Controller, Get, Query } from '@nestjs/common';
import {
  feedQuerySchema,
  type FeedQuery,
} from '@woolgather/domain/projects/filters';
import {
  feedPageSchema,
  relatedProjectsSchema,
  type FeedPage,
  type RelatedProjects,
} from '@woolgather/domain/search/records';
import { Access, CurrentCaller } from '../access/access.decorators.ts';
import type { Caller } from '../access/viewer.ts';
import { IdParam, Returns } from '../core/http/decorators.ts';
import { FeedService } from './feed.service.ts';
import { RelatedProjectsService } from './related-projects.service.ts';

@Controller('projects')
export class FeedController {
  constructor(
    private readonly feed: FeedService,
    private readonly related: RelatedProjectsService,
  ) {}

  @Get()
  @Access('member')
  @Returns(feedPageSchema)
  listProjects(
    @CurrentCaller() caller: Caller,
    @Query({ schema: feedQuerySchema }) query: FeedQuery,
  ): Promise<FeedPage> {
    return this.feed.listProjects(caller, query);
  }

  @Get(':id/related')
  @Access('member')
  @Returns(relatedProjectsSchema)
  getRelatedProjects(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<RelatedProjects> {
    return this.related.getRelatedProjects(caller, id);
  }
}
