import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.ts';
import { Broadcaster } from './broadcaster.ts';
import { RealtimeGateway } from './realtime.gateway.ts';
import { SocketRevoker } from './socket-revoker.ts';

@Module({
  imports: [AccessModule],
  providers: [Broadcaster, RealtimeGateway, SocketRevoker],
  exports: [Broadcaster, RealtimeGateway],
})
export class RealtimeModule {}
