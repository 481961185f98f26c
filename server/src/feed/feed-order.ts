import { MAX_CURATED_BONUS_MS } from '@woolgather/domain/projects/curated-score';
import type { FeedSort } from '@woolgather/domain/projects/filters';
import { countSchema, uuidSchema } from '@woolgather/domain/validation/scalars';
import { defineObject, type Infer } from '@woolgather/domain/validation/schema';
import { desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { decodeCursor } from '../core/database/pagination.ts';
import { projects, type ProjectRow } from '../projects/projects.table.ts';

const MAX_SCORE = Date.UTC(9999, 0);

const feedPositionSchema = defineObject({
  score: countSchema.max(MAX_SCORE),
  id: uuidSchema,
});

/** Both orders sort by a score in milliseconds since the epoch, highest first, and then by id. */
export type FeedPosition = Infer<typeof feedPositionSchema>;

export type RankedProject = Pick<
  ProjectRow,
  'id' | 'curatedScore' | 'createdAt'
>;

export interface FeedOrder {
  name: FeedSort;
  column: AnyPgColumn;
  /** How far a score can exceed the publishing time. */
  maxBonusMs: number;
  getScore(project: RankedProject): number;
  toColumnValue(score: number): number | string;
}

export const FEED_ORDERS: Record<FeedSort, FeedOrder> = {
  curated: {
    name: 'curated',
    column: projects.curatedScore,
    maxBonusMs: MAX_CURATED_BONUS_MS,
    getScore: project => project.curatedScore,
    toColumnValue: score => score,
  },
  newest: {
    name: 'newest',
    column: projects.createdAt,
    maxBonusMs: 0,
    getScore: project => project.createdAt.getTime(),
    toColumnValue: score => new Date(score).toISOString(),
  },
};

/** The position that is followed by every project whose score is below `score`. */
export function getPositionBelow(score: number): FeedPosition {
  return { score, id: '00000000-0000-0000-0000-000000000000' };
}

/** Without a cursor, returns the position before the first project. */
export function decodeFeedCursor(cursor: string | undefined): FeedPosition {
  return cursor
    ? decodeCursor(cursor, feedPositionSchema)
    : getPositionBelow(MAX_SCORE);
}

export function getFeedPosition(
  order: FeedOrder,
  project: RankedProject,
): FeedPosition {
  return { score: order.getScore(project), id: project.id };
}

export function getOrderTerms(order: FeedOrder): SQL[] {
  return [desc(order.column), desc(projects.id)];
}

export function isAfterValues(
  order: FeedOrder,
  columnValue: unknown,
  id: string | SQLWrapper,
): SQL {
  return sql`(${order.column}, ${projects.id}) < (${columnValue}, ${id})`;
}

export function isAfterPosition(
  order: FeedOrder,
  { score, id }: FeedPosition,
): SQL {
  return isAfterValues(order, order.toColumnValue(score), id);
}
