import type {
  EngagementTarget,
  EngagementTargetType,
} from '@woolgather/domain/engagement/targets';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isUserVisible } from '../blocks/visibility.ts';
import type { Transaction } from '../core/database/database.ts';
import { users } from '../users/users.table.ts';
import { comments, likes } from './engagement.table.ts';

interface TargetReference {
  type: EngagementTargetType;
  id: string | SQLWrapper;
}

export function hasTarget(
  table: typeof likes | typeof comments,
  { type, id }: TargetReference,
): SQL {
  return sql`(${table.targetId} = ${id} and ${table.targetType} = ${type})`;
}

/** Needs the comment's author joined as `users`. */
export function isCommentVisible(viewerId: string | SQLWrapper): SQL {
  return sql`(${isUserVisible(viewerId)} and (not ${comments.hidden} or ${comments.authorId} = ${viewerId}))`;
}

export function selectLiked(
  viewerId: string | SQLWrapper,
  target: TargetReference,
): SQL<boolean> {
  // PostgreSQL may answer an EXISTS by reading all of the viewer's likes. A scalar subquery is always one lookup.
  return sql`(select true from ${likes} where ${hasTarget(likes, target)} and ${likes.userId} = ${viewerId}) is not null`;
}

/** Counts the comments that the viewer's list shows. The stored counter includes hidden and blocked ones. */
export function selectVisibleCommentCount(
  viewerId: string | SQLWrapper,
  target: TargetReference,
): SQL<number> {
  return sql`(
    select count(*)::int from ${comments} join ${users} on ${users.id} = ${comments.authorId}
    where ${hasTarget(comments, target)} and ${isCommentVisible(viewerId)})`;
}

/** Call it after deleting the target's row: likes and comments have no foreign key to it. */
export async function deleteEngagement(
  transaction: Transaction,
  target: EngagementTarget,
): Promise<void> {
  await transaction.delete(likes).where(hasTarget(likes, target));
  await transaction.delete(comments).where(hasTarget(comments, target));
}
