import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../users/users.table.ts';
import { blocks } from './blocks.table.ts';

/** A user id as a value, a column or a prepared statement's placeholder. */
type UserId = string | SQLWrapper;

/** No block exists either way. PostgreSQL hashes the viewer's blocks once, so pass the fixed user as `viewerId`. */
export function isUnblocked(viewerId: UserId, otherUserId: UserId): SQL {
  return sql`${otherUserId} not in (
    select blocked_id from ${blocks} where blocker_id = ${viewerId}
    union all
    select blocker_id from ${blocks} where blocked_id = ${viewerId})`;
}

/** The joined `users` row is neither suspended nor deleted. */
export function isUserActive(): SQL {
  return sql`(not ${users.suspended} and ${users.deletedAt} is null)`;
}

/** The rule under every list, detail and event: the viewer may see the joined `users` row and what that user made. */
export function isUserVisible(viewerId: UserId): SQL {
  return sql`(${isUserActive()} and ${isUnblocked(viewerId, users.id)})`;
}
