import type {
  ReportTargetType,
  TargetReference,
} from '@woolgather/domain/moderation/reports';
import {
  and,
  eq,
  inArray,
  isNotNull,
  not,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { ads } from '../ads/ads.table.ts';
import { messages } from '../chat/messages.table.ts';
import type { Executor } from '../core/database/database.ts';
import { comments } from '../engagement/engagement.table.ts';
import { kalDraws } from '../kals/draws.table.ts';
import { kals } from '../kals/kals.table.ts';
import { milestones } from '../kals/milestones.table.ts';
import { kalStepPhotos, kalSteps } from '../kals/steps.table.ts';
import {
  projectPhotos,
  projects,
  projectYarns,
} from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import { videos } from '../videos/videos.table.ts';

/** Where a type of target keeps what a moderator reviews. */
interface TargetColumns {
  id: PgColumn;
  ownerId?: SQLWrapper;
  texts: SQLWrapper[];
  /** A text array of media keys. */
  photoKeys?: SQL;
  videoKey?: PgColumn;
  /** A uuid array. */
  patternFileIds?: SQL;
  /** The conversation or KAL whose members alone can see the target. */
  threadId?: PgColumn;
  /** Holds `published` or `hidden`. A table without it has a boolean column, by default `hidden`. */
  status?: PgColumn;
  hiddenColumnName?: string;
  exists?: SQL;
}

const TARGET_COLUMNS: Record<ReportTargetType, TargetColumns> = {
  user: {
    id: users.id,
    ownerId: users.id,
    texts: [users.username, users.bio],
    photoKeys: sql`array[${users.avatarKey}]`,
  },
  bio: {
    id: users.id,
    ownerId: users.id,
    texts: [users.bio],
    hiddenColumnName: 'bioHidden',
  },
  project: {
    id: projects.id,
    ownerId: projects.ownerId,
    texts: [
      projects.title,
      projects.size,
      projects.gauge,
      projects.patternName,
      projects.patternDesigner,
      projects.patternUrl,
      projects.patternNotes,
      sql`(select string_agg(nullif(trim(name || ' ' || color_name), ''), chr(10) order by position)
        from ${projectYarns} where project_id = ${projects.id})`,
    ],
    photoKeys: sql`array(select key from ${projectPhotos} where project_id = ${projects.id} order by position)`,
    status: projects.status,
  },
  video: {
    id: videos.id,
    ownerId: videos.ownerId,
    texts: [videos.caption],
    videoKey: videos.key,
    status: videos.status,
    exists: isNotNull(videos.key),
  },
  comment: {
    id: comments.id,
    ownerId: comments.authorId,
    texts: [comments.body],
  },
  message: {
    id: messages.id,
    ownerId: messages.senderId,
    texts: [messages.body],
    photoKeys: sql`array[${messages.photoKey}]`,
    threadId: messages.threadId,
    exists: not(messages.deleted),
  },
  kal: {
    id: kals.id,
    ownerId: kals.hostId,
    texts: [
      kals.name,
      kals.description,
      kals.announcement,
      sql`(select string_agg(concat_ws(': ', title, nullif(notes, '')), chr(10) order by date, id)
        from ${kalSteps} where kal_id = ${kals.id} and not ${kalSteps.hidden})`,
      sql`(select string_agg(prize, chr(10) order by created_at) from ${kalDraws} where kal_id = ${kals.id})`,
      sql`${kals.supplies} ->> 'needles'`,
      sql`${kals.supplies} ->> 'notions'`,
      sql`(select string_agg(nullif(yarn ->> 'note', ''), chr(10))
        from jsonb_array_elements(${kals.supplies} -> 'yarns') as yarn)`,
    ],
    photoKeys: sql`${kals.coverKey} || array(select key from ${kalStepPhotos} join ${kalSteps} on ${kalSteps.id} = step_id
      where kal_id = ${kals.id} order by date, step_id, position)`,
    patternFileIds: sql`array(select pattern_file_id from ${kalSteps} where kal_id = ${kals.id} order by date, id)`,
  },
  step: {
    id: kalSteps.id,
    ownerId: sql`(select ${kals.hostId} from ${kals} where ${kals.id} = ${kalSteps.kalId})`,
    texts: [kalSteps.title, kalSteps.notes],
    photoKeys: sql`array(select key from ${kalStepPhotos} where step_id = ${kalSteps.id} order by position)`,
    patternFileIds: sql`array[${kalSteps.patternFileId}]`,
    threadId: kalSteps.kalId,
  },
  milestone: {
    id: milestones.id,
    ownerId: milestones.userId,
    texts: [milestones.note],
    photoKeys: sql`array[${milestones.photoKey}]`,
    threadId: milestones.kalId,
  },
  ad: {
    id: ads.id,
    texts: [ads.sponsor, ads.title, ads.linkUrl],
    photoKeys: sql`array[${ads.imageKey}]`,
  },
};

export interface TargetContent {
  ownerId: string | null;
  text: string;
  photoKeys: string[];
  videoKey: string | null;
  patternFileIds: string[];
  threadId: string | null;
}

function selectOrNull(column: SQLWrapper | undefined): SQL<string | null> {
  return column ? sql`${column}` : sql`null`;
}

/** Ignores visibility, so that hiding, a suspension or a block shields nothing from review. */
export async function findTargetContent(
  executor: Executor,
  { targetType, targetId }: TargetReference,
): Promise<TargetContent | undefined> {
  const columns = TARGET_COLUMNS[targetType];
  const [content] = await executor
    .select({
      ownerId: selectOrNull(columns.ownerId),
      text: sql<string>`array_to_string(array_remove(array[${sql.join(columns.texts, sql`, `)}], ''), chr(10))`,
      photoKeys: sql<
        string[]
      >`array_remove(${columns.photoKeys ?? sql`array[]::text[]`}, null)`,
      videoKey: selectOrNull(columns.videoKey),
      patternFileIds: sql<
        string[]
      >`array_remove(${columns.patternFileIds ?? sql`array[]::uuid[]`}, null)`,
      threadId: selectOrNull(columns.threadId),
    })
    .from(columns.id.table)
    .where(and(eq(columns.id, targetId), columns.exists));
  return content;
}

export async function setTargetHidden(
  executor: Executor,
  { targetType, targetId }: TargetReference,
  hidden: boolean,
): Promise<void> {
  const {
    id,
    status,
    hiddenColumnName = 'hidden',
  } = TARGET_COLUMNS[targetType];
  await executor
    .update(id.table)
    .set(
      status
        ? { status: hidden ? 'hidden' : 'published' }
        : { [hiddenColumnName]: hidden },
    )
    .where(
      and(eq(id, targetId), status && inArray(status, ['published', 'hidden'])),
    );
}
