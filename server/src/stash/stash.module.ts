import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { BulkStashService } from './bulk-stash.service.ts';
import { StashController } from './stash.controller.ts';
import { StashService } from './stash.service.ts';
import { YarnWriter } from './yarn-writer.ts';

@Module({
  imports: [MediaModule, RealtimeModule],
  controllers: [StashController],
  providers: [StashService, BulkStashService, YarnWriter],
  exports: [StashService, BulkStashService],
})
export class StashModule {}
