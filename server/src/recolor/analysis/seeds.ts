import {
  getSquaredDistance,
  TEXTURE_INDEX,
  type CellGrid,
  type Features,
} from './features.ts';
import { fitMixture, getLogDensity } from './mixture.ts';
import { createPlane, getQuantile, listIndexes, type Plane } from './planes.ts';

export interface YarnColor {
  features: Features;
  /** Of the project's whole length. */
  share: number;
}

/** The cells that most probably show each yarn, and the background. */
export interface Seeds {
  yarnIndexLists: number[][];
  backgroundIndexes: number[];
}

const BORDER_FRACTION = 0.03;
const YARN_SEED_FRACTION = 0.1;
const BACKGROUND_SEED_FRACTION = 0.35;

/** Log-odds that a cell is knitting, judged only by its being central and textured. */
export function computePrior(grid: CellGrid): Plane {
  const textures = grid.cells.map(cell => cell[TEXTURE_INDEX]);
  const middleTexture =
    (getQuantile(textures, 0.1) + getQuantile(textures, 0.9)) / 2;
  return createPlane(grid, (index, x, y) => {
    const squaredRadius =
      ((2 * x) / grid.width - 1) ** 2 + ((2 * y) / grid.height - 1) ** 2;
    return 1 - 2 * squaredRadius + 3 * (textures[index] - middleTexture);
  });
}

export function listBorderIndexes(grid: CellGrid): number[] {
  const { width, height } = grid;
  const edgeDistances = createPlane(grid, (_index, x, y) =>
    Math.min(
      x / width,
      y / height,
      (width - 1 - x) / width,
      (height - 1 - y) / height,
    ),
  );
  return listIndexes(edgeDistances, distance => distance < BORDER_FRACTION);
}

export function findSeeds(
  grid: CellGrid,
  prior: Plane,
  yarns: YarnColor[],
): Seeds {
  const { cells } = grid;
  const borderIndexes = listBorderIndexes(grid);
  const border = fitMixture(cells, borderIndexes, 6);
  const baseScores = prior.map(
    (value, index) =>
      value - 0.4 * Math.max(getLogDensity(border, cells[index]), -2),
  );
  const yarnScores = yarns.map(({ features }) =>
    baseScores.map(
      (score, index) =>
        score - 9 * Math.sqrt(getSquaredDistance(cells[index], features)),
    ),
  );

  const yarnIndexLists = yarnScores.map((scores, yarnIndex) => {
    const minScore = getQuantile(
      scores,
      1 - YARN_SEED_FRACTION * yarns[yarnIndex].share,
    );
    return listIndexes(scores, score => score >= minScore);
  });
  const bestScores = prior.map((_value, index) =>
    Math.max(...yarnScores.map(scores => scores[index])),
  );
  const maxScore = getQuantile(bestScores, BACKGROUND_SEED_FRACTION);
  return {
    yarnIndexLists,
    backgroundIndexes: [
      ...borderIndexes,
      ...listIndexes(bestScores, score => score < maxScore),
    ],
  };
}
