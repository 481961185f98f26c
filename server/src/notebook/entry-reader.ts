import { Injectable } from '@nestjs/common';
import {
  entryStatusSchema,
  type EntryCounts,
  type NotebookEntry,
} from '@woolgather/domain/notebook/records';
import type { EntryQuery } from '@woolgather/domain/notebook/requests';
import type { Page } from '@woolgather/domain/pagination';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import {
  numberSchema,
  uuidSchema,
} from '@woolgather/domain/validation/scalars';
import { defineObject } from '@woolgather/domain/validation/schema';
import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { Database, type Executor } from '../core/database/database.ts';
import { buildPage, decodeCursor } from '../core/database/pagination.ts';
import { matchesQuery } from '../core/database/text-search.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { toPhoto, type StoredPhoto } from '../media/media-keys.ts';
import { uploads } from '../media/uploads.table.ts';
import {
  isProjectVisible,
  selectProjectSummaries,
  toProjectSummary,
} from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';
import {
  entryContentColumns,
  EntryNotFoundError,
  isOwnEntry,
  toEntryContent,
} from './entry-rows.ts';
import { notebookEntries, notebookNotes } from './notebook.table.ts';

const LATEST_PHOTO = sql`
  select json_build_object('key', ${uploads.key}, 'width', ${uploads.width}, 'height', ${uploads.height})
  from ${notebookNotes} join ${uploads} on ${uploads.key} = ${notebookNotes.photoKey}
  where ${notebookNotes.entryId} = ${notebookEntries.id}
  order by ${notebookNotes.createdAt} desc, ${notebookNotes.id} desc
  limit 1`;

const entryColumns = {
  id: notebookEntries.id,
  content: entryContentColumns,
  photo: sql<StoredPhoto | null>`(${LATEST_PHOTO})`,
  publishedProjectId: notebookEntries.publishedProjectId,
  revision: notebookEntries.revision,
  recentChangeIds: notebookEntries.recentChangeIds,
  sortKey: notebookEntries.sortKey,
  createdAt: notebookEntries.createdAt,
};

type SelectedEntry = SelectResultFields<typeof entryColumns>;

const LIST_ORDER = [
  notebookEntries.status,
  notebookEntries.sortKey,
  notebookEntries.id,
];

const positionSchema = defineObject({
  status: entryStatusSchema,
  sortKey: numberSchema,
  id: uuidSchema,
});

function followsCursor(cursor: string): SQL {
  const { status, sortKey, id } = decodeCursor(cursor, positionSchema);
  return sql`(${sql.join(LIST_ORDER, sql`, `)}) > (${status}, ${sortKey}, ${id})`;
}

@Injectable()
export class EntryReader {
  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
  ) {}

  async listEntries(
    ownerId: string,
    { status, q, cursor, limit }: EntryQuery,
  ): Promise<Page<NotebookEntry>> {
    const rows = await this.database
      .select(entryColumns)
      .from(notebookEntries)
      .where(
        and(
          eq(notebookEntries.ownerId, ownerId),
          status && inArray(notebookEntries.status, status),
          q ? matchesQuery(notebookEntries.searchText, q) : undefined,
          cursor ? followsCursor(cursor) : undefined,
        ),
      )
      .orderBy(...LIST_ORDER)
      .limit(limit + 1);
    const { items, nextCursor } = buildPage(rows, limit, row => ({
      status: row.content.status,
      sortKey: row.sortKey,
      id: row.id,
    }));
    return {
      items: await this.toEntries(this.database, ownerId, items),
      nextCursor,
    };
  }

  async countEntries(ownerId: string): Promise<EntryCounts> {
    const rows = await this.database
      .select({ status: notebookEntries.status, entryCount: count() })
      .from(notebookEntries)
      .where(eq(notebookEntries.ownerId, ownerId))
      .groupBy(notebookEntries.status);
    const counts = { active: 0, paused: 0, queued: 0, finished: 0, frogged: 0 };
    for (const { status, entryCount } of rows) {
      counts[status] = entryCount;
    }
    return counts;
  }

  async getEntry(
    ownerId: string,
    entryId: string,
    executor: Executor = this.database,
  ): Promise<NotebookEntry> {
    const rows = await executor
      .select(entryColumns)
      .from(notebookEntries)
      .where(isOwnEntry(ownerId, entryId));
    const [entry] = await this.toEntries(executor, ownerId, rows);
    if (!entry) {
      throw new EntryNotFoundError();
    }
    return entry;
  }

  private async toEntries(
    executor: Executor,
    ownerId: string,
    rows: SelectedEntry[],
  ): Promise<NotebookEntry[]> {
    const sources = await this.listVisibleProjects(
      executor,
      ownerId,
      rows.flatMap(row => row.content.sourceProjectId ?? []),
    );
    const sourcesById = new Map<string | null, ProjectSummary>(
      sources.map(source => [source.id, source]),
    );
    return rows.map(({ content, photo, ...row }) => ({
      id: row.id,
      ...toEntryContent(content),
      photo: photo && toPhoto(photo, this.mediaUrls),
      sourceProject: sourcesById.get(content.sourceProjectId) ?? null,
      publishedProjectId: row.publishedProjectId,
      revision: row.revision,
      recentChangeIds: row.recentChangeIds,
      createdAt: row.createdAt.toISOString(),
    }));
  }

  private async listVisibleProjects(
    executor: Executor,
    viewerId: string,
    projectIds: string[],
  ): Promise<ProjectSummary[]> {
    if (projectIds.length === 0) {
      return [];
    }
    const rows = await selectProjectSummaries(executor, viewerId).where(
      and(inArray(projects.id, projectIds), isProjectVisible(viewerId)),
    );
    return rows.map(row => toProjectSummary(row, this.mediaUrls));
  }
}
