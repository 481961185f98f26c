import { Module } from '@nestjs/common';
import { EngagementTargets } from '../engagement/engagement-targets.ts';
import { EngagementModule } from '../engagement/engagement.module.ts';
import { MediaModule } from '../media/media.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { ClipReceiver } from './clip-receiver.ts';
import { Transcoder } from './transcoder.ts';
import { VideoReader } from './video-reader.ts';
import {
  VideoEngagementController,
  VideosController,
} from './videos.controller.ts';
import { VideosService } from './videos.service.ts';
import { videos } from './videos.table.ts';

@Module({
  imports: [EngagementModule, MediaModule, RealtimeModule],
  controllers: [VideosController, VideoEngagementController],
  providers: [VideosService, VideoReader, ClipReceiver, Transcoder],
})
export class VideosModule {
  constructor(engagementTargets: EngagementTargets) {
    engagementTargets.registerTable('video', videos);
  }
}
