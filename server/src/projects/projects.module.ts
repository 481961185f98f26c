import { Module } from '@nestjs/common';
import { EngagementTargets } from '../engagement/engagement-targets.ts';
import { EngagementModule } from '../engagement/engagement.module.ts';
import { MediaModule } from '../media/media.module.ts';
import { StashModule } from '../stash/stash.module.ts';
import { ProjectReader } from './project-reader.ts';
import {
  ProjectEngagementController,
  ProjectsController,
} from './projects.controller.ts';
import { ProjectsService } from './projects.service.ts';
import { projects } from './projects.table.ts';
import { UsedYarnsController } from './used-yarns.controller.ts';

@Module({
  imports: [EngagementModule, MediaModule, StashModule],
  controllers: [
    ProjectsController,
    ProjectEngagementController,
    UsedYarnsController,
  ],
  providers: [ProjectsService, ProjectReader],
  exports: [ProjectReader],
})
export class ProjectsModule {
  constructor(engagementTargets: EngagementTargets) {
    engagementTargets.registerTable('project', projects);
  }
}
