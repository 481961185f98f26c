import { SIMILAR_DELTA_E } from '@woolgather/domain/color/distance';
import type { Match } from '@woolgather/domain/suggestions/rules';
import type { Inventory, Need } from '@woolgather/domain/suggestions/supplies';
import type { Database } from '../core/database/database.ts';
import { readNeeds, readProjectId, type Block } from './index/block.ts';
import type { Candidates } from './index/color-index.ts';
import {
  listPassingProjects,
  passesFilters,
  type FilterTest,
} from './index/filter-columns.ts';
import type { IndexContents } from './index/suggestion-index.ts';
import type { PreparedStash } from './prepared-stash.ts';
import type { TimeSlicer } from './time-slicer.ts';

export interface Search extends IndexContents {
  database: Database;
  filterTests: FilterTest[];
  stash: PreparedStash;
  /** Of `stash`. A search rules out the projects that its mode would not match with it. */
  inventory: Inventory;
  /** Decides on each project that was not ruled out. */
  matchNeeds(needs: Need[]): Match | null;
  slicer: TimeSlicer;
}

/** A quick test of the project whose needs run from `start` up to `end`. */
export type Prefilter = (block: Block, start: number, end: number) => boolean;

/** A match in the index. The project may be invisible to the viewer, or since deleted. */
export interface ProjectMatch extends Match {
  id: string;
  publishedMs: number;
}

/** One of the orders in which matches are listed. */
export interface MatchFinder<Position> {
  /** The next `count` matches. Fewer mean that no more follow. */
  findMatches(
    after: Position,
    count: number,
  ): Promise<(ProjectMatch & Position)[]>;
  decodePosition(cursor: string | undefined): Position;
  getPosition(match: Position): Position;
}

/** An edit can move a project to another time. Its outdated entry in the index then has a key that no project has. */
export function getEntryKey({
  id,
  publishedMs,
}: Pick<ProjectMatch, 'id' | 'publishedMs'>): string {
  return `${id} ${publishedMs}`;
}

/** Orders as PostgreSQL's `order by id desc`. */
export function compareIds(
  first: { id: string },
  second: { id: string },
): number {
  return Number(first.id < second.id) - Number(first.id > second.id);
}

/** The projects with a color that the required supply could cover. Null if no supply is required. */
export async function findRequiredCandidates({
  colorIndex,
  inventory: { requiredSupply },
  slicer,
}: Search): Promise<Candidates | null> {
  return requiredSupply
    ? colorIndex.findCandidates(
        [requiredSupply],
        SIMILAR_DELTA_E,
        Infinity,
        slicer,
      )
    : null;
}

/** The projects of `block` that pass the filters: its `candidates`, or all if those leave the block out. */
export function listProjects(
  { filterTests }: Search,
  candidates: Candidates | null,
  block: Block,
): number[] {
  const { filterColumns, projectCount } = block;
  return (
    candidates
      ?.get(block)
      ?.filter(index => passesFilters(filterTests, filterColumns, index)) ??
    listPassingProjects(filterTests, filterColumns, projectCount)
  );
}

/** The matches among the projects at `indexes` in `block`. */
export function matchProjects(
  search: Search,
  prefilter: Prefilter,
  block: Block,
  indexes: number[],
): ProjectMatch[] {
  const { needOffsets } = block;
  const matches: ProjectMatch[] = [];
  for (const index of indexes) {
    const match =
      prefilter(block, needOffsets[index], needOffsets[index + 1]) &&
      search.matchNeeds(readNeeds(block, index));
    if (match) {
      matches.push({
        averageDeltaE: match.averageDeltaE,
        id: readProjectId(block, index),
        publishedMs: block.publishedMs[index],
      });
    }
  }
  return matches;
}
