import type {
  Counter,
  EntryContent,
} from '@woolgather/domain/notebook/records';
import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Executor, Transaction } from '../core/database/database.ts';
import { NotFoundError } from '../core/errors.ts';
import { lockStash } from '../stash/stash.queries.ts';
import { buildSearchKeys } from './entry-search.ts';
import { notebookCounters, notebookEntries } from './notebook.table.ts';

export class EntryNotFoundError extends NotFoundError {
  constructor() {
    super('This isn’t in your notebook');
  }
}

function omitColumns<Columns extends object, Name extends keyof Columns>(
  columns: Columns,
  names: Name[],
): Omit<Columns, Name> {
  const keptColumns = { ...columns };
  for (const name of names) {
    delete keptColumns[name];
  }
  return keptColumns;
}

const contentColumns = omitColumns(getTableColumns(notebookEntries), [
  'id',
  'ownerId',
  'sortKey',
  'searchText',
  'publishedProjectId',
  'revision',
  'recentChangeIds',
  'createdAt',
]);

const counterColumns = omitColumns(getTableColumns(notebookCounters), [
  'entryId',
  'position',
]);

const COUNTER_PROPERTIES = sql.join(
  Object.entries(counterColumns).map(
    ([name, column]) => sql`${name}::text, ${column}`,
  ),
  sql`, `,
);

// Reading the counters in the entry's own statement keeps them consistent with its `revision`.
const COUNTER_LIST = sql`
  select json_build_object(${COUNTER_PROPERTIES})
  from ${notebookCounters}
  where ${notebookCounters.entryId} = ${notebookEntries.id}
  order by ${notebookCounters.position}`;

export const entryContentColumns = {
  ...contentColumns,
  counters: sql<Counter[]>`to_json(array(${COUNTER_LIST}))`,
};

type ContentRow = SelectResultFields<typeof entryContentColumns>;

export function isOwnEntry(ownerId: string, entryId: string): SQL | undefined {
  return and(
    eq(notebookEntries.id, entryId),
    eq(notebookEntries.ownerId, ownerId),
  );
}

export function toEntryContent(row: ContentRow): EntryContent {
  return {
    ...row,
    statusChangedAt: row.statusChangedAt.toISOString(),
    workedAt: row.workedAt?.toISOString() ?? null,
  };
}

export function toEntryColumns({
  counters: _counters,
  ...content
}: EntryContent): Omit<ContentRow, 'counters'> & { searchText: string } {
  return {
    ...content,
    searchText: buildSearchKeys(content),
    statusChangedAt: new Date(content.statusChangedAt),
    workedAt: content.workedAt === null ? null : new Date(content.workedAt),
  };
}

/** One lock covers a member's notebook and stash, since a change to either can change the other. */
export async function lockEntryContent(
  transaction: Transaction,
  ownerId: string,
  entryId: string,
): Promise<EntryContent> {
  await lockStash(transaction, ownerId);
  const [row] = await transaction
    .select(entryContentColumns)
    .from(notebookEntries)
    .where(isOwnEntry(ownerId, entryId));
  if (!row) {
    throw new EntryNotFoundError();
  }
  return toEntryContent(row);
}

export async function hasOwnEntry(
  executor: Executor,
  ownerId: string,
  entryId: string,
): Promise<boolean> {
  return (
    (await executor.$count(notebookEntries, isOwnEntry(ownerId, entryId))) > 0
  );
}

/** Writes only the counters that differ from `storedCounters`. */
export async function saveCounters(
  transaction: Transaction,
  entryId: string,
  counters: Counter[],
  storedCounters: Counter[] = [],
): Promise<void> {
  const removedIds = storedCounters
    .map(({ id }) => id)
    .filter(id => !counters.some(counter => counter.id === id));
  if (removedIds.length > 0) {
    await transaction
      .delete(notebookCounters)
      .where(
        and(
          eq(notebookCounters.entryId, entryId),
          inArray(notebookCounters.id, removedIds),
        ),
      );
  }
  for (const [position, counter] of counters.entries()) {
    if (counter !== storedCounters[position]) {
      const row = { ...counter, entryId, position };
      await transaction
        .insert(notebookCounters)
        .values(row)
        .onConflictDoUpdate({
          target: [notebookCounters.entryId, notebookCounters.id],
          set: row,
        });
    }
  }
}
