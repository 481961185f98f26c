import { setImmediate } from 'node:timers/promises';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import { createTimeKeyset } from '../core/database/pagination.ts';
import { EventBus } from '../core/event-bus.ts';
import { IndexRebuilder } from '../core/jobs/index-rebuilder.ts';
import { ProjectSavedEvent } from '../projects/projects.events.ts';
import { projects, projectYarns } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import type { IndexedProject } from './filter-definitions.ts';
import {
  PROJECT_INDEX,
  projectSearch,
  type ProjectSearchRow,
} from './project-search.table.ts';
import { buildSearchRow } from './search-rows.ts';

/** A like or an edit of a project waits for the batch that holds it. */
const REBUILD_BATCH_SIZE = 400;

/** The caller must have locked the projects, or an edit could be overwritten with older keys. */
async function indexProjects(
  transaction: Transaction,
  projectIds: string[],
): Promise<void> {
  const rows = await transaction
    .select({
      ...getTableColumns(projects),
      ownerUsername: users.username,
      yarns: sql<IndexedProject['yarns']>`to_json(array(
        select json_build_object(
          'name', ${projectYarns.name}, 'colorName', ${projectYarns.colorName}, 'fiber', ${projectYarns.fiber})
        from ${projectYarns} where ${projectYarns.projectId} = ${projects.id}))`,
    })
    .from(projects)
    .innerJoin(users, eq(users.id, projects.ownerId))
    .where(inArray(projects.id, projectIds))
    // Rows stored in time order let a search of one period skip the rest of the index.
    .orderBy(desc(projects.createdAt));
  const searchRows: ProjectSearchRow[] = [];
  for (const row of rows) {
    searchRows.push(buildSearchRow(row));
    await setImmediate();
  }
  await transaction.execute(sql`
    insert into ${projectSearch} (project_id, keys)
    select * from json_to_recordset(${JSON.stringify(searchRows)}) as rows("projectId" uuid, keys tsvector)
    on conflict (project_id) do update set keys = excluded.keys where ${projectSearch.keys} <> excluded.keys`);
  // Every search scans the entries that are not yet merged. Merging a batch at once is four times as fast as by row.
  await transaction.execute(
    sql`select gin_clean_pending_list('project_search_keys_index')`,
  );
}

async function rebuildBatch(
  transaction: Transaction,
  cursor: string | undefined,
): Promise<string | null> {
  const keyset = createTimeKeyset(projects, {
    cursor,
    limit: REBUILD_BATCH_SIZE,
  });
  const { items, nextCursor } = keyset.toPage(
    await transaction
      .select({ id: projects.id, createdAt: projects.createdAt })
      .from(projects)
      .where(keyset.condition)
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount),
  );
  const projectIds = items.map(item => item.id);
  await transaction
    .select({ id: projects.id })
    .from(projects)
    .where(inArray(projects.id, projectIds))
    .for('share');
  await indexProjects(transaction, projectIds);
  return nextCursor;
}

@Injectable()
export class SearchIndexer implements OnModuleInit {
  constructor(
    private readonly events: EventBus,
    private readonly rebuilder: IndexRebuilder,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(ProjectSavedEvent, ({ projectId }, transaction) =>
      indexProjects(transaction, [projectId]),
    );
    this.rebuilder.registerIndex(PROJECT_INDEX, rebuildBatch);
  }
}
