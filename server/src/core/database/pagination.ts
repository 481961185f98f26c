import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { countSchema, uuidSchema } from '@woolgather/domain/validation/scalars';
import {
  defineObject,
  type Schema,
} from '@woolgather/domain/validation/schema';
import { asc, desc, sql, type Column, type SQL } from 'drizzle-orm';
import Joi from 'joi';
import { InvalidInputError } from '../errors.ts';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(
  cursor: string,
  schema: Schema<Position>,
): Position {
  try {
    return Joi.attempt(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
      schema,
    );
  } catch {
    throw new InvalidInputError({ cursor: 'Refresh the list and try again' });
  }
}

/** `rows` must be fetched with `limit + 1`: the extra row shows that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getPosition: (row: Row) => unknown,
): Page<Row> {
  return {
    items: rows.slice(0, limit),
    nextCursor:
      rows.length > limit ? encodeCursor(getPosition(rows[limit - 1])) : null,
  };
}

export function mapPage<Row, Item>(
  page: Page<Row>,
  toItem: (row: Row) => Item,
): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

const timePositionSchema = defineObject({
  time: countSchema.max(Date.UTC(9999, 0)),
  id: uuidSchema,
});

export interface TimeKeyset {
  condition: SQL | undefined;
  order: SQL[];
  fetchCount: number;
  toPage<Row extends { id: string; createdAt: Date }>(rows: Row[]): Page<Row>;
}

/** Pages by (`createdAt`, `id`). One ascending index on those columns serves both directions. */
export function createTimeKeyset(
  { createdAt, id }: { createdAt: Column; id: Column },
  { cursor, limit }: PageQuery,
  direction: 'newest_first' | 'oldest_first' = 'newest_first',
): TimeKeyset {
  const [sort, operator] =
    direction === 'newest_first' ? [desc, sql`<`] : [asc, sql`>`];
  const position = cursor
    ? decodeCursor(cursor, timePositionSchema)
    : undefined;
  return {
    condition:
      position &&
      sql`(${createdAt}, ${id}) ${operator} (${new Date(position.time).toISOString()}, ${position.id})`,
    order: [sort(createdAt), sort(id)],
    fetchCount: limit + 1,
    toPage: rows =>
      buildPage(rows, limit, row => ({
        time: row.createdAt.getTime(),
        id: row.id,
      })),
  };
}
