import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { ChatController } from './chat.controller.ts';
import { ChatGateway } from './chat.gateway.ts';
import { MessageReader } from './message-reader.ts';
import { MessageSender } from './message-sender.ts';
import { MessagesService } from './messages.service.ts';
import { ThreadsService } from './threads.service.ts';
import { VisibilityBroadcaster } from './visibility-broadcaster.ts';

@Module({
  imports: [MediaModule, RealtimeModule],
  controllers: [ChatController],
  providers: [
    ChatGateway,
    MessageReader,
    MessageSender,
    MessagesService,
    ThreadsService,
    VisibilityBroadcaster,
  ],
  exports: [ThreadsService],
})
export class ChatModule {}
