import type {
  Conversation,
  Message,
  MessagePage,
} from '@woolgather/domain/chat/records';
import { MAX_UNREAD_COUNT } from '@woolgather/domain/chat/threads';
import type { ServerEvents } from '@woolgather/domain/realtime/events';
import {
  addRecord,
  adjustRecord,
  expireQueries,
  removeRecord,
  updateRecord,
} from './cache/changes';
import type { CacheChange, CacheEntry } from './cache/query';
import { isList } from './cache/records';
import { updateMembership } from './kalChanges';

function editHistory(
  threadId: string,
  edit: (page: MessagePage) => Partial<CacheEntry<MessagePage>> | undefined,
): CacheChange {
  return entry => {
    const page =
      entry.kind === 'message' && entry.subjectId === threadId
        ? (entry.result as MessagePage | undefined)
        : undefined;
    const fields = page && edit(page);
    return fields ? { ...entry, ...fields } : entry;
  };
}

/** `lastSequence` marks how far the history is complete, so a gap expires the history instead. */
function advanceSequence({ threadId, sequence }: Message): CacheChange {
  return editHistory(threadId, page => {
    if (sequence === page.lastSequence + 1) {
      return { result: { ...page, lastSequence: sequence } };
    }
    return sequence > page.lastSequence ? { isExpired: true } : undefined;
  });
}

function expireListsWithout(conversationId: string): CacheChange {
  return entry =>
    entry.kind === 'conversation' &&
    isList(entry.result) &&
    !entry.result.items.some(({ id }) => id === conversationId)
      ? { ...entry, isExpired: true }
      : entry;
}

type ThreadCounts = Pick<Conversation, 'lastSequence' | 'unreadCount'>;

/** Undefined for a message that the counts already include. */
function countMessage(
  { lastSequence, unreadCount }: ThreadCounts,
  { sequence, senderId }: Message,
  viewerId: string,
): ThreadCounts | undefined {
  return sequence > lastSequence
    ? {
        lastSequence: sequence,
        unreadCount: Math.min(
          unreadCount + Number(senderId !== viewerId),
          MAX_UNREAD_COUNT,
        ),
      }
    : undefined;
}

/** At most the messages after `sequence` stay unread. The server's event then gives their exact number. */
function getUnreadCountAfter(
  { lastSequence, unreadCount }: ThreadCounts,
  sequence: number,
): number {
  return Math.min(unreadCount, Math.max(lastSequence - sequence, 0));
}

function listConversationChanges(
  message: Message,
  viewerId: string,
): CacheChange[] {
  const { threadId, senderId, body, createdAt } = message;
  return [
    updateRecord('conversation', threadId, conversation => {
      const counts = countMessage(conversation, message, viewerId);
      return counts
        ? {
            ...counts,
            lastMessage: { senderId, body },
            lastMessageAt: createdAt,
          }
        : {};
    }),
    expireListsWithout(threadId),
    ...(senderId === viewerId ? [] : [expireQueries('unreadConversations')]),
  ];
}

export function listMessageChanges(
  message: Message,
  viewerId: string,
): CacheChange[] {
  // The answer to a retried send, whose message has since been deleted.
  if (!message.body && !message.photoUrl && !message.spoiler) {
    return [];
  }
  return [
    addRecord('message', message),
    advanceSequence(message),
    ...(message.kalId
      ? [
          updateMembership(
            message.kalId,
            membership => countMessage(membership, message, viewerId) ?? {},
          ),
        ]
      : listConversationChanges(message, viewerId)),
  ];
}

export function listDeletedMessageChanges(
  { id, threadId, kalId, senderId, sequence }: ServerEvents['message:deleted'],
  viewerId: string,
): CacheChange[] {
  return [
    ...listMessageRemovalChanges({ id, kalId }),
    adjustRecord('kal', threadId, ({ membership }) =>
      membership &&
      senderId !== viewerId &&
      sequence > membership.lastReadSequence &&
      sequence <= membership.lastSequence &&
      membership.unreadCount < MAX_UNREAD_COUNT
        ? {
            membership: {
              ...membership,
              unreadCount: Math.max(membership.unreadCount - 1, 0),
            },
          }
        : {},
    ),
  ];
}

/** Only the server knows a conversation's new last message. */
export function listMessageRemovalChanges({
  id,
  kalId,
}: {
  id: string;
  kalId?: string | null;
}): CacheChange[] {
  return [
    removeRecord(id),
    ...(kalId
      ? []
      : [expireQueries('conversation'), expireQueries('unreadConversations')]),
  ];
}

function advanceReadMark(threadId: string, sequence: number): CacheChange {
  return editHistory(threadId, page =>
    sequence > page.lastReadSequence
      ? { result: { ...page, lastReadSequence: sequence } }
      : undefined,
  );
}

export function listReadMarkChanges({
  threadId,
  sequence,
}: Pick<Message, 'threadId' | 'sequence'>): CacheChange[] {
  return [
    advanceReadMark(threadId, sequence),
    updateRecord('conversation', threadId, conversation => ({
      unreadCount: getUnreadCountAfter(conversation, sequence),
    })),
    updateMembership(threadId, membership => ({
      lastReadSequence: Math.max(membership.lastReadSequence, sequence),
      unreadCount: getUnreadCountAfter(membership, sequence),
    })),
  ];
}

export function listThreadReadChanges({
  kind,
  id,
  sequence,
  unreadCount,
}: ServerEvents['thread:read']): CacheChange[] {
  return [
    advanceReadMark(id, sequence),
    ...(kind === 'kal'
      ? [
          updateMembership(id, () => ({
            lastReadSequence: sequence,
            unreadCount,
          })),
        ]
      : [
          updateRecord('conversation', id, () => ({ unreadCount })),
          expireQueries('unreadConversations'),
        ]),
  ];
}
