import { SIMILAR_DELTA_E, type Lab } from '@woolgather/domain/color/distance';
import {
  listAllSupplies,
  type Inventory,
} from '@woolgather/domain/suggestions/supplies';
import { YARN_WEIGHTS, type YarnWeight } from '@woolgather/domain/yarn/weights';
import type { TimeSlicer } from '../time-slicer.ts';

const CELL_SIZE = 4;

interface Axis {
  minimum: number;
  cellCount: number;
}

// Together these hold every sRGB color.
const L_AXIS: Axis = { minimum: 0, cellCount: 26 };
const A_AXIS: Axis = { minimum: -88, cellCount: 47 };
const B_AXIS: Axis = { minimum: -108, cellCount: 51 };

/** A cell holds its ΔE as a whole multiple of this, rounded down. */
export const GRID_STEP = 0.1;

/** The value of a cell that has no supply within `SIMILAR_DELTA_E`. */
export const UNCOVERED = 255;

/** The volume of Lab space that all of a stash's supplies may mark, which bounds the time to build a grid. */
const MAX_MARKED_VOLUME = 3_000_000;

function getAxisIndex({ minimum, cellCount }: Axis, value: number): number {
  const index = Math.floor((value - minimum) / CELL_SIZE);
  return Math.min(Math.max(index, 0), cellCount - 1);
}

function combineIndexes(
  weightIndex: number,
  lIndex: number,
  aIndex: number,
  bIndex: number,
): number {
  const planeIndex = weightIndex * L_AXIS.cellCount + lIndex;
  return (planeIndex * A_AXIS.cellCount + aIndex) * B_AXIS.cellCount + bIndex;
}

export function getCellIndex(weight: YarnWeight, { l, a, b }: Lab): number {
  return combineIndexes(
    YARN_WEIGHTS.indexOf(weight),
    getAxisIndex(L_AXIS, l),
    getAxisIndex(A_AXIS, a),
    getAxisIndex(B_AXIS, b),
  );
}

/** The cells of `axis` within `radius` of `value`, each with the square of its distance. */
function listNearCells(
  axis: Axis,
  value: number,
  radius: number,
): { index: number; square: number }[] {
  const cells = [];
  const lastIndex = getAxisIndex(axis, value + radius);
  for (
    let index = getAxisIndex(axis, value - radius);
    index <= lastIndex;
    index++
  ) {
    const start = axis.minimum + index * CELL_SIZE;
    const distance = Math.max(start - value, value - start - CELL_SIZE, 0);
    cells.push({ index, square: distance * distance });
  }
  return cells;
}

function markColor(
  grid: Uint8Array,
  weight: YarnWeight,
  lab: Lab,
  radius: number,
): void {
  const weightIndex = YARN_WEIGHTS.indexOf(weight);
  const aCells = listNearCells(A_AXIS, lab.a, radius);
  const bCells = listNearCells(B_AXIS, lab.b, radius);
  for (const l of listNearCells(L_AXIS, lab.l, radius)) {
    for (const a of aCells) {
      for (const b of bCells) {
        const index = combineIndexes(weightIndex, l.index, a.index, b.index);
        const deltaE = Math.sqrt(l.square + a.square + b.square);
        grid[index] = Math.min(grid[index], Math.floor(deltaE / GRID_STEP));
      }
    }
  }
}

/**
 * For each weight and each cube of Lab space, a ΔE that no supply comes nearer than. One lookup then rules most
 * projects out.
 */
export async function buildDistanceGrid(
  inventory: Inventory,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  const supplies = listAllSupplies(inventory);
  const radius = Math.min(
    Math.cbrt(MAX_MARKED_VOLUME / supplies.length) / 2,
    SIMILAR_DELTA_E,
  );
  const grid = new Uint8Array(combineIndexes(YARN_WEIGHTS.length, 0, 0, 0));
  grid.fill(
    radius === SIMILAR_DELTA_E ? UNCOVERED : Math.floor(radius / GRID_STEP),
  );
  await slicer.mapItems(supplies, ({ yarn, lab }) => {
    if (lab) {
      markColor(grid, yarn.weight, lab, radius);
    }
  });
  return grid;
}
