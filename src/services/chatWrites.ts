import type { Message } from '@woolgather/domain/chat/records';
import type { ThreadReference } from '@woolgather/domain/chat/threads';
import { t } from '../i18n';
import { adjustRecord, expireQueries } from './cache/changes';
import { SINGLETON_ID } from './cache/recordKinds';
import { listMessageChanges, listReadMarkChanges } from './chatChanges';
import type { WriteDefinition } from './writeDefinition';

export interface OutgoingMessage {
  thread: ThreadReference;
  body: string;
}

export function getMessageQueueId(threadId: string): string {
  return `messages:${threadId}`;
}

export const messageWrite: WriteDefinition<OutgoingMessage, Message> = {
  getQueueId: ({ thread }) => getMessageQueueId(thread.id),
  send: ({ id, payload: { thread, ...fields } }, { realtime }) =>
    realtime.sendMessage(
      thread.kind === 'kal'
        ? { ...fields, id, kalId: thread.id }
        : { ...fields, id, conversationId: thread.id },
    ),
  listChanges: message => listMessageChanges(message, message.senderId),
  listRefusalChanges: (_failure, { thread }) => [
    expireQueries(thread.kind, thread.id),
  ],
  createdKind: 'message',
  timeoutMs: 30_000,
  describe: ({ body }) => ({ title: t('Your message'), text: body }),
  isSilent: true,
};

export interface ReadMark {
  threadId: string;
  sequence: number;
  /** The thread counted toward the unread conversations until this mark. */
  wasCounted: boolean;
}

export const threadReadWrite: WriteDefinition<ReadMark> = {
  getQueueId: ({ threadId }) => `readMarks:${threadId}`,
  send: ({ payload: { threadId, sequence } }, { api }) =>
    api.request({
      url: `/threads/${threadId}/read`,
      method: 'PUT',
      body: { sequence },
    }),
  listPendingChanges: ({ payload: { threadId, sequence, wasCounted } }) => [
    ...listReadMarkChanges(threadId, sequence),
    adjustRecord('unreadConversations', SINGLETON_ID, ({ unreadCount }) => ({
      unreadCount: Math.max(unreadCount - Number(wasCounted), 0),
    })),
  ],
  listChanges: (_result, { threadId, sequence, wasCounted }) => [
    ...listReadMarkChanges(threadId, sequence),
    ...(wasCounted ? [expireQueries('unreadConversations')] : []),
  ],
  mergePayloads: (earlier, later) => ({
    ...later,
    wasCounted: earlier.wasCounted || later.wasCounted,
  }),
  listRefusalChanges: (_failure, { threadId, sequence }) =>
    listReadMarkChanges(threadId, sequence),
  isSilent: true,
};
