import { SIMILAR_DELTA_E, type Lab } from '@woolgather/domain/color/distance';

// Lab space is divided into cubes. Smaller ones admit fewer false candidates, but a search then looks up more of them.
const CELL_SIZE = 12;

// Every sRGB color lies within this distance of the origin on each axis, with `SIMILAR_DELTA_E` to spare.
const AXIS_LIMIT = 144;
const CELLS_PER_AXIS = (2 * AXIS_LIMIT) / CELL_SIZE;

// A cell at exactly the matching distance must not be lost to float error.
const SEARCH_RADIUS = SIMILAR_DELTA_E + 1e-6;

function getAxisIndex(coordinate: number): number {
  return Math.floor((coordinate + AXIS_LIMIT) / CELL_SIZE);
}

function getCellNumber(indexL: number, indexA: number, indexB: number): number {
  return (indexL * CELLS_PER_AXIS + indexA) * CELLS_PER_AXIS + indexB;
}

/** The cells along one axis that are within reach of `coordinate`, each with its distance from it. */
function listAxisCells(
  coordinate: number,
): { index: number; distance: number }[] {
  const firstIndex = getAxisIndex(coordinate - SEARCH_RADIUS);
  const lastIndex = getAxisIndex(coordinate + SEARCH_RADIUS);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_value, offset) => {
      const index = firstIndex + offset;
      const start = index * CELL_SIZE - AXIS_LIMIT;
      return {
        index,
        distance: Math.max(
          start - coordinate,
          coordinate - (start + CELL_SIZE),
          0,
        ),
      };
    },
  );
}

export function getColorCell({ l, a, b }: Lab): number {
  return getCellNumber(getAxisIndex(l), getAxisIndex(a), getAxisIndex(b));
}

/** The cells that can hold a color within `SIMILAR_DELTA_E` of `color`. */
export function listNearbyColorCells(color: Lab): number[] {
  const [cellsL, cellsA, cellsB] = [color.l, color.a, color.b].map(
    listAxisCells,
  );
  return cellsL.flatMap(l =>
    cellsA.flatMap(a =>
      cellsB
        .filter(
          b => Math.hypot(l.distance, a.distance, b.distance) <= SEARCH_RADIUS,
        )
        .map(b => getCellNumber(l.index, a.index, b.index)),
    ),
  );
}
