import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isUserVisible } from '../blocks/visibility.ts';
import { users } from '../users/users.table.ts';
import { follows } from './follows.table.ts';

/** For each list, the column of the user whose list it is, and the column of the users in it. */
export const FOLLOW_LISTS = {
  followers: { ownerId: follows.followedId, listedId: follows.followerId },
  following: { ownerId: follows.followerId, listedId: follows.followedId },
};
export type FollowListName = keyof typeof FOLLOW_LISTS;

export function isFollow(
  followerId: string,
  followedId: string | SQLWrapper,
): SQL | undefined {
  return and(
    eq(follows.followerId, followerId),
    eq(follows.followedId, followedId),
  );
}

export function isFollowedBy(
  followerId: string,
  userId: SQLWrapper,
): SQL<boolean> {
  return sql`exists (select from ${follows} where ${isFollow(followerId, userId)})`;
}

/** Counts the users in a list that the viewer may see. */
export function selectFollowCount(
  viewerId: string,
  userId: string,
  listName: FollowListName,
): SQL<number> {
  const { ownerId, listedId } = FOLLOW_LISTS[listName];
  return sql`(
    select count(*)::integer from ${follows} join ${users} on ${eq(users.id, listedId)}
    where ${and(eq(ownerId, userId), isUserVisible(viewerId))})`;
}
