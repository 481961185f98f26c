import { Controller, Get, Query } from '@nestjs/common';
import {
  definePage,
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@woolgather/domain/pagination';
import {
  projectSummarySchema,
  type ProjectSummary,
} from '@woolgather/domain/projects/records';
import { Access, CurrentViewer } from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { Returns } from '../core/http/decorators.ts';
import { LikedProjectsService } from './liked-projects.service.ts';

@Controller('me/liked-projects')
export class LikedProjectsController {
  constructor(private readonly likedProjects: LikedProjectsService) {}

  @Get()
  @Access('member')
  @Returns(definePage(projectSummarySchema))
  listLikedProjects(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ProjectSummary>> {
    return this.likedProjects.listLikedProjects(viewer, query);
  }
}
