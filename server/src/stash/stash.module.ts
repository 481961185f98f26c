import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.ts';
import { StashController } from './stash.controller.ts';
import { StashService } from './stash.service.ts';

@Module({
  imports: [MediaModule],
  controllers: [StashController],
  providers: [StashService],
  exports: [StashService],
})
export class StashModule {}
