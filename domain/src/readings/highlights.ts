import type { Area } from '../pattern-files/records.ts';
import type { SizeChoice } from './records.ts';

export interface Point {
  x: number;
  y: number;
}

/** 0 for a point inside `area`. */
function getDistance(area: Area, { x, y }: Point): number {
  return Math.hypot(
    Math.max(area.x - x, x - area.x - area.width, 0),
    Math.max(area.y - y, y - area.y - area.height, 0),
  );
}

/** The item whose area is nearest to `point`, if it is within `maxDistance`. */
export function findNearest<Item extends { area: Area }>(
  items: readonly Item[],
  point: Point,
  maxDistance: number,
): Item | undefined {
  return items
    .filter(({ area }) => getDistance(area, point) <= maxDistance)
    .sort(
      (first, second) =>
        getDistance(first.area, point) - getDistance(second.area, point),
    )
    .at(0);
}

/** A group of another length is not a list of the sizes, so none of its numbers is chosen. */
export function pickSizeNumbers<Value>(
  groups: readonly Value[][],
  choice: SizeChoice | null,
): Value[] {
  return groups.flatMap(group =>
    group.length === choice?.count
      ? group.slice(choice.index, choice.index + 1)
      : [],
  );
}
