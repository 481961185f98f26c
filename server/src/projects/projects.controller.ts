import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import {
  projectSchema,
  type Project,
} from '@woolgather/domain/projects/records';
import {
  createProjectSchema,
  updateProjectSchema,
  type CreateProjectRequest,
  type UpdateProjectRequest,
} from '@woolgather/domain/projects/requests';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { EngagementController } from '../engagement/engagement.controller.ts';
import { ProjectReader } from './project-reader.ts';
import { ProjectsService } from './projects.service.ts';

@Controller('projects')
export class ProjectsController {
  constructor(
    private readonly projects: ProjectsService,
    private readonly reader: ProjectReader,
  ) {}

  @Post()
  @Access('verified')
  @RateLimited('frequent')
  @Returns(projectSchema, 201)
  publishProject(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: createProjectSchema }) request: CreateProjectRequest,
  ): Promise<Project> {
    return this.projects.publishProject(viewer, request);
  }

  @Get(':id')
  @Access('member')
  @Returns(projectSchema)
  getProject(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<Project> {
    return viewer.moderator
      ? this.reader.getProjectAsModerator(viewer.id, id)
      : this.reader.getProject(viewer.id, id);
  }

  @Patch(':id')
  @Access('verified')
  @RateLimited('frequent')
  @Returns(projectSchema)
  updateProject(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: updateProjectSchema }) request: UpdateProjectRequest,
  ): Promise<Project> {
    return this.projects.updateProject(viewer, id, request);
  }

  @Post(':id/withdraw')
  @Access('verified')
  @RateLimited('withdrawals')
  @ReturnsNothing()
  withdrawPublish(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<void> {
    return this.projects.withdrawPublish(viewer, id);
  }

  @Delete(':id')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  deleteProject(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<void> {
    return this.projects.deleteProject(viewer, id);
  }
}

@Controller('projects')
export class ProjectEngagementController extends EngagementController {
  protected readonly targetType = 'project';
}
