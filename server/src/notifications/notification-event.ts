import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import type { NotificationKind } from '@woolgather/domain/notifications/kinds';
import type { NotificationText } from './notifications.table.ts';

/** From the most specific to the least. The first that an event has is its subject. */
const SUBJECT_FIELDS = [
  'noticeId',
  'commentId',
  'giftSendId',
  'messageId',
  'drawId',
  'milestoneId',
  'stepId',
  'kalId',
  'projectId',
  'videoId',
  'actorId',
] as const;

export interface NotificationEvent {
  kind: NotificationKind;
  /** Is never notified, and nor is anyone with a block to or from them. */
  actorId?: string | null;
  projectId?: string;
  videoId?: string;
  giftSendId?: string;
  commentId?: string;
  kalId?: string;
  stepId?: string;
  milestoneId?: string;
  messageId?: string;
  drawId?: string;
  /** A notice has no reference. It has this id, and its own `text`. */
  noticeId?: string;
  text?: NotificationText;
  /** Tells apart events of one kind and subject. An event whose `occurrenceId` has been seen is a repeat. */
  occurrenceId?: string;
}

/** The events of one kind and subject share a key, and so one entry in a member's Activity. */
export function getEventKey(event: NotificationEvent): string {
  return `${event.kind}:${SUBJECT_FIELDS.map(field => event[field]).find(Boolean)}`;
}

export function getTargetReference({
  type,
  id,
}: EngagementTarget): Pick<NotificationEvent, 'projectId' | 'videoId'> {
  return type === 'project' ? { projectId: id } : { videoId: id };
}
