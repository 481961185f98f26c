import type {
  NotificationCategory,
  NotificationKind,
} from '@woolgather/domain/notifications/kinds';
import {
  and,
  desc,
  eq,
  inArray,
  isNotNull,
  isNull,
  not,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { isUserVisible } from '../blocks/visibility.ts';
import { isThreadMembership } from '../chat/threads.queries.ts';
import { threadMembers } from '../chat/threads.table.ts';
import type { Executor } from '../core/database/database.ts';
import { comments, likes } from '../engagement/engagement.table.ts';
import { giftSends } from '../gifts/gifts.table.ts';
import { kals } from '../kals/kals.table.ts';
import { kalMembers } from '../kals/members.table.ts';
import { milestoneCheers, milestones } from '../kals/milestones.table.ts';
import { kalSteps } from '../kals/steps.table.ts';
import { projects } from '../projects/projects.table.ts';
import {
  userSummaryColumns,
  type UserSummaryRow,
} from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { videos } from '../videos/videos.table.ts';
import { notificationOptOuts, notifications } from './notifications.table.ts';

/** Has no field for a clue's notes or a milestone's note or photo, so a notification cannot reveal a spoiler. */
export interface NotificationRow {
  id: string;
  recipientId: string;
  kind: NotificationKind;
  read: boolean;
  createdAt: Date;
  actor: UserSummaryRow | null;
  project: { id: string; title: string } | null;
  video: { id: string; caption: string } | null;
  giftItemId: string | null;
  kal: {
    id: string;
    name: string;
    mystery: boolean;
    announcement: string | null;
  } | null;
  commentBody: string | null;
  stepTitle: string | null;
  milestonePercent: number | null;
  photoKey: string | null;
  isKalMuted: boolean | null;
}

/** Runs when awaited. `prepare` names the statement, so that each connection plans its nine tables only once. */
type NotificationQuery = Promise<NotificationRow[]> & {
  prepare(name: string): { execute(): Promise<NotificationRow[]> };
};

/** The reader's id, or the recipient column when reading for many users. */
type RecipientId = string | SQLWrapper;

/** False once the event has been undone or replaced. A deleted record removes its rows by cascade. */
function isEventCurrent(): SQL {
  const { actorId, projectId, videoId } = notifications;
  return sql`case ${notifications.kind}
    when 'like' then exists (select from ${likes}
      where ${likes.targetId} = coalesce(${projectId}, ${videoId})
        and (${likes.targetType} = 'video') = (${videoId} is not null)
        and ${likes.userId} = ${actorId})
    when 'comment' then not ${comments.hidden}
    when 'cheer' then not ${milestones.hidden} and exists (select from ${milestoneCheers}
      where ${milestoneCheers.milestoneId} = ${milestones.id} and ${milestoneCheers.userId} = ${actorId})
    when 'finisher' then exists (select from ${kalMembers}
      where ${kalMembers.kalId} = ${kals.id} and ${kalMembers.userId} = ${actorId}
        and ${kalMembers.completedAt} is not null)
    when 'announcement' then ${kals.announcement} is not null and ${kals.announcedAt} <= ${notifications.createdAt}
    when 'clue' then ${kalSteps.releasesAt} <= ${notifications.createdAt}
    when 'kal_started' then ${kals.startsAt} <= ${notifications.createdAt}
    when 'kal_host' then ${kals.hostId} = ${notifications.recipientId}
    else true end`;
}

function isNotificationVisible(recipientId: RecipientId): SQL | undefined {
  return and(
    or(isNull(notifications.actorId), isUserVisible(recipientId)),
    or(isNull(notifications.projectId), eq(projects.status, 'published')),
    or(isNull(notifications.videoId), eq(videos.status, 'published')),
    or(
      isNull(notifications.kalId),
      and(not(kals.hidden), isNotNull(threadMembers.userId)),
    ),
    isEventCurrent(),
  );
}

/** Newest first. Activity, its count and every push read through this one rule. */
export function selectVisibleNotifications(
  executor: Executor,
  recipientId: RecipientId,
  condition: SQL | undefined,
  limit: number,
): NotificationQuery {
  return executor
    .select({
      id: notifications.id,
      recipientId: notifications.recipientId,
      kind: notifications.kind,
      read: notifications.read,
      createdAt: notifications.createdAt,
      actor: userSummaryColumns,
      project: { id: projects.id, title: projects.title },
      video: { id: videos.id, caption: videos.caption },
      giftItemId: giftSends.giftItemId,
      kal: {
        id: kals.id,
        name: kals.name,
        mystery: kals.mystery,
        announcement: kals.announcement,
      },
      commentBody: comments.body,
      stepTitle: kalSteps.title,
      milestonePercent: milestones.percent,
      photoKey: sql<
        string | null
      >`coalesce(${projects.coverKey}, ${videos.key}, ${kals.coverKey})`,
      isKalMuted: threadMembers.muted,
    })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.actorId))
    .leftJoin(projects, eq(projects.id, notifications.projectId))
    .leftJoin(videos, eq(videos.id, notifications.videoId))
    .leftJoin(giftSends, eq(giftSends.id, notifications.giftSendId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .leftJoin(kals, eq(kals.id, notifications.kalId))
    .leftJoin(kalSteps, eq(kalSteps.id, notifications.stepId))
    .leftJoin(milestones, eq(milestones.id, notifications.milestoneId))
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

export function listOptOuts(
  executor: Executor,
  userIds: string[],
): Promise<{ userId: string; category: NotificationCategory }[]> {
  return executor
    .select()
    .from(notificationOptOuts)
    .where(inArray(notificationOptOuts.userId, userIds));
}
