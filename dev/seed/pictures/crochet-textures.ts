import { createRange } from './noise.ts';
import type { Strand, Texture } from './textures.ts';

const DOUBLE_CROCHET_HEIGHT = 2;

/** A post of three wraps under a top loop, centered on (`x`, `y`) and rotated by `angle`. */
function createDoubleCrochet(
  column: number,
  row: number,
  x: number,
  y: number,
  angle = 0,
): Strand[] {
  const parts = [
    { along: 0.72, length: 1.2, width: 0.66, lean: 0.15, elevation: 0.1 },
    { along: 0.18, length: 1.25, width: 0.6, lean: 0.75, elevation: 0.2 },
    { along: -0.36, length: 1.25, width: 0.6, lean: 0.75, elevation: 0.15 },
    { along: -0.86, length: 1.3, width: 0.5, lean: 1.4, elevation: -0.1 },
  ];
  return parts.map(({ along, lean, ...size }) => ({
    ...size,
    x: x - along * Math.sin(angle),
    y: y + along * Math.cos(angle),
    angle: angle + lean,
    column,
    row,
  }));
}

function createCrochetTexture(
  columnCount: number,
  rowCount: number,
  strands: Strand[],
  isOpenwork = false,
): Texture {
  return {
    width: columnCount,
    height: rowCount * DOUBLE_CROCHET_HEIGHT,
    columnCount,
    rowCount,
    isOpenwork,
    strands,
  };
}

function createRippleTexture(): Texture {
  const columnCount = 14;
  const strands = createRange(columnCount).flatMap(column => {
    const phase = ((column + 0.5) / columnCount) * 2 * Math.PI;
    return createDoubleCrochet(
      column,
      0,
      column + 0.5,
      1 + 1.6 * Math.cos(phase),
      -0.4 * Math.sin(phase),
    );
  });
  return createCrochetTexture(columnCount, 1, strands);
}

/** Fans of five double crochets, offset by half a fan on alternate rows. */
function createShellTexture(): Texture {
  const strands = createRange(2).flatMap(row =>
    [-2, -1, 0, 1, 2].flatMap(index => {
      const angle = index * 0.52;
      return createDoubleCrochet(
        0,
        row,
        row * 2.5 + 1.65 * Math.sin(angle),
        row * 2 + 2.4 - 1.65 * Math.cos(angle),
        angle,
      );
    }),
  );
  return createCrochetTexture(5, 2, strands, true);
}

function createSingleCrochetTexture(): Texture {
  const strands = createRange(2).flatMap(row => {
    const cell = { column: 0, row };
    const x = 0.7 + row * 0.7;
    const y = row * 1.1 + 0.6;
    return [
      {
        ...cell,
        x,
        y: y - 0.45,
        length: 1.5,
        width: 0.5,
        angle: 1.45,
        elevation: -0.3,
      },
      ...[-1, 1].map(side => ({
        ...cell,
        x: x + side * 0.27,
        y: y + 0.1,
        length: 1.2,
        width: 0.58,
        angle: side * 0.3,
        elevation: 0.2,
      })),
    ];
  });
  return {
    width: 1.4,
    height: 2.2,
    columnCount: 1,
    rowCount: 2,
    isOpenwork: false,
    strands,
  };
}

export const GRANNY_ROUND_COUNT = 4;
export const GRANNY_SQUARE_SIZE = 16.6;

/** Rounds of three-stitch clusters. A square is one chart column, and each round is a row. */
function createGrannyTexture(): Texture {
  const topSide = createRange(GRANNY_ROUND_COUNT).flatMap(round => {
    const radius = 1.35 + round * 2;
    const clusters = createRange(round + 1).flatMap(cluster =>
      [-1, 0, 1].flatMap(post =>
        createDoubleCrochet(
          0,
          round,
          (cluster - round / 2) * 3.8 + post * 0.8,
          -radius,
          post * 0.22,
        ),
      ),
    );
    const chainCount = 4 * round + 4;
    const chains = createRange(chainCount).map(index => ({
      x: index + 0.5 - chainCount / 2,
      y: -radius - 0.8,
      length: 1.4,
      width: 0.55,
      angle: 1.4,
      elevation: -0.3,
      column: 0,
      row: round,
    }));
    return [...clusters, ...chains];
  });
  const center = GRANNY_SQUARE_SIZE / 2;
  const strands = createRange(4).flatMap(side => {
    const angle = (side * Math.PI) / 2;
    return topSide.map(strand => ({
      ...strand,
      x: center + strand.x * Math.cos(angle) - strand.y * Math.sin(angle),
      y: center + strand.x * Math.sin(angle) + strand.y * Math.cos(angle),
      angle: strand.angle + angle,
    }));
  });
  return {
    width: GRANNY_SQUARE_SIZE,
    height: GRANNY_SQUARE_SIZE,
    columnCount: 1,
    rowCount: GRANNY_ROUND_COUNT,
    isOpenwork: true,
    strands,
  };
}

export const CROCHET_TEXTURES = {
  singleCrochet: createSingleCrochetTexture(),
  doubleCrochet: createCrochetTexture(1, 1, createDoubleCrochet(0, 0, 0.5, 1)),
  ripple: createRippleTexture(),
  shells: createShellTexture(),
  granny: createGrannyTexture(),
};
