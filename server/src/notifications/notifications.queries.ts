import { MAX_UNREAD_COUNT } from '@woolgather/domain/chat/threads';
import type {
  NotificationCategory,
  NotificationKind,
} from '@woolgather/domain/notifications/kinds';
import {
  and,
  desc,
  eq,
  inArray,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { messages } from '../chat/messages.table.ts';
import { isThreadMembership } from '../chat/threads.queries.ts';
import { threadMembers } from '../chat/threads.table.ts';
import type { Executor } from '../core/database/database.ts';
import { comments } from '../engagement/engagement.table.ts';
import { giftSends } from '../gifts/gifts.table.ts';
import { kalDraws } from '../kals/draws.table.ts';
import { kals } from '../kals/kals.table.ts';
import { milestones } from '../kals/milestones.table.ts';
import { kalSteps } from '../kals/steps.table.ts';
import { projects } from '../projects/projects.table.ts';
import {
  userSummaryColumns,
  type UserSummaryRow,
} from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { videos } from '../videos/videos.table.ts';
import {
  MAX_COUNTED_ACTORS,
  selectRowActorGroup,
  type ActorGroup,
} from './actor-groups.ts';
import {
  actorGroup,
  isNotificationVisible,
  isUnread,
  selectHappenedAt,
  type RecipientId,
} from './notification-conditions.ts';
import {
  notificationOptOuts,
  notifications,
  type NotificationText,
} from './notifications.table.ts';

/** Has no field for a clue's notes, a milestone's note or photo, or a message about a clue, so it cannot spoil. */
export interface NotificationRow {
  id: string;
  key: string;
  recipientId: string;
  kind: NotificationKind;
  read: boolean;
  createdAt: Date;
  /** Earlier than `createdAt` once the latest action in a group has been undone. */
  happenedAt: Date;
  actor: UserSummaryRow | null;
  actorGroup: ActorGroup | null;
  text: NotificationText | null;
  project: { id: string; title: string } | null;
  video: { id: string; caption: string } | null;
  giftItemId: string | null;
  kal: {
    id: string;
    name: string;
    mystery: boolean;
    announcement: string | null;
    endDate: string;
  } | null;
  hostName: string | null;
  messageBody: string | null;
  draw: { prize: string; winnerId: string | null } | null;
  commentBody: string | null;
  stepTitle: string | null;
  milestonePercent: number | null;
  photoKey: string | null;
  isKalMuted: boolean | null;
}

/** Runs when awaited. `prepare` names the statement, so that each connection plans its many joins only once. */
type NotificationQuery = Promise<NotificationRow[]> &
  SQLWrapper & {
    prepare(name: string): { execute(): Promise<NotificationRow[]> };
  };

/** Newest first. Activity, its count and every push read through this one rule. */
export function selectVisibleNotifications(
  executor: Executor,
  recipientId: RecipientId,
  condition: SQL | undefined,
  limit: number,
  maxActorCount: number = MAX_COUNTED_ACTORS,
): NotificationQuery {
  return executor
    .select({
      id: notifications.id,
      key: notifications.eventKey,
      recipientId: notifications.recipientId,
      kind: notifications.kind,
      read: sql<boolean>`not ${isUnread}`,
      createdAt: notifications.createdAt,
      happenedAt: selectHappenedAt(actorGroup),
      actor: userSummaryColumns,
      actorGroup,
      text: notifications.text,
      project: { id: projects.id, title: projects.title },
      video: { id: videos.id, caption: videos.caption },
      giftItemId: giftSends.giftItemId,
      kal: {
        id: kals.id,
        name: kals.name,
        mystery: kals.mystery,
        announcement: kals.announcement,
        endDate: kals.endDate,
      },
      hostName: sql<
        string | null
      >`(select ${users.username} from ${users} where ${users.id} = ${kals.hostId})`,
      messageBody: sql<
        string | null
      >`case when ${messages.stepId} is null or not ${kals.mystery} then ${messages.body} end`,
      draw: { prize: kalDraws.prize, winnerId: kalDraws.winnerId },
      commentBody: comments.body,
      stepTitle: kalSteps.title,
      milestonePercent: milestones.percent,
      photoKey: sql<
        string | null
      >`coalesce(${projects.coverKey}, ${videos.key}, ${kals.coverKey})`,
      isKalMuted: threadMembers.muted,
    })
    .from(notifications)
    .crossJoinLateral(
      // Without the offset, PostgreSQL would inline the subquery and run it for each use.
      sql`(select ${selectRowActorGroup(maxActorCount)} as actor_group offset 0) as actor_groups`,
    )
    .leftJoin(users, eq(users.id, notifications.actorId))
    .leftJoin(projects, eq(projects.id, notifications.projectId))
    .leftJoin(videos, eq(videos.id, notifications.videoId))
    .leftJoin(giftSends, eq(giftSends.id, notifications.giftSendId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .leftJoin(kals, eq(kals.id, notifications.kalId))
    .leftJoin(kalSteps, eq(kalSteps.id, notifications.stepId))
    .leftJoin(milestones, eq(milestones.id, notifications.milestoneId))
    .leftJoin(messages, eq(messages.id, notifications.messageId))
    .leftJoin(kalDraws, eq(kalDraws.id, notifications.drawId))
    .leftJoin(
      threadMembers,
      isThreadMembership(notifications.kalId, recipientId),
    )
    .where(
      and(
        eq(notifications.recipientId, recipientId),
        condition,
        isNotificationVisible(recipientId),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit);
}

export async function listUnreadRecipientIds(
  executor: Executor,
  key: string,
): Promise<string[]> {
  const entries = selectVisibleNotifications(
    executor,
    notifications.recipientId,
    and(eq(notifications.eventKey, key), isUnread),
    Number.MAX_SAFE_INTEGER,
    1,
  );
  const { rows } = await executor.execute<{ id: string }>(
    sql`select recipient_id as id from ${entries} as entries`,
  );
  return rows.map(row => row.id);
}

export async function listUnreadKeys(
  executor: Executor,
  userId: string,
): Promise<string[]> {
  const rows = await selectVisibleNotifications(
    executor,
    userId,
    isUnread,
    MAX_UNREAD_COUNT,
    1,
  )
    .prepare('notifications_unread')
    .execute();
  return rows.map(row => row.key);
}

export function listOptOuts(
  executor: Executor,
  userIds: string[],
): Promise<{ userId: string; category: NotificationCategory }[]> {
  return executor
    .select()
    .from(notificationOptOuts)
    .where(inArray(notificationOptOuts.userId, userIds));
}
