import { DIGEST_INTERVAL_MINUTES } from '@woolgather/domain/notifications/kinds';
import { and, ne, sql, type SQL } from 'drizzle-orm';
import { isUserActive, isUserVisible } from '../blocks/visibility.ts';
import type { Transaction } from '../core/database/database.ts';
import { users } from '../users/users.table.ts';
import {
  hasActorGroup,
  selectActorGroup,
  selectLatestActionTime,
} from './actor-groups.ts';
import { getEventKey, type NotificationEvent } from './notification-event.ts';
import { notifications } from './notifications.table.ts';

const MAX_OCCURRENCE_HASHES = 50;
const DIGEST_INTERVAL = sql`make_interval(mins => ${DIGEST_INTERVAL_MINUTES})`;

type RaisedEntry = { recipientId: string; priority: boolean };

function toUuid(id: string | null = null): SQL {
  return sql`${id}::uuid`;
}

/**
 * Creates or raises the event's entry for each user who matches `isRecipient`. An entry that is unread and less than
 * a digest interval old already stands for the event, so it is not written. An entry pushes once an interval at most.
 */
export async function upsertNotifications(
  transaction: Transaction,
  isRecipient: SQL | undefined,
  event: NotificationEvent,
  createdAt: Date,
): Promise<RaisedEntry[]> {
  const { kind, actorId, text, occurrenceId = '' } = event;
  const key = getEventKey(event);
  const time = sql`${createdAt}::timestamptz`;
  const references = {
    recipientId: sql`recipients.id`,
    projectId: toUuid(event.projectId),
    videoId: toUuid(event.videoId),
    milestoneId: toUuid(event.milestoneId),
    kalId: toUuid(event.kalId),
  };
  const storedActorId = toUuid(hasActorGroup(kind) ? null : actorId);
  const isEligible = actorId
    ? and(ne(users.id, actorId), isUserVisible(actorId))
    : isUserActive();
  const occurrenceHash = sql`hashtext(${occurrenceId})`;
  const isRepeat = sql`${occurrenceHash} = any(${notifications.occurrenceHashes})`;
  const needsWrite = sql`${notifications.id} is null or ${notifications.retracted} or (not ${isRepeat} and (
    ${notifications.read} or ${notifications.createdAt} <= ${time} - ${DIGEST_INTERVAL}
    or ${notifications.actorId} <> ${storedActorId}))`;
  const hasUnseenActor = hasActorGroup(kind)
    ? sql`${selectLatestActionTime(selectActorGroup(kind, references, 1))}
        > coalesce(${notifications.readThrough}, '-infinity')`
    : sql`true`;
  const { rows } = await transaction.execute<RaisedEntry>(sql`
    insert into ${notifications} (
      recipient_id, kind, event_key, occurrence_hashes, actor_id, project_id, video_id, milestone_id, kal_id,
      comment_id, gift_send_id, step_id, message_id, draw_id, text, created_at, priority, push_due_at)
    select
      recipients.id, ${kind}, ${key}, array[${occurrenceHash}], ${storedActorId}, ${references.projectId},
      ${references.videoId}, ${references.milestoneId}, ${references.kalId}, ${toUuid(event.commentId)},
      ${toUuid(event.giftSendId)}, ${toUuid(event.stepId)}, ${toUuid(event.messageId)}, ${toUuid(event.drawId)},
      ${text ? JSON.stringify(text) : null}::jsonb, ${time}, recipients.priority,
      case when recipients.priority then ${time} else ${time} + ${DIGEST_INTERVAL} end
    from (
      select ${users.id}, coalesce(${users.premiumUntil} > ${time}, false) as priority
      from ${users} where ${and(isRecipient, isEligible)}) as recipients
    left join ${notifications} on ${notifications.eventKey} = ${key} and ${notifications.recipientId} = recipients.id
    where case when ${needsWrite} then ${hasUnseenActor} end
    on conflict (event_key, recipient_id) do update set
      occurrence_hashes = (excluded.occurrence_hashes || ${notifications.occurrenceHashes})[1:${MAX_OCCURRENCE_HASHES}],
      actor_id = excluded.actor_id, read = false, retracted = false, created_at = excluded.created_at,
      priority = excluded.priority,
      push_due_at = coalesce(${notifications.pushDueAt}, case when not ${isRepeat}
        then greatest(excluded.push_due_at, ${notifications.createdAt} + ${DIGEST_INTERVAL}) end)
    returning recipient_id as "recipientId", priority`);
  return rows;
}
