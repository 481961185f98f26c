import {
  Body,
  Controller,
  Delete,
  Get,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  messagePageSchema,
  messageSchema,
  type Message,
  type MessagePage,
} from '@woolgather/domain/chat/records';
import {
  listMessagesQuerySchema,
  muteThreadSchema,
  readMarkSchema,
  type ListMessagesQuery,
  type MuteThreadRequest,
  type ReadMarkRequest,
} from '@woolgather/domain/chat/requests';
import {
  Access,
  CurrentViewer,
  QueuesReadsById,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { MessageReader } from './message-reader.ts';
import { MessagesService } from './messages.service.ts';
import { ThreadsService } from './threads.service.ts';

@Controller()
@QueuesReadsById()
export class ChatController {
  constructor(
    private readonly reader: MessageReader,
    private readonly messages: MessagesService,
    private readonly threads: ThreadsService,
  ) {}

  @Get(['conversations/:id/messages', 'kals/:id/messages'])
  @Access('member')
  @Returns(messagePageSchema)
  listMessages(
    @CurrentViewer() viewer: Viewer,
    @IdParam() threadId: string,
    @Query({ schema: listMessagesQuerySchema }) query: ListMessagesQuery,
  ): Promise<MessagePage> {
    return this.reader.listMessages(viewer, threadId, query);
  }

  @Delete('messages/:id')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  deleteMessage(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<void> {
    return this.messages.deleteMessage(viewer, id);
  }

  @Post('messages/:id/reveal')
  @Access('member')
  @RateLimited('continuous')
  @Returns(messageSchema)
  revealSpoiler(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<Message> {
    return this.messages.revealSpoiler(viewer, id);
  }

  @Put('threads/:id/read')
  @Access('member')
  @RateLimited('continuous')
  @ReturnsNothing()
  markRead(
    @CurrentViewer() viewer: Viewer,
    @IdParam() threadId: string,
    @Body({ schema: readMarkSchema }) { sequence }: ReadMarkRequest,
  ): Promise<void> {
    return this.threads.markRead(viewer, threadId, sequence);
  }

  @Put('threads/:id/mute')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  setMuted(
    @CurrentViewer() viewer: Viewer,
    @IdParam() threadId: string,
    @Body({ schema: muteThreadSchema }) { muted }: MuteThreadRequest,
  ): Promise<void> {
    return this.threads.setMuted(viewer, threadId, muted);
  }
}
