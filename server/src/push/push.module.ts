import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { PushController } from './push.controller.ts';
import { PushService } from './push.service.ts';

@Module({
  imports: [RealtimeModule],
  controllers: [PushController],
  providers: [PushService],
  exports: [PushService],
})
export class PushModule {}
