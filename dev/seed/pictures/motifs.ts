import { getNoise, wrapValue } from './noise.ts';
import { GRANNY_ROUND_COUNT } from './crochet-textures.ts';

/** Gives the index of the color for a chart cell. Index 0 is the main color. */
export type Motif = (column: number, row: number, colorCount: number) => number;

/** Digits are contrast colors, which repeat when the project has fewer; `.` is the main color. Each line repeats at its own length. */
function createChartMotif(chart: string): Motif {
  const lines = chart.trim().split(/\s+/);
  return (column, row, colorCount) => {
    const line = lines[wrapValue(row, lines.length)];
    const symbol =
      line[wrapValue(column + Math.floor(line.length / 2), line.length)];
    return symbol === '.' ? 0 : 1 + ((Number(symbol) - 1) % (colorCount - 1));
  };
}

function createStripeMotif(rowsPerStripe: number): Motif {
  return (_column, row, colorCount) =>
    wrapValue(Math.floor(row / rowsPerStripe), colorCount);
}

const STAR_CHART = `
  1....1...1.... .....11.11.... .....11.11.... ..111.1.1.111. ...111.2.111.. 1.....222..... ...111.2.111..
  ..111.1.1.111. .....11.11.... .....11.11.... 1....1...1....`;

const TREE_CHART = `
  .....1.... ....111... ...11111.. .....1.... ...11111.. ..1111111. ....111... ..1111111. .111111111 .....2.... .....2....`;

export const MOTIFS = {
  solid: () => 0,
  rowStripes: createStripeMotif(1),
  narrowStripes: createStripeMotif(2),
  stripes: createStripeMotif(5),
  colorBlocks: createStripeMotif(20),
  breton: createChartMotif('. . . . . 1 1'),
  flecks: createChartMotif('1... . . ..2. . .'),
  lattice: createChartMotif(
    '1...2... .1.....1 ..1...1. ...1.1.. 2...1... ...1.1.. ..1...1. .1.....1',
  ),
  hearts: createChartMotif(
    '. ..11.11. .1111111 .1111111 ..11111. ...111.. ....1... . . 2... .2.2 2... .',
  ),
  stars: createChartMotif(
    `. 2. . 1 . ${STAR_CHART} . 1 . 2... 22.2 2... . 1. .1 .`,
  ),
  trees: createChartMotif(
    `. 2 2. . 1... . ${TREE_CHART} 1 . 22.. .22. ..22 . 1 . ..1.`,
  ),
  peaks: createChartMotif(`
    1 1 1112 1 2111 1 11112111 11122211 11222221 12223222 22233322 22333332 23333333 3 3331 3
    .3333333 ..33333. ...333.. 1...3... . ....1... . 1....... . .`),
  fairIsle: createChartMotif(`
    . 2. .2 . 1 11131111 11333111 13323311 33222331 13323311 11333111 11131111 1 . 2. .2 . . 3... .3.3 ..3. .`),
  chevron: (column, row, colorCount) =>
    wrapValue(
      Math.floor((row + Math.abs(wrapValue(column, 16) - 8)) / 5),
      colorCount,
    ),
  gingham: (column, row, colorCount) =>
    [1, 0, 2 % colorCount][
      wrapValue(Math.floor(column / 4), 2) + wrapValue(Math.floor(row / 5), 2)
    ],
  fade: (column, row, colorCount) =>
    Math.min(
      colorCount - 1,
      Math.max(
        0,
        Math.floor((row + 12 * getNoise(column, row) - 6) / (54 / colorCount)),
      ),
    ),
  grannyRounds: (column, row, colorCount) => {
    const round = wrapValue(row, GRANNY_ROUND_COUNT);
    const squareRow = Math.floor(row / GRANNY_ROUND_COUNT);
    return round === GRANNY_ROUND_COUNT - 1
      ? 0
      : 1 + wrapValue(column + 2 * squareRow + round, colorCount - 1);
  },
} satisfies Record<string, Motif>;

export type MotifName = keyof typeof MOTIFS;
