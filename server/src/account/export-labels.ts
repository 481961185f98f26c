import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { isContentVisibleOrOwn } from '../blocks/content-visibility.ts';
import { isPeer } from '../conversations/conversations.queries.ts';
import { conversations } from '../conversations/conversations.table.ts';
import { kals } from '../kals/kals.table.ts';
import { milestones } from '../kals/milestones.table.ts';
import { moderationCases } from '../moderation/moderation.table.ts';
import { projects } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import { videos } from '../videos/videos.table.ts';

type LabelSelector = (id: SQLWrapper, userId: string) => SQL;

function selectColumn(column: PgColumn, condition: SQL): SQL {
  return sql`(select ${column} from ${column.table} where ${condition})`;
}

function selectContentTitle(
  table: typeof projects | typeof videos,
  title: PgColumn,
): LabelSelector {
  return (
    id,
    userId,
  ) => sql`(select ${title} from ${table} join ${users} on ${users.id} = ${table.ownerId}
    where ${table.id} = ${id} and ${isContentVisibleOrOwn(userId, table)})`;
}

const selectProjectTitle = selectContentTitle(projects, projects.title);
const selectVideoCaption = selectContentTitle(videos, videos.caption);

const selectUsername = (id: SQLWrapper): SQL =>
  selectColumn(
    users.username,
    sql`${users.id} = ${id} and ${users.deletedAt} is null`,
  );

const selectKalName: LabelSelector = (id, userId) =>
  selectColumn(
    kals.name,
    sql`${kals.id} = ${id} and (not ${kals.hidden} or ${kals.hostId} = ${userId})`,
  );

/** The names and titles that are exported beside an id, by the id's field. One that the user may not see is null. */
export const LABELS_BY_FIELD: Record<string, Record<string, LabelSelector>> = {
  projectId: { projectTitle: selectProjectTitle },
  sourceProjectId: { sourceProjectTitle: selectProjectTitle },
  publishedProjectId: { publishedProjectTitle: selectProjectTitle },
  videoId: {
    videoCaption: selectVideoCaption,
    videoMakerUsername: id =>
      selectUsername(selectColumn(videos.ownerId, eq(videos.id, id))),
  },
  targetId: {
    targetTitle: (id, userId) =>
      sql`coalesce(${selectProjectTitle(id, userId)}, ${selectVideoCaption(id, userId)})`,
  },
  kalId: { kalName: selectKalName },
  milestoneId: {
    kalName: (id, userId) =>
      selectKalName(
        selectColumn(milestones.kalId, eq(milestones.id, id)),
        userId,
      ),
    username: id =>
      selectUsername(selectColumn(milestones.userId, eq(milestones.id, id))),
  },
  threadId: {
    threadName: (id, userId) => sql`coalesce(${selectKalName(id, userId)},
      (select ${users.username} from ${conversations} join ${users} on ${isPeer(userId)} where ${conversations.id} = ${id}))`,
  },
  blockedId: { blockedUsername: selectUsername },
  followedId: { followedUsername: selectUsername },
  caseId: {
    targetType: id =>
      selectColumn(moderationCases.targetType, eq(moderationCases.id, id)),
    reportedUsername: id =>
      selectUsername(
        selectColumn(moderationCases.ownerId, eq(moderationCases.id, id)),
      ),
  },
};
