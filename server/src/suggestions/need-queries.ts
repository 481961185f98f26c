import { SIMILAR_DELTA_E, type Lab } from '@woolgather/domain/color/distance';
import { MAX_PROJECT_YARNS } from '@woolgather/domain/projects/requests';
import {
  listAnchorSupplies,
  type Inventory,
} from '@woolgather/domain/suggestions/supplies';
import type { YarnWeight } from '@woolgather/domain/yarn/weights';
import { and, sql, type SQL } from 'drizzle-orm';
import type { Candidate } from './candidates.ts';
import { mayPassFilters } from './indexed-filters.ts';
import { CELL_SIZE, projectNeeds } from './project-needs.table.ts';
import type { Search } from './search.ts';

// These queries only narrow: each returns a superset of the needs that it describes.
// `offset 0` keeps a lateral subquery as one index lookup for each outer row.

/** Added to a radius, to absorb the error of single-precision Lab columns. */
const ROUNDING_MARGIN = 0.001;

/** A stash yarn that a search starts from. */
export interface Anchor extends Lab {
  weight: YarnWeight;
  centiyards: number;
}

/** Of yarns with the same weight and color, the longest finds whatever the others would. */
export function listAnchors(inventory: Inventory): Anchor[] {
  const anchors = new Map<string, Anchor>();
  for (const { yarn, centiyards, lab } of listAnchorSupplies(inventory)) {
    const key = yarn.weight + yarn.colorHex;
    if (lab && centiyards > (anchors.get(key)?.centiyards ?? 0)) {
      anchors.set(key, {
        weight: yarn.weight,
        centiyards,
        l: lab.l,
        a: lab.a,
        b: lab.b,
      });
    }
  }
  return [...anchors.values()];
}

function unnestAnchors(anchors: Anchor[]): SQL {
  const listValues = (key: keyof Anchor) =>
    sql.param(`{${anchors.map(anchor => anchor[key]).join()}}`);
  return sql`unnest(
    ${listValues('weight')}::yarn_weight[], ${listValues('centiyards')}::bigint[],
    ${listValues('l')}::real[], ${listValues('a')}::real[], ${listValues('b')}::real[]
  ) as anchor(weight, centiyards, l, a, b)`;
}

/** The anchor fits the need, and the project may pass the filters. */
function fitsAnchor(query: Search['query']): SQL | undefined {
  return and(
    sql`need.weight = anchor.weight and need.centiyards <= anchor.centiyards`,
    mayPassFilters(query),
  );
}

const ANCHOR_DELTA_E = sql`sqrt(
  (lab_l - anchor.l) * (lab_l - anchor.l) +
  (lab_a - anchor.a) * (lab_a - anchor.a) +
  (lab_b - anchor.b) * (lab_b - anchor.b))`;

/** The cube around the anchor's color, which an index can test without computing a distance. */
function isInColorCube(radius: number): SQL {
  return sql.join(
    ['l', 'a', 'b']
      .map(axis => sql.raw(axis))
      .map(
        axis =>
          sql`lab_${axis} between anchor.${axis} - ${radius}::real and anchor.${axis} + ${radius}::real`,
      ),
    sql` and `,
  );
}

function generateCells(coordinate: SQL, radius: number): SQL {
  return sql`generate_series(
    floor((${coordinate} - ${radius}::real) / ${CELL_SIZE})::integer,
    floor((${coordinate} + ${radius}::real) / ${CELL_SIZE})::integer)`;
}

/** No yarn of the project is longer than the longest yarn in the stash. */
function isWithinStashLength({ suppliesByWeight }: Inventory): SQL {
  const lengths = [...suppliesByWeight.values()].map(
    ([longest]) => longest.centiyards,
  );
  return sql`longest_centiyards <= ${Math.max(0, ...lengths)}::bigint`;
}

/** The required supply may answer any of a project's needs. Otherwise one of the `needCount` longest is answered. */
function getRankCount(inventory: Inventory, needCount: number): number {
  return inventory.requiredSupply ? MAX_PROJECT_YARNS : needCount;
}

