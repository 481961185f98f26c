import type {
  Conversation,
  Message,
  MessagePage,
  UnreadCount,
} from '@woolgather/domain/chat/records';
import type { StartConversationRequest } from '@woolgather/domain/chat/requests';
import type { ThreadReference } from '@woolgather/domain/chat/threads';
import type { Page } from '@woolgather/domain/pagination';
import { baseApi } from './baseApi';
import { createPagedQuery, type Cursor } from './pagination';

const MESSAGE_PAGE_SIZE = 50;

const THREAD_PATHS = { conversation: 'conversations', kal: 'kals' };

export const chatEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    listMessages: build.infiniteQuery<MessagePage, ThreadReference, Cursor>({
      ...createPagedQuery<ThreadReference>(({ kind, id }) => ({
        url: `/${THREAD_PATHS[kind]}/${encodeURIComponent(id)}/messages`,
        params: { limit: MESSAGE_PAGE_SIZE },
      })),
      providesTags: (_result, _error, { id }) => [
        { type: 'Messages', id },
        'MemberContent',
      ],
    }),
    deleteMessage: build.mutation<null, Message['id']>({
      query: id => ({ url: `/messages/${id}`, method: 'DELETE' }),
    }),
    markThreadRead: build.mutation<
      null,
      { threadId: string; sequence: number }
    >({
      query: ({ threadId, sequence }) => ({
        url: `/threads/${threadId}/read`,
        method: 'PUT',
        body: { sequence },
      }),
    }),
    muteThread: build.mutation<null, { threadId: string; muted: boolean }>({
      query: ({ threadId, muted }) => ({
        url: `/threads/${threadId}/mute`,
        method: 'PUT',
        body: { muted },
      }),
      invalidatesTags: ['Conversations', 'Threads'],
    }),
    listConversations: build.infiniteQuery<Page<Conversation>, void, Cursor>({
      ...createPagedQuery(() => ({ url: '/conversations' })),
      providesTags: ['Conversations', 'MemberContent'],
    }),
    getConversation: build.query<Conversation, string>({
      query: id => ({ url: `/conversations/${encodeURIComponent(id)}` }),
      providesTags: ['Conversations', 'MemberContent'],
    }),
    countUnreadConversations: build.query<UnreadCount, void>({
      query: () => ({ url: '/conversations/unread-count' }),
      providesTags: ['Conversations', 'MemberContent'],
    }),
    startConversation: build.mutation<Conversation, StartConversationRequest>({
      query: body => ({ url: '/conversations', method: 'POST', body }),
      invalidatesTags: result => (result ? ['Conversations'] : []),
    }),
  }),
});

export const {
  useCountUnreadConversationsQuery,
  useDeleteMessageMutation,
  useGetConversationQuery,
  useListConversationsInfiniteQuery,
  useListMessagesInfiniteQuery,
  useMuteThreadMutation,
  useStartConversationMutation,
} = chatEndpoints;
