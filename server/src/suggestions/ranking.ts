import { and, eq, sql } from 'drizzle-orm';
import { matchesFilters } from '../feed/filter-conditions.ts';
import { isProjectVisible } from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import { BATCH_GROWTH_FACTOR, type Search } from './search.ts';

/** Orders as PostgreSQL's `order by id desc`. */
export function compareIds(
  first: { id: string },
  second: { id: string },
): number {
  return Number(first.id < second.id) - Number(first.id > second.id);
}

/** Keeps the matches that the viewer may see and that pass the filters, and sets `score` to their curated score. */
async function filterEligibleMatches<Item extends { id: string }>(
  { transaction, viewerId, query }: Search,
  matches: Item[],
): Promise<Item[]> {
  const rows = await transaction
    .select({ id: projects.id, score: projects.curatedScore })
    .from(projects)
    .innerJoin(users, eq(users.id, projects.ownerId))
    .where(
      and(
        sql`${projects.id} = any(${sql.param(matches.map(match => match.id))})`,
        isProjectVisible(viewerId),
        matchesFilters(query),
      ),
    );
  const scoresById = new Map(rows.map(row => [row.id, row.score]));
  return matches
    .filter(match => scoresById.has(match.id))
    .map(match => ({ ...match, score: scoresById.get(match.id) }));
}

/** The best eligible matches after a cursor, collected from matches that arrive in any order. */
export class Ranking<Item extends { id: string }> {
  /** In order. Holds one more than a page, which shows whether another page follows. */
  matches: Item[] = [];

  constructor(
    private readonly search: Search,
    private readonly compare: (first: Item, second: Item) => number,
    private readonly isAfterCursor: (match: Item) => boolean,
  ) {}

  /** Undefined until the ranking is full. */
  getWorstMatch(): Item | undefined {
    return this.matches.at(this.search.query.limit);
  }

  /** Looks up only as many of `matches` as it takes to fill the ranking. A match's `score` may be an upper bound. */
  async addMatches(matches: Item[]): Promise<void> {
    const capacity = this.search.query.limit + 1;
    let contenders = this.filterContenders(matches).sort(this.compare);
    for (
      let batchSize = 2 * capacity;
      contenders.length > 0;
      batchSize *= BATCH_GROWTH_FACTOR
    ) {
      const eligible = await filterEligibleMatches(
        this.search,
        contenders.slice(0, batchSize),
      );
      const matchesById = new Map(
        [...this.matches, ...eligible.filter(this.isAfterCursor)].map(match => [
          match.id,
          match,
        ]),
      );
      this.matches = [...matchesById.values()]
        .sort(this.compare)
        .slice(0, capacity);
      contenders = this.filterContenders(contenders.slice(batchSize));
    }
  }

  private filterContenders(matches: Item[]): Item[] {
    const worstMatch = this.getWorstMatch();
    return matches.filter(
      match => !worstMatch || this.compare(match, worstMatch) < 0,
    );
  }
}
