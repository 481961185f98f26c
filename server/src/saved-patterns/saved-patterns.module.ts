import { Module } from '@nestjs/common';
import { ProjectsModule } from '../projects/projects.module.ts';
import { SavedPatternsController } from './saved-patterns.controller.ts';
import { SavedPatternsService } from './saved-patterns.service.ts';

@Module({
  imports: [ProjectsModule],
  controllers: [SavedPatternsController],
  providers: [SavedPatternsService],
})
export class SavedPatternsModule {}
