import { hasFilters } from '@woolgather/domain/projects/filters';
import {
  createNeed,
  type Need,
  type NeededYarn,
} from '@woolgather/domain/suggestions/supplies';
import type { YarnWeight } from '@woolgather/domain/yarn/weights';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import {
  FEED_ORDERS,
  getOrderTerms,
  isAfterPosition,
  type FeedPosition,
} from '../feed/feed-order.ts';
import { findMatchingProjects } from '../feed/filtered-feed.ts';
import { isProjectVisible } from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import { projectNeeds } from './project-needs.table.ts';
import { MAX_BATCH_SIZE, type Search } from './search.ts';

/** A project that may match. The rules in `domain` decide whether it does. */
export interface Candidate {
  id: string;
  publishedMs: number;
  needs: Need[];
}

export type FeedCandidate = Candidate & FeedPosition;

type PackedYarn = [weight: YarnWeight, colorHex: string, yardsNeeded: number];

export function packYarns(yarns: NeededYarn[]): string {
  return JSON.stringify(
    yarns.map((yarn): PackedYarn => [
      yarn.weight,
      yarn.colorHex,
      yarn.yardsNeeded,
    ]),
  );
}

function unpackNeeds(packedYarns: string): Need[] {
  const yarns: PackedYarn[] = JSON.parse(packedYarns);
  return yarns.map(([weight, colorHex, yardsNeeded]) =>
    createNeed({ weight, colorHex, yardsNeeded }),
  );
}

/** Reads the projects of a query from need-queries.ts through a cursor, which bounds memory. A project may repeat. */
export async function readCandidates(
  transaction: Transaction,
  needQuery: SQL,
  handleBatch: (candidates: Candidate[]) => Promise<void>,
): Promise<void> {
  await transaction.execute(sql`
    declare candidates no scroll cursor for
    select project_id, published_ms, packed_yarns from (${needQuery}) as needs`);
  let hasMore = true;
  while (hasMore) {
    const { rows } = await transaction.execute<Record<string, string>>(
      sql.raw(`fetch ${MAX_BATCH_SIZE} from candidates`),
    );
    await handleBatch(
      rows.map(row => ({
        id: row.project_id,
        publishedMs: Number(row.published_ms),
        needs: unpackNeeds(row.packed_yarns),
      })),
    );
    hasMore = rows.length === MAX_BATCH_SIZE;
  }
  await transaction.execute(sql`close candidates`);
}

export async function hasAtMostRows(
  transaction: Transaction,
  needQuery: SQL,
  maxRowCount: number,
): Promise<boolean> {
  const { rowCount } = await transaction.execute(
    sql`select from (${needQuery}) as needs offset ${maxRowCount} limit 1`,
  );
  return rowCount === 0;
}

/** The next `rowCount` projects of the viewer's filtered, curated feed. */
export async function listFeedCandidates(
  { transaction, viewerId, query }: Search,
  after: FeedPosition,
  rowCount: number,
): Promise<FeedCandidate[]> {
  const order = FEED_ORDERS.curated;
  const fetchRows = (condition: SQL | undefined, limit: number) =>
    transaction
      .select({
        id: projects.id,
        score: projects.curatedScore,
        createdAt: projects.createdAt,
        packedYarns: sql<string>`(select packed_yarns from ${projectNeeds} where project_id = ${projects.id} and length_rank = 0)`,
      })
      .from(projects)
      .innerJoin(users, eq(users.id, projects.ownerId))
      .where(condition)
      .orderBy(...getOrderTerms(order))
      .limit(limit);
  const rows = hasFilters(query)
    ? await findMatchingProjects(
        transaction,
        { viewerId, filters: query, order, after, rowCount },
        fetchRows,
      )
    : await fetchRows(
        and(isProjectVisible(viewerId), isAfterPosition(order, after)),
        rowCount,
      );
  return rows.map(({ id, score, createdAt, packedYarns }) => ({
    id,
    score,
    publishedMs: createdAt.getTime(),
    needs: unpackNeeds(packedYarns),
  }));
}
