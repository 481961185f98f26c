import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { PatternContentController } from './pattern-content.controller.ts';
import { PatternContentService } from './pattern-content.service.ts';
import { PatternFileAccess } from './pattern-file-access.ts';
import { PatternFilesController } from './pattern-files.controller.ts';
import { PatternIntakeService } from './pattern-intake.service.ts';
import { PatternLibraryService } from './pattern-library.service.ts';
import { PatternStorage } from './pattern-storage.ts';
import { RenderQueue } from './rendering/render-queue.ts';
import { RenderResults } from './rendering/render-results.ts';
import { RenderWorker } from './rendering/render-worker.ts';

@Module({
  imports: [MediaModule, RealtimeModule],
  controllers: [PatternFilesController, PatternContentController],
  providers: [
    PatternContentService,
    PatternFileAccess,
    PatternIntakeService,
    PatternLibraryService,
    PatternStorage,
    RenderQueue,
    RenderResults,
    RenderWorker,
  ],
  exports: [PatternFileAccess],
})
export class PatternFilesModule {}
