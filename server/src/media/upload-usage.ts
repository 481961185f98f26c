import { getTableName, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import { users } from '../users/users.table.ts';
import { retainedUploads } from './retained-uploads.table.ts';
import { uploads } from './uploads.table.ts';

/** A record refers to the `uploads` row. Reading the catalog means that a new column needs no registration. */
export async function buildUsedCondition(executor: Executor): Promise<SQL> {
  const { rows } = await executor.execute<{
    tableName: string;
    columnName: string;
  }>(sql`
    select relname as "tableName", attname as "columnName"
    from pg_constraint
      join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      join pg_class on pg_class.oid = conrelid
    where confrelid = 'uploads'::regclass and relname <> ${getTableName(retainedUploads)}
    order by reltuples desc`);
  const references = [
    ...rows.map(
      ({ tableName, columnName }) =>
        sql`select from ${sql.identifier(tableName)} where ${sql.identifier(columnName)} = ${uploads.key}`,
    ),
    // An avatar has no foreign key, because `users` cannot import `media`.
    sql`select from ${users} where ${users.id} = ${uploads.ownerId} and ${users.avatarKey} = ${uploads.key}`,
  ];
  return sql`exists (${sql.join(references, sql` union all `)})`;
}

/** A moderation case keeps the `uploads` row. */
export function isUploadRetained(): SQL {
  return sql`exists (select from ${retainedUploads} where ${retainedUploads.key} = ${uploads.key})`;
}

/** A moderator removed a record that shows the `uploads` row. */
export function isUploadRemoved(): SQL {
  return sql`exists (select from ${retainedUploads}
    where ${retainedUploads.key} = ${uploads.key} and ${retainedUploads.removed})`;
}
