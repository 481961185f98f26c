import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import { follows } from '../follows/follows.table.ts';
import { projects } from '../projects/projects.table.ts';

/** Up to this many projects are faster to test one by one than to look up in the inverted index. */
const MAX_TESTED_PROJECTS = 3000;

/** IS TRUE makes PostgreSQL hash the viewer's follows once, instead of joining them. */
export function isOwnerFollowed(viewerId: string): SQL {
  return sql`(${projects.ownerId} in (select followed_id from ${follows} where follower_id = ${viewerId})) is true`;
}

/** OFFSET 0 keeps the plan to one lookup in the owner index for each followed user. */
function selectFollowedProjectIds(viewerId: string, condition: SQL): SQL {
  return sql`
    select owned.id from ${follows},
      lateral (select id from ${projects} where owner_id = followed_id and ${condition} offset 0) as owned
    where follower_id = ${viewerId}`;
}

/** Looks up the projects that followed users listed between the two times. */
export function isFoundByFollows(
  viewerId: string,
  earliestMs: number,
  latestMs: number,
): SQL {
  const [earliest, latest] = [earliestMs, latestMs].map(time =>
    new Date(time).toISOString(),
  );
  const isInPeriod = sql`${projects.createdAt} between ${earliest} and ${latest}`;
  return sql`${projects.id} = any(array(${selectFollowedProjectIds(viewerId, isInPeriod)}))`;
}

export async function hasFewFollowedProjects(
  executor: Executor,
  viewerId: string,
): Promise<boolean> {
  const { rows } = await executor.execute(
    sql`${selectFollowedProjectIds(viewerId, sql`true`)} offset ${MAX_TESTED_PROJECTS} limit 1`,
  );
  return rows.length === 0;
}
