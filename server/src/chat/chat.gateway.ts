import { UseFilters } from '@nestjs/common';
import {
  MessageBody,
  SubscribeMessage,
  WebSocketGateway,
} from '@nestjs/websockets';
import { sendMessageSchema } from '@woolgather/domain/chat/requests';
import type { SendMessageResult } from '@woolgather/domain/realtime/events';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { parseInput } from '../core/http/validation.pipe.ts';
import { SocketErrorFilter } from '../realtime/socket-error.filter.ts';
import { MessageSender } from './message-sender.ts';

@WebSocketGateway()
@UseFilters(SocketErrorFilter)
export class ChatGateway {
  constructor(private readonly sender: MessageSender) {}

  @SubscribeMessage('message:send')
  @Access('verified')
  @RateLimited('continuous')
  async sendMessage(
    @CurrentViewer() viewer: Viewer,
    @MessageBody() payload: unknown,
  ): Promise<SendMessageResult> {
    const request = parseInput(sendMessageSchema, payload);
    return { message: await this.sender.sendMessage(viewer, request) };
  }
}
