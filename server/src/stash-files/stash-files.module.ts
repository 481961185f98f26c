import { Module } from '@nestjs/common';
import { StashModule } from '../stash/stash.module.ts';
import { ImportService } from './import.service.ts';
import { PreviewService } from './preview.service.ts';
import { StashFilesController } from './stash-files.controller.ts';

@Module({
  imports: [StashModule],
  controllers: [StashFilesController],
  providers: [ImportService, PreviewService],
})
export class StashFilesModule {}
