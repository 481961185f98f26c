import { createRange, getNoise } from './noise.ts';

/** A visible length of yarn, drawn as a shaded ellipse. Lengths are in stitch widths. */
export interface Strand {
  x: number;
  y: number;
  length: number;
  width: number;
  /** Radians, clockwise from vertical. */
  angle: number;
  /** From -1 (recessed and darker) to 1 (raised). */
  elevation: number;
  /** The chart cell that gives the strand its color. */
  column: number;
  row: number;
}

/** One repeat of a stitch pattern. */
export interface Texture {
  width: number;
  height: number;
  columnCount: number;
  rowCount: number;
  /** The backdrop shows between the strands. */
  isOpenwork: boolean;
  strands: Strand[];
}

export const ROW_HEIGHT = 0.75;

function createKnitStitch(
  column: number,
  row: number,
  x = column + 0.5,
  elevation = 0,
  lean = 0,
): Strand[] {
  return [-1, 1].map(side => ({
    x: x + side * 0.24,
    y: (row + 0.5) * ROW_HEIGHT + side * 0.24 * Math.sin(lean),
    length: 1.24,
    width: 0.5,
    angle: side * 0.4 + lean,
    elevation,
    column,
    row,
  }));
}

function createPurlStitch(
  column: number,
  row: number,
  elevation: number,
): Strand[] {
  return [0, 0.5].map(offset => ({
    x: column + 0.5 + offset,
    y: (row + 0.3 + offset * 0.8) * ROW_HEIGHT,
    length: 0.98,
    width: 0.48,
    angle: Math.PI / 2,
    elevation: elevation - offset * 0.3,
    column,
    row,
  }));
}

const CHART_SYMBOLS: Record<string, (column: number, row: number) => Strand[]> =
  {
    v: (column, row) => createKnitStitch(column, row),
    '/': (column, row) =>
      createKnitStitch(column, row, column + 0.5, 0.2, 0.45),
    '<': (column, row) =>
      createKnitStitch(column, row, column + 0.5, 0.2, -0.45),
    '-': (column, row) => createPurlStitch(column, row, 0.2),
    '.': (column, row) => createPurlStitch(column, row, -0.9),
    o: () => [],
  };

/** Chart symbols: `v` knit, `/` and `<` leaning decreases, `-` raised purl, `.` recessed purl, `o` yarn over. */
function createKnitTexture(chart: string[]): Texture {
  return {
    width: chart[0].length,
    height: chart.length * ROW_HEIGHT,
    columnCount: chart[0].length,
    rowCount: chart.length,
    isOpenwork: chart.some(line => line.includes('o')),
    strands: chart.flatMap((line, row) =>
      [...line].flatMap((symbol, column) => CHART_SYMBOLS[symbol](column, row)),
    ),
  };
}

/** A rope of two three-stitch bands that cross once in each repeat. */
function createCableTexture(): Texture {
  const rowCount = 10;
  const ground = createKnitTexture(Array(rowCount).fill('v........v'));
  const rope = createRange(rowCount).flatMap(row => {
    const phase = ((row + 0.5) / rowCount) * Math.PI;
    return [-1, 1].flatMap(side =>
      [-1, 0, 1].flatMap(offset =>
        createKnitStitch(
          5,
          row,
          5 + side * 1.6 * Math.cos(phase) + offset * 0.92,
          (side > 0 ? 0.8 : -0.85) * Math.sin(phase) -
            Math.abs(offset) * 0.2 +
            0.1,
          side * 0.6 * Math.sin(phase),
        ),
      ),
    );
  });
  return { ...ground, strands: [...ground.strands, ...rope] };
}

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

/** Loose ends, as in a pompom or a fringe. */
function createPileTexture(): Texture {
  const strands = createRange(260).map(index => ({
    x: getNoise(index, 1) * 8,
    y: getNoise(index, 2) * 8,
    length: 2.2,
    width: 0.55,
    angle: getNoise(index, 3) * 0.6 - 0.3,
    elevation: getNoise(index, 4) * 1.2 - 0.8,
    column: 0,
    row: 0,
  }));
  return {
    width: 8,
    height: 8,
    columnCount: 1,
    rowCount: 1,
    isOpenwork: false,
    strands,
  };
}

export const TEXTURES = {
  stockinette: createKnitTexture(['v']),
  ribbing: createKnitTexture(['vv.']),
  garter: createKnitTexture(['-', '.']),
  moss: createKnitTexture(['v-', 'v-', '-v', '-v']),
  basketweave: createKnitTexture([
    ...Array(5).fill('vvvv....'),
    ...Array(5).fill('....vvvv'),
  ]),
  lace: createKnitTexture([
    'vvv/o<vv',
    'vv/ovo<v',
    'v/ovvvo<',
    '/ovvvvvo',
    'o<vvvvv/',
    'vo<vvv/o',
    'vvo<v/ov',
    'vvvovovv',
  ]),
  cables: createCableTexture(),
  singleCrochet: createSingleCrochetTexture(),
  doubleCrochet: createCrochetTexture(1, 1, createDoubleCrochet(0, 0, 0.5, 1)),
  ripple: createRippleTexture(),
  shells: createShellTexture(),
  granny: createGrannyTexture(),
  pile: createPileTexture(),
} satisfies Record<string, Texture>;

export type TextureName = keyof typeof TEXTURES;

export const CROCHET_TEXTURES: TextureName[] = [
  'singleCrochet',
  'doubleCrochet',
  'ripple',
  'shells',
  'granny',
];
