import type { NotificationKind } from '@woolgather/domain/notifications/kinds';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isUserVisible } from '../blocks/visibility.ts';
import { likes } from '../engagement/engagement.table.ts';
import { isMembership } from '../kals/members.queries.ts';
import { kalMembers } from '../kals/members.table.ts';
import { milestoneCheers } from '../kals/milestones.table.ts';
import type { UserSummaryRow } from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { notifications } from './notifications.table.ts';

/** Counting stops here, so that its cost does not grow with a project's likes. */
export const MAX_COUNTED_ACTORS = 101;

export interface ActorGroup {
  count: number;
  latest: UserSummaryRow;
  latestAt: string;
}

type GroupReferences = Record<
  'recipientId' | 'projectId' | 'videoId' | 'milestoneId' | 'kalId',
  SQLWrapper
>;

/**
 * For each kind whose entry groups many actors, a query of `(user_id, acted_at)`. Actors are read from there and not
 * stored, so an unlike, a block or a deleted account corrects the entry without a write.
 */
const ACTION_QUERIES: Partial<
  Record<NotificationKind, (references: GroupReferences) => SQL>
> = {
  like: ({
    projectId,
    videoId,
  }) => sql`select ${likes.userId}, ${likes.createdAt} from ${likes}
    where ${likes.targetId} = coalesce(${projectId}, ${videoId})
      and (${likes.targetType} = 'video') = (${videoId} is not null)`,
  cheer: ({
    milestoneId,
  }) => sql`select ${milestoneCheers.userId}, ${milestoneCheers.createdAt}
    from ${milestoneCheers} where ${milestoneCheers.milestoneId} = ${milestoneId}`,
  finisher: ({
    kalId,
    recipientId,
  }) => sql`select ${kalMembers.userId}, ${kalMembers.completedAt} from ${kalMembers}
    where ${kalMembers.kalId} = ${kalId} and not ${kalMembers.dormant} and ${kalMembers.completedAt} >= (
      select ${kalMembers.joinedAt} from ${kalMembers} where ${isMembership(kalId, recipientId)})`,
};

export function hasActorGroup(kind: NotificationKind): boolean {
  return kind in ACTION_QUERIES;
}

/** Null when the recipient may see none of the actors. */
export function selectActorGroup(
  kind: NotificationKind,
  references: GroupReferences,
  maxCount: number,
): SQL<ActorGroup | null> {
  const { recipientId } = references;
  return sql`(
    select json_build_object(
      'count', count(*), 'latest', (array_agg(actor order by acted_at desc))[1], 'latestAt', max(acted_at))
    from (
      select acted_at,
        json_build_object('id', ${users.id}, 'username', ${users.username}, 'avatarKey', ${users.avatarKey}) as actor
      from (${ACTION_QUERIES[kind]?.(references)}) as actions (user_id, acted_at)
      join ${users} on ${users.id} = actions.user_id
      where ${users.id} <> ${recipientId} and ${isUserVisible(recipientId)}
      order by acted_at desc limit ${sql.raw(String(maxCount))}) as actors
    having count(*) > 0)`;
}

/** The group of the enclosing query's `notifications` row. Null also for a kind that has none. */
export function selectRowActorGroup(maxCount: number): SQL<ActorGroup | null> {
  const branches = (Object.keys(ACTION_QUERIES) as NotificationKind[]).map(
    kind =>
      sql`when ${kind} then ${selectActorGroup(kind, notifications, maxCount)}`,
  );
  return sql`case ${notifications.kind} ${sql.join(branches, sql` `)} end`;
}

export function selectLatestActionTime(group: SQL): SQL {
  return sql`(${group} ->> 'latestAt')::timestamptz`;
}
