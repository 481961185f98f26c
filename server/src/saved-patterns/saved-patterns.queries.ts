import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { isContentVisibleOrOwn } from '../blocks/content-visibility.ts';
import { isUnblocked } from '../blocks/visibility.ts';
import type { Executor } from '../core/database/database.ts';
import { isHidingAction } from '../moderation/moderation.queries.ts';
import {
  moderationActions,
  moderationCases,
} from '../moderation/moderation.table.ts';
import {
  projectPhotos,
  projects,
  projectYarns,
} from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';

/** Empty for a project last saved by release 1.0.0, so that its saved copies stay current. */
const OPTIONAL_DETAILS = sql`case when ${projects.publishedAt} is null then '' else row(
  ${projects.category}, ${projects.audience}, ${projects.techniques}, ${projects.size}, ${projects.gauge},
  ${projects.otherNeedlesMm}, ${projects.heldWeight}, ${projects.finishedOn},
  array(
    select ${projectYarns.heldTogether} from ${projectYarns}
    where ${projectYarns.projectId} = ${projects.id}
    order by ${projectYarns.position})
)::text end`;

/** A digest of everything that the maker can edit. */
const REVISION = sql<string>`md5(row(
  ${projects.title}, ${projects.craft}, ${projects.difficulty}, ${projects.needleMm},
  ${projects.patternName}, ${projects.patternDesigner}, ${projects.patternUrl}, ${projects.patternNotes},
  array(
    select ${projectPhotos.key} from ${projectPhotos}
    where ${projectPhotos.projectId} = ${projects.id}
    order by ${projectPhotos.position}),
  array(
    select row(
      ${projectYarns.weight}, ${projectYarns.yardsNeeded}, ${projectYarns.fiber},
      ${projectYarns.name}, ${projectYarns.colorHex}, ${projectYarns.colorName})
    from ${projectYarns}
    where ${projectYarns.projectId} = ${projects.id}
    order by ${projectYarns.position})
)::text || ${OPTIONAL_DETAILS})`;

/** Returns the revision of each project among `projectIds` that the viewer may see. */
export async function getRevisions(
  executor: Executor,
  viewerId: string,
  projectIds: string[],
): Promise<Map<string, string>> {
  const rows = await executor
    .select({ id: projects.id, revision: REVISION })
    .from(projects)
    .innerJoin(users, eq(users.id, projects.ownerId))
    .where(
      and(
        inArray(projects.id, projectIds),
        isContentVisibleOrOwn(viewerId, projects),
      ),
    );
  return new Map(rows.map(row => [row.id, row.revision]));
}

/** Returns those of `projectIds` that a moderator hid or suspended the maker for, even if they were deleted since. */
export async function findModeratedProjectIds(
  executor: Executor,
  projectIds: string[],
): Promise<Set<string>> {
  const rows = await executor
    .select({ id: moderationCases.targetId })
    .from(moderationCases)
    .innerJoin(
      moderationActions,
      eq(moderationActions.caseId, moderationCases.id),
    )
    .where(
      and(
        inArray(moderationCases.targetId, projectIds),
        eq(moderationCases.targetType, 'project'),
        isHidingAction(),
      ),
    );
  return new Set(rows.map(row => row.id));
}

/** Returns those of `userIds` with a block to or from the viewer. */
export async function findBlockedUserIds(
  executor: Executor,
  viewerId: string,
  userIds: string[],
): Promise<Set<string>> {
  const rows = await executor
    .select({ id: users.id })
    .from(users)
    .where(
      and(inArray(users.id, userIds), not(isUnblocked(viewerId, users.id))),
    );
  return new Set(rows.map(row => row.id));
}
