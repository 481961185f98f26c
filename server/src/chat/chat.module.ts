import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { ChatController } from './chat.controller.ts';
import { ChatGateway } from './chat.gateway.ts';
import { MessagesService } from './messages.service.ts';
import { ThreadsService } from './threads.service.ts';

@Module({
  imports: [RealtimeModule],
  controllers: [ChatController],
  providers: [ChatGateway, MessagesService, ThreadsService],
  exports: [ThreadsService],
})
export class ChatModule {}
