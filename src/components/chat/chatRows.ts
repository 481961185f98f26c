import type { Message } from '@woolgather/domain/chat/records';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import type { OutgoingMessage } from '../../services/chatWrites';
import type { Write } from '../../services/writes';

const MAX_GROUP_GAP_MINUTES = 5;

export type ChatMessage =
  Message | (Write<'message'> & OutgoingMessage & { thumbUrl?: undefined });

export interface ChatRow {
  message: ChatMessage;
  isOwn: boolean;
  startsDay: boolean;
  startsUnread: boolean;
  /** A group is a run of messages by one sender on one topic, close in time. It shows the sender and the time once. */
  startsGroup: boolean;
  endsGroup: boolean;
}

interface ChatRowSources {
  /** Newest first. */
  history: readonly Message[];
  outbox: readonly Write<'message'>[];
  viewerId: string;
  firstUnreadId?: string;
}

/** Returns the history oldest first, followed by the messages that are not yet stored. */
export function buildChatRows({
  history,
  outbox,
  viewerId,
  firstUnreadId,
}: ChatRowSources): ChatRow[] {
  const messages: ChatMessage[] = [
    ...[...history].reverse(),
    ...outbox
      .filter(({ id }) => !history.some(message => message.id === id))
      .map(write => ({ ...write, ...write.payload })),
  ];
  const getSenderId = (message: ChatMessage) =>
    message.status === 'sent' ? message.senderId : viewerId;
  const times = messages.map(message => Date.parse(message.createdAt));

  const rows = messages.map((message, index) => {
    const startsDay = index === 0 || !isSameDay(times[index - 1], times[index]);
    const startsUnread = message.id === firstUnreadId;
    const startsGroup =
      startsDay ||
      startsUnread ||
      getSenderId(messages[index - 1]) !== getSenderId(message) ||
      (messages[index - 1].stepId ?? null) !== (message.stepId ?? null) ||
      differenceInMinutes(times[index], times[index - 1]) >=
        MAX_GROUP_GAP_MINUTES;
    return {
      message,
      isOwn: getSenderId(message) === viewerId,
      startsDay,
      startsUnread,
      startsGroup,
    };
  });
  return rows.map((row, index) => ({
    ...row,
    endsGroup: rows[index + 1]?.startsGroup ?? true,
  }));
}
