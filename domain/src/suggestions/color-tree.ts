import { getDeltaE, type Lab } from '../color/distance.ts';

/** A length of yarn in one color. */
export interface ColoredLength {
  lab: Lab;
  centiyards: number;
}

/**
 * A k-d tree over Lab space. Each node halves its box along one axis, so no order of insertion can unbalance it, and
 * holds the longest yarn in that box, so a search skips a box whose yarns are all too short.
 */
export interface ColorTree extends ColoredLength {
  depth: number;
  midpoint: number;
  low: ColorTree | undefined;
  high: ColorTree | undefined;
}

/** The root's box reaches this far from 0 on each axis, which holds every sRGB color. */
const ROOT_EXTENT = 128;
const AXIS_COUNT = 3;

function getCoordinate(lab: Lab, depth: number): number {
  const axis = depth % AXIS_COUNT;
  if (axis === 0) {
    return lab.a;
  }
  return axis === 1 ? lab.b : lab.l;
}

function createLeaf(
  { lab, centiyards }: ColoredLength,
  depth: number,
): ColorTree {
  const width = (2 * ROOT_EXTENT) / 2 ** Math.floor(depth / AXIS_COUNT);
  const boxIndex = Math.floor(
    (getCoordinate(lab, depth) + ROOT_EXTENT) / width,
  );
  const midpoint = (boxIndex + 0.5) * width - ROOT_EXTENT;
  return { lab, centiyards, depth, midpoint, low: undefined, high: undefined };
}

/** Yarns must be inserted longest first. One that repeats a color is dropped, as the longer one does all that it could. */
export function insertColor(
  tree: ColorTree | undefined,
  yarn: ColoredLength,
  depth: number = 0,
): ColorTree {
  if (!tree) {
    return createLeaf(yarn, depth);
  }
  if (getDeltaE(tree.lab, yarn.lab) === 0) {
    return tree;
  }
  if (getCoordinate(yarn.lab, depth) < tree.midpoint) {
    tree.low = insertColor(tree.low, yarn, depth + 1);
  } else {
    tree.high = insertColor(tree.high, yarn, depth + 1);
  }
  return tree;
}

/**
 * The ΔE to the nearest yarn that is as long as `need`, or Infinity if none is within `maxDeltaE`. The search settles
 * for the first yarn within `sufficientDeltaE`.
 */
export function findNearestDeltaE(
  tree: ColorTree | undefined,
  need: ColoredLength,
  maxDeltaE: number,
  sufficientDeltaE: number = 0,
): number {
  let nearest = Infinity;

  function searchBox(node: ColorTree | undefined): void {
    if (
      !node ||
      node.centiyards < need.centiyards ||
      nearest <= sufficientDeltaE
    ) {
      return;
    }
    nearest = Math.min(nearest, getDeltaE(node.lab, need.lab));
    const offset = getCoordinate(need.lab, node.depth) - node.midpoint;
    searchBox(offset < 0 ? node.low : node.high);
    if (Math.abs(offset) <= Math.min(nearest, maxDeltaE)) {
      searchBox(offset < 0 ? node.high : node.low);
    }
  }

  searchBox(tree);
  return nearest <= maxDeltaE ? nearest : Infinity;
}
