import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  conversationSchema,
  unreadCountSchema,
  type Conversation,
  type UnreadCount,
} from '@woolgather/domain/chat/records';
import {
  startConversationSchema,
  type StartConversationRequest,
} from '@woolgather/domain/chat/requests';
import {
  definePage,
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@woolgather/domain/pagination';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns } from '../core/http/decorators.ts';
import { ConversationsService } from './conversations.service.ts';

@Controller('conversations')
export class ConversationsController {
  constructor(private readonly conversations: ConversationsService) {}

  @Get()
  @Access('member')
  @Returns(definePage(conversationSchema))
  listConversations(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Conversation>> {
    return this.conversations.listConversations(viewer, query);
  }

  @Post()
  @Access('verified')
  @RateLimited('occasional')
  @Returns(conversationSchema, 201)
  startConversation(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: startConversationSchema })
    request: StartConversationRequest,
  ): Promise<Conversation> {
    return this.conversations.startConversation(viewer, request);
  }

  @Get('unread-count')
  @Access('member')
  @Returns(unreadCountSchema)
  getUnreadCount(@CurrentViewer() viewer: Viewer): Promise<UnreadCount> {
    return this.conversations.getUnreadCount(viewer);
  }

  @Get(':id')
  @Access('member')
  @Returns(conversationSchema)
  getConversation(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<Conversation> {
    return this.conversations.getConversation(viewer, id);
  }
}
