import { CROCHET_TEXTURES } from './crochet-textures.ts';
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

const ROW_HEIGHT = 0.75;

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
  ...CROCHET_TEXTURES,
  pile: createPileTexture(),
} satisfies Record<string, Texture>;

export type TextureName = keyof typeof TEXTURES;
