import {
  and,
  eq,
  isNotNull,
  isNull,
  not,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { blocks } from '../blocks/blocks.table.ts';
import { isUserVisible } from '../blocks/visibility.ts';
import { messages } from '../chat/messages.table.ts';
import { threadMembers } from '../chat/threads.table.ts';
import { comments } from '../engagement/engagement.table.ts';
import { kals } from '../kals/kals.table.ts';
import { milestones } from '../kals/milestones.table.ts';
import { kalSteps } from '../kals/steps.table.ts';
import { projects } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import { videos } from '../videos/videos.table.ts';
import { selectLatestActionTime, type ActorGroup } from './actor-groups.ts';
import { notifications } from './notifications.table.ts';

/** The reader's id, or the recipient column when reading for many users. */
export type RecipientId = string | SQLWrapper;

/** Computed once for each row, by `selectVisibleNotifications`. */
export const actorGroup = sql<ActorGroup | null>`actor_groups.actor_group`;

/** A group's entry reads as it did before, once the action that raised it is undone. */
export const isUnread = sql`(not ${notifications.read}
  and coalesce(${selectLatestActionTime(actorGroup)} > ${notifications.readThrough}, true))`;

export function selectHappenedAt(group: SQL): SQL<Date> {
  return sql`least(${notifications.createdAt}, ${selectLatestActionTime(group)})`.mapWith(
    notifications.createdAt,
  );
}

/** False once the event has been undone or replaced. A deleted record removes its rows by cascade. */
function isEventCurrent(): SQL {
  return sql`case ${notifications.kind}
    when 'like' then ${actorGroup} is not null
    when 'finisher' then ${actorGroup} is not null
    when 'cheer' then ${actorGroup} is not null and not ${milestones.hidden}
    when 'announcement' then ${kals.announcement} is not null
    when 'clue_corrected' then ${kalSteps.releasesAt} <= ${notifications.createdAt}
    when 'kal_ending' then ${kals.endReminded} and not ${kals.endAnnounced}
      and ${kals.hostId} = ${notifications.recipientId}
    when 'kal_paused' then exists (select from ${blocks}
      where ${blocks.blockerId} = ${notifications.recipientId} and ${blocks.blockedId} = ${kals.hostId})
    when 'clue' then ${kalSteps.releasesAt} <= ${notifications.createdAt}
    when 'kal_started' then ${kals.startsAt} <= ${notifications.createdAt}
    when 'kal_host' then ${kals.hostId} = ${notifications.recipientId}
    else true end`;
}

export function isNotificationVisible(
  recipientId: RecipientId,
): SQL | undefined {
  return and(
    or(isNull(notifications.actorId), isUserVisible(recipientId)),
    or(isNull(notifications.projectId), eq(projects.status, 'published')),
    or(isNull(notifications.videoId), eq(videos.status, 'published')),
    or(
      isNull(notifications.commentId),
      and(
        not(comments.hidden),
        // A reply or a mention can be under the work of a member who is hidden from the recipient.
        sql`exists (select from ${users}
          where ${users.id} = coalesce(${projects.ownerId}, ${videos.ownerId}) and ${isUserVisible(recipientId)})`,
      ),
    ),
    or(isNull(notifications.stepId), not(kalSteps.hidden)),
    or(
      isNull(notifications.messageId),
      and(not(messages.hidden), not(messages.deleted)),
    ),
    or(
      isNull(notifications.kalId),
      eq(notifications.kind, 'kal_paused'),
      and(not(kals.hidden), isNotNull(threadMembers.userId)),
    ),
    isEventCurrent(),
  );
}
