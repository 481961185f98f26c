import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isUserVisible } from './visibility.ts';

/** A table of projects or videos. The conditions below need its owner joined as `users`. */
interface ContentTable {
  ownerId: Column;
  status: Column;
}

/** The status is a literal, so that a prepared statement can use an index that is partial on it. */
export function isPublished(table: Pick<ContentTable, 'status'>): SQL {
  return sql`${table.status} = 'published'`;
}

export function isContentVisible(
  viewerId: string | SQLWrapper,
  table: ContentTable,
): SQL {
  return sql`(${isPublished(table)} and ${isUserVisible(viewerId)})`;
}

/** Also admits the viewer's own hidden content, for detail screens and the portfolio. */
export function isContentVisibleOrOwn(
  viewerId: string | SQLWrapper,
  table: ContentTable,
): SQL {
  return sql`((${isPublished(table)} or ${table.ownerId} = ${viewerId}) and ${isUserVisible(viewerId)})`;
}