/** The newest `rowCount` needs, published before `after`, that have exactly an anchor's color. */
export function selectExactNeeds(
  { inventory, query }: Search,
  anchors: Anchor[],
  after: Pick<Candidate, 'id' | 'publishedMs'> | undefined,
  rowCount: number,
): SQL {
  const newestFirst = sql`order by published_ms desc, project_id desc limit ${rowCount}`;
  return sql`
    select needs.* from ${unnestAnchors(anchors)}
    cross join lateral (
      select * from ${projectNeeds} as need
      where ${fitsAnchor(query)}
        and cell_a = floor(anchor.a / ${CELL_SIZE})::integer and cell_b = floor(anchor.b / ${CELL_SIZE})::integer
        and lab_l = anchor.l and lab_a = anchor.a and lab_b = anchor.b
        and length_rank < ${getRankCount(inventory, 1)}
        and ${isWithinStashLength(inventory)}
        ${after && sql`and (published_ms, project_id) < (${after.publishedMs}, ${after.id})`}
      ${newestFirst}
    ) as needs
    ${newestFirst}`;
}

/**
 * Finds every project whose average ΔE is at most `outerRadius`, except by a need that `innerRadius` already found.
 * Such a project has a need within that radius of a supply. With a required supply, it has a need within the radius
 * times its number of needs of that one supply, since the others may all be exact.
 */
export function selectNeedsInRing(
  { inventory, query }: Search,
  anchors: Anchor[],
  innerRadius: number | undefined,
  outerRadius: number,
): SQL {
  const [factor, maxFactor] = inventory.requiredSupply
    ? [sql`need_count`, MAX_PROJECT_YARNS]
    : [sql`1`, 1];
  const isWithin = (radius: number) =>
    sql`${ANCHOR_DELTA_E} <= ${radius + ROUNDING_MARGIN}::real * ${factor}`;
  const cubeRadius =
    Math.min(outerRadius * maxFactor, SIMILAR_DELTA_E) +
    ROUNDING_MARGIN * maxFactor * 2;
  return sql`
    select needs.* from ${unnestAnchors(anchors)}
    cross join ${generateCells(sql`anchor.a`, cubeRadius)} as searched_a
    cross join ${generateCells(sql`anchor.b`, cubeRadius)} as searched_b
    cross join lateral (
      select * from ${projectNeeds} as need
      where ${fitsAnchor(query)} and cell_a = searched_a and cell_b = searched_b
        and ${isInColorCube(cubeRadius)}
        and ${isWithinStashLength(inventory)}
        and ${isWithin(outerRadius)}
        ${innerRadius === undefined ? undefined : sql`and not ${isWithin(innerRadius)}`}
      offset 0
    ) as needs`;
}

/** Finds every project whose needs all fit the stash by weight and length. */
export function selectFittingNeeds({ inventory, query }: Search): SQL {
  const { requiredSupply, suppliesByWeight } = inventory;
  const supplies = requiredSupply
    ? [requiredSupply]
    : [...suppliesByWeight.values()].map(([longest]) => longest);
  return sql`
    select needs.* from unnest(
      ${sql.param(supplies.map(supply => supply.yarn.weight))}::yarn_weight[],
      ${sql.param(supplies.map(supply => supply.centiyards))}::bigint[]
    ) as anchor(weight, centiyards)
    cross join generate_series(0, ${getRankCount(inventory, 1) - 1}) as searched_rank
    cross join lateral (
      select * from ${projectNeeds} as need
      where length_rank = searched_rank and ${fitsAnchor(query)} and ${isWithinStashLength(inventory)}
      offset 0
    ) as needs`;
}

/** Finds every project with two or more needs of which the stash covers all but one. */
export function selectCoveredNeeds({ inventory, query }: Search): SQL {
  const radius = SIMILAR_DELTA_E + ROUNDING_MARGIN;
  return sql`
    select needs.* from ${unnestAnchors(listAnchors(inventory))}
    cross join generate_series(0, ${getRankCount(inventory, 2) - 1}) as searched_rank
    cross join lateral (
      select * from ${projectNeeds} as need
      where length_rank = searched_rank and ${fitsAnchor(query)} and need_count > 1
        and ${isInColorCube(radius)} and ${ANCHOR_DELTA_E} <= ${radius}
      offset 0
    ) as needs`;
}
