import type { Message, MessagePage } from '@woolgather/domain/chat/records';
import {
  addRecord,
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

function listConversationChanges(
  { threadId, senderId, body, createdAt }: Message,
  viewerId: string,
): CacheChange[] {
  const isIncoming = senderId !== viewerId;
  return [
    updateRecord('conversation', threadId, ({ lastMessageAt, unreadCount }) =>
      createdAt > lastMessageAt
        ? {
            lastMessage: { senderId, body },
            lastMessageAt: createdAt,
            unreadCount: unreadCount + Number(isIncoming),
          }
        : {},
    ),
    expireListsWithout(threadId),
    ...(isIncoming ? [expireQueries('unreadConversations')] : []),
  ];
}

export function listMessageChanges(
  message: Message,
  viewerId: string,
): CacheChange[] {
  if (!message.body) {
    return [];
  }
  return [
    addRecord('message', message),
    advanceSequence(message),
    ...(message.kalId
      ? [expireQueries('kal')]
      : listConversationChanges(message, viewerId)),
  ];
}

export function listDeletedMessageChanges({
  id,
  threadId,
}: Pick<Message, 'id' | 'threadId'>): CacheChange[] {
  return [
    removeRecord(id),
    expireQueries('conversation'),
    expireQueries('unreadConversations'),
    expireQueries('kal', threadId),
  ];
}

/** For a mark at the thread's last message. */
export function listReadMarkChanges(
  threadId: string,
  sequence: number,
): CacheChange[] {
  return [
    editHistory(threadId, page =>
      sequence > page.lastReadSequence
        ? { result: { ...page, lastReadSequence: sequence } }
        : undefined,
    ),
    updateRecord('conversation', threadId, () => ({ unreadCount: 0 })),
    updateMembership(threadId, () => ({ unreadCount: 0 })),
  ];
}
