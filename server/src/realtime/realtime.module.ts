import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.ts';
import { Broadcaster } from './broadcaster.ts';
import { RealtimeGateway } from './realtime.gateway.ts';
import { Relay } from './relay.ts';
import { SocketCommands } from './socket-commands.ts';
import { SocketRevoker } from './socket-revoker.ts';

@Module({
  imports: [AccessModule],
  providers: [
    Broadcaster,
    RealtimeGateway,
    Relay,
    SocketCommands,
    SocketRevoker,
  ],
  exports: [Broadcaster, RealtimeGateway],
})
export class RealtimeModule {}
