import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { isContentVisible } from '../blocks/content-visibility.ts';
import type { Executor } from '../core/database/database.ts';
import type { MediaUrls } from '../core/media-urls.ts';
import { selectLiked } from '../engagement/engagement.queries.ts';
import { toPhoto } from '../media/media-keys.ts';
import { toUserSummary, userSummaryColumns } from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { projects } from './projects.table.ts';

export const storedSummaryColumns = {
  id: projects.id,
  owner: userSummaryColumns,
  title: projects.title,
  craft: projects.craft,
  category: projects.category,
  difficulty: projects.difficulty,
  yarnWeight: projects.yarnWeight,
  needleMm: projects.needleMm,
  totalYards: projects.totalYards,
  palette: projects.palette,
  cover: {
    key: projects.coverKey,
    width: projects.coverWidth,
    height: projects.coverHeight,
  },
  status: projects.status,
  featured: projects.featured,
  curatedScore: projects.curatedScore,
  likeCount: projects.likeCount,
  commentCount: projects.commentCount,
  createdAt: projects.createdAt,
  recolorable: sql<boolean>`${projects.allowsRecolor} and ${projects.maskStatus} = 'ready'`,
};

/** The stored fields that a whole project has and its summary lacks. */
export const projectDetailColumns = {
  audience: projects.audience,
  techniques: projects.techniques,
  size: projects.size,
  gauge: projects.gauge,
  otherNeedlesMm: projects.otherNeedlesMm,
  heldWeight: projects.heldWeight,
  finishedOn: projects.finishedOn,
  patternNotes: projects.patternNotes,
  patternName: projects.patternName,
  patternDesigner: projects.patternDesigner,
  patternUrl: projects.patternUrl,
  allowsRecolor: projects.allowsRecolor,
};

type SummaryColumns = typeof storedSummaryColumns & { liked: SQL<boolean> };

export type ProjectSummaryRow = SelectResultFields<SummaryColumns>;

export type ProjectSummaryQuery = PgSelect<
  'projects',
  SummaryColumns,
  'partial',
  { projects: 'not-null'; users: 'not-null' }
>;

/** Needs the project's owner joined as `users`. */
export function getProjectSummaryColumns(
  viewerId: string | SQLWrapper,
): SummaryColumns {
  return {
    ...storedSummaryColumns,
    liked: selectLiked(viewerId, { type: 'project', id: projects.id }),
  };
}

/** Joins the owner as `users`. The caller adds `isProjectVisible` to its conditions. */
export function selectProjectSummaries(
  executor: Executor,
  viewerId: string | SQLWrapper,
): ProjectSummaryQuery {
  return executor
    .select(getProjectSummaryColumns(viewerId))
    .from(projects)
    .innerJoin(users, eq(users.id, projects.ownerId))
    .$dynamic();
}

/** Needs the project's owner joined as `users`. */
export function isProjectVisible(viewerId: string | SQLWrapper): SQL {
  return isContentVisible(viewerId, projects);
}

export function toProjectSummary(
  row: ProjectSummaryRow,
  mediaUrls: MediaUrls,
): ProjectSummary {
  return {
    id: row.id,
    ownerId: row.owner.id,
    owner: toUserSummary(row.owner, mediaUrls),
    title: row.title,
    craft: row.craft,
    category: row.category,
    difficulty: row.difficulty,
    yarnWeight: row.yarnWeight,
    needleMm: row.needleMm,
    totalYards: row.totalYards,
    palette: row.palette,
    cover: toPhoto(row.cover, mediaUrls),
    status: row.status,
    featured: row.featured,
    curatedScore: row.curatedScore,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    liked: row.liked,
    createdAt: row.createdAt.toISOString(),
    recolorable: row.recolorable,
  };
}
