import { getDeltaE, type Lab } from '../color/distance.ts';

/** A length of yarn in one color. */
export interface ColoredLength {
  lab: Lab;
  centiyards: number;
}

/** The root's box reaches this far from 0 on each axis, which holds every sRGB color. */
const ROOT_EXTENT = 128;
const AXIS_COUNT = 3;
const NO_NODE = -1;

function getCoordinate(lab: Lab, axis: number): number {
  if (axis === 0) {
    return lab.a;
  }
  return axis === 1 ? lab.b : lab.l;
}

/** The middle of the box that holds `lab` at `depth`, on that depth's axis. */
function getMidpoint(lab: Lab, depth: number): number {
  const width = (2 * ROOT_EXTENT) / 2 ** Math.floor(depth / AXIS_COUNT);
  const coordinate = getCoordinate(lab, depth % AXIS_COUNT);
  const boxIndex = Math.floor((coordinate + ROOT_EXTENT) / width);
  return (boxIndex + 0.5) * width - ROOT_EXTENT;
}

/**
 * A k-d tree over Lab space. Each node halves its box along one axis, so no order of insertion can unbalance it, and
 * holds the longest yarn in that box, so a search skips a box whose yarns are all too short. A node is an index into
 * arrays of numbers, which are several times faster to search than linked objects.
 */
export class ColorTree {
  /** Three values for each node. */
  private readonly labs: number[] = [];
  private readonly lengths: number[] = [];
  private readonly axes: number[] = [];
  private readonly midpoints: number[] = [];
  /** Two for each node: the lower half, then the upper. */
  private readonly children: number[] = [];

  /** Yarns must be inserted longest first. One that repeats a color is dropped, as the longer one does all that it could. */
  insertYarn({ lab, centiyards }: ColoredLength): void {
    const newNode = this.lengths.length;
    let depth = 0;
    for (let node = 0; node !== newNode; depth++) {
      if (getDeltaE(this.getLab(node), lab) === 0) {
        return;
      }
      const childIndex = 2 * node + Number(this.getOffset(node, lab) >= 0);
      if (this.children[childIndex] === NO_NODE) {
        this.children[childIndex] = newNode;
      }
      node = this.children[childIndex];
    }
    this.labs.push(lab.l, lab.a, lab.b);
    this.lengths.push(centiyards);
    this.axes.push(depth % AXIS_COUNT);
    this.midpoints.push(getMidpoint(lab, depth));
    this.children.push(NO_NODE, NO_NODE);
  }

  /**
   * The ΔE to the nearest yarn that is as long as `need`, or Infinity if none is within `maxDeltaE`. The search
   * settles for the first yarn within `sufficientDeltaE`.
   */
  findNearestDeltaE(
    { lab, centiyards }: ColoredLength,
    maxDeltaE: number,
    sufficientDeltaE: number = 0,
  ): number {
    let nearest = Infinity;
    // The nodes whose half on the far side of `lab` may still hold a nearer yarn.
    const parents: number[] = [];
    let node = this.lengths.length > 0 ? 0 : NO_NODE;
    while (nearest > sufficientDeltaE) {
      if (node !== NO_NODE && this.lengths[node] >= centiyards) {
        nearest = Math.min(nearest, getDeltaE(this.getLab(node), lab));
        const offset = this.getOffset(node, lab);
        if (Math.abs(offset) <= maxDeltaE) {
          parents.push(node);
        }
        node = this.children[2 * node + Number(offset >= 0)];
        continue;
      }
      const parent = parents.pop();
      if (parent === undefined) {
        break;
      }
      const offset = this.getOffset(parent, lab);
      node =
        Math.abs(offset) <= nearest
          ? this.children[2 * parent + Number(offset < 0)]
          : NO_NODE;
    }
    return nearest <= maxDeltaE ? nearest : Infinity;
  }

  private getLab(node: number): Lab {
    const { labs } = this;
    return { l: labs[3 * node], a: labs[3 * node + 1], b: labs[3 * node + 2] };
  }

  /** How far `lab` lies above the plane that halves the box of `node`. */
  private getOffset(node: number, lab: Lab): number {
    return getCoordinate(lab, this.axes[node]) - this.midpoints[node];
  }
}
