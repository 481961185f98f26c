import type { Message, MessageQuote } from '@woolgather/domain/chat/records';
import type { SendMessageRequest } from '@woolgather/domain/chat/requests';
import type { ThreadReference } from '@woolgather/domain/chat/threads';
import { t } from '../i18n';
import { expireQueries } from './cache/changes';
import { listMessageChanges, listReadMarkChanges } from './chatChanges';
import type { WriteDefinition } from './writeDefinition';

export interface OutgoingMessage extends Pick<
  SendMessageRequest,
  'body' | 'photoUrl' | 'replyToId' | 'stepId'
> {
  thread: ThreadReference;
  /** Shown until the message is sent. */
  replyTo?: MessageQuote;
}

export function getMessageQueueId(threadId: string): string {
  return `messages:${threadId}`;
}

export const messageWrite: WriteDefinition<OutgoingMessage, Message> = {
  getQueueId: ({ thread }) => getMessageQueueId(thread.id),
  send: (
    { id, payload: { thread, replyTo: _replyTo, ...fields } },
    { realtime },
  ) =>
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
}

export const threadReadWrite: WriteDefinition<ReadMark> = {
  getQueueId: ({ threadId }) => `readMarks:${threadId}`,
  send: ({ payload: { threadId, sequence } }, { api }) =>
    api.request({
      url: `/threads/${threadId}/read`,
      method: 'PUT',
      body: { sequence },
    }),
  listPendingChanges: ({ payload }) => listReadMarkChanges(payload),
  listChanges: (_result, mark) => listReadMarkChanges(mark),
  mergePayloads: (_earlier, later) => later,
  listRefusalChanges: (_failure, mark) => listReadMarkChanges(mark),
  isSilent: true,
};
