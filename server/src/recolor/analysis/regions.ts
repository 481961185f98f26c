import { listNeighbors, type Plane, type Size } from './planes.ts';

const MIN_REGION_FRACTION = 0.15;
const MAX_HOLE_FRACTION = 0.01;

/** The connected groups of positions where `mask` has `value`. */
function listRegions(mask: Plane, size: Size, value: number): number[][] {
  const isVisited = new Uint8Array(mask.length);
  const regions = [];
  for (let start = 0; start < mask.length; start++) {
    if (mask[start] !== value || isVisited[start]) {
      continue;
    }
    isVisited[start] = 1;
    const region = [start];
    for (const index of region) {
      for (const neighbor of listNeighbors(size, index)) {
        if (mask[neighbor] === value && !isVisited[neighbor]) {
          isVisited[neighbor] = 1;
          region.push(neighbor);
        }
      }
    }
    regions.push(region);
  }
  return regions;
}

/** Drops the regions that are small beside the largest, and fills small holes. `mask` holds 0 or 1. */
export function cleanMask(mask: Plane, size: Size): Plane {
  const cleaned = mask.slice();
  const regions = listRegions(cleaned, size, 1);
  const largestCount = regions.reduce(
    (max, region) => Math.max(max, region.length),
    0,
  );
  const fillSmallRegions = (
    candidates: number[][],
    fraction: number,
    value: number,
  ) =>
    candidates
      .filter(region => region.length < largestCount * fraction)
      .flat()
      .forEach(index => (cleaned[index] = value));

  fillSmallRegions(regions, MIN_REGION_FRACTION, 0);
  fillSmallRegions(listRegions(cleaned, size, 0), MAX_HOLE_FRACTION, 1);
  return cleaned;
}
