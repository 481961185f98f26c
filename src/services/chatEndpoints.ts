import { toMessageQuote } from '@woolgather/domain/chat/quotes';
import type {
  Conversation,
  Message,
  MessagePage,
  UnreadCount,
} from '@woolgather/domain/chat/records';
import {
  GENERAL_TOPIC,
  type StartConversationRequest,
} from '@woolgather/domain/chat/requests';
import type { ThreadReference } from '@woolgather/domain/chat/threads';
import type { Page } from '@woolgather/domain/pagination';
import { baseApi } from './baseApi';
import {
  expireLists,
  expireQueries,
  mergeRecords,
  updateRecord,
} from './cache/changes';
import type { Query } from './cache/query';
import { listMessageRemovalChanges } from './chatChanges';
import { updateMembership } from './kalChanges';

const MESSAGE_PAGE_SIZE = 50;

const THREAD_PATHS = { conversation: 'conversations', kal: 'kals' };

interface MessageFilter {
  /** A clue's id, or null for the general messages. */
  stepId?: string | null;
  /** The sequence at which the list starts, if not at the newest message. */
  around?: number;
}

export function queryMessages(
  { kind, id }: ThreadReference,
  { stepId, around }: MessageFilter = {},
): Query<MessagePage> {
  return {
    url: `/${THREAD_PATHS[kind]}/${encodeURIComponent(id)}/messages`,
    params: {
      limit: MESSAGE_PAGE_SIZE,
      around,
      stepId: stepId === null ? GENERAL_TOPIC : stepId,
    },
    kind: 'message',
    subjectId: id,
    match: { threadId: id, ...(stepId !== undefined && { stepId }) },
    isSaved: around === undefined,
  };
}

export function queryConversations(): Query<Page<Conversation>> {
  return { url: '/conversations', kind: 'conversation', isSaved: true };
}

export function queryConversation(id: string): Query<Conversation> {
  return {
    url: `/conversations/${encodeURIComponent(id)}`,
    kind: 'conversation',
    subjectId: id,
    isSaved: true,
  };
}

export function queryUnreadConversations(): Query<UnreadCount> {
  return {
    url: '/conversations/unread-count',
    kind: 'unreadConversations',
  };
}

export const chatEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    deleteMessage: build.mutation<null, Pick<Message, 'id' | 'kalId'>>({
      query: message => ({
        url: `/messages/${message.id}`,
        method: 'DELETE',
        listChanges: () => listMessageRemovalChanges(message),
      }),
    }),
    revealMessage: build.mutation<Message, string>({
      query: id => ({
        url: `/messages/${id}/reveal`,
        method: 'POST',
        isIdempotent: true,
        listChanges: (message: Message) => [
          mergeRecords('message', message),
          mergeRecords('messageQuote', toMessageQuote(message)),
        ],
      }),
    }),
    muteThread: build.mutation<null, { threadId: string; muted: boolean }>({
      query: ({ threadId, muted }) => ({
        url: `/threads/${threadId}/mute`,
        method: 'PUT',
        body: { muted },
        listChanges: () => [
          updateRecord('conversation', threadId, () => ({ muted })),
          updateMembership(threadId, () => ({ muted })),
          expireQueries('unreadConversations'),
        ],
      }),
    }),
    startConversation: build.mutation<Conversation, StartConversationRequest>({
      query: body => ({
        url: '/conversations',
        method: 'POST',
        body,
        isIdempotent: true,
        listChanges: () => [expireLists('conversation')],
      }),
    }),
  }),
});

export const {
  useDeleteMessageMutation,
  useMuteThreadMutation,
  useRevealMessageMutation,
  useStartConversationMutation,
} = chatEndpoints;
