import { Controller, Get, Query } from '@nestjs/common';
import { definePage, type Page } from '@woolgather/domain/pagination';
import {
  feedQuerySchema,
  type FeedQuery,
} from '@woolgather/domain/projects/filters';
import {
  projectSummarySchema,
  type ProjectSummary,
} from '@woolgather/domain/projects/records';
import { Access, CurrentViewer } from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { Returns } from '../core/http/decorators.ts';
import { FeedService } from './feed.service.ts';

@Controller('projects')
export class FeedController {
  constructor(private readonly feed: FeedService) {}

  @Get()
  @Access('member')
  @Returns(definePage(projectSummarySchema))
  listProjects(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: feedQuerySchema }) query: FeedQuery,
  ): Promise<Page<ProjectSummary>> {
    return this.feed.listProjects(viewer, query);
  }
}
