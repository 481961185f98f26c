import { coversLength } from '../yarn/length.ts';
import { getStrandCount } from '../yarn/strands.ts';
import { sumYards } from './allocation.ts';
import { groupByLabel, type LabeledYarn } from './labels.ts';
import { getColorCost, getWarningCost } from './preferences.ts';
import {
  createNeed,
  listAllSupplies,
  type Inventory,
  type NeededYarn,
} from './supplies.ts';

/** Best first. */
const OPTION_FITS = [
  'enough',
  'mixed_lots',
  'held_double',
  'short',
  'other_weight',
] as const;
export type OptionFit = (typeof OPTION_FITS)[number];

/** One dye lot of the stash, as a substitute for one of a project's yarns. */
export interface YarnOption<Yarn extends LabeledYarn> {
  /** The lot's longest entry. */
  yarn: Yarn;
  entryCount: number;
  lotYards: number;
  strandCount: 1 | 2 | null;
  neededYards: number;
  fit: OptionFit;
}

export function isUsable({ fit }: YarnOption<LabeledYarn>): boolean {
  return fit !== 'short' && fit !== 'other_weight';
}

function getFit(
  { strandCount, lotYards, neededYards }: Omit<YarnOption<LabeledYarn>, 'fit'>,
  colorwayYards: number,
): OptionFit {
  if (strandCount === null) {
    return 'other_weight';
  }
  if (coversLength(lotYards, neededYards)) {
    return strandCount === 1 ? 'enough' : 'held_double';
  }
  return coversLength(colorwayYards, neededYards) ? 'mixed_lots' : 'short';
}

/** Every dye lot of the stash, by fit. Within a fit, like fibers and solid colors come first, then near colors. */
export function listYarnOptions<Yarn extends LabeledYarn>(
  inventory: Inventory<Yarn>,
  projectYarn: NeededYarn,
): YarnOption<Yarn>[] {
  const need = createNeed(projectYarn);
  const colorways = groupByLabel(listAllSupplies(inventory), 'colorway');
  return [...colorways.values()]
    .flatMap(colorway => {
      const colorwayYards = sumYards(colorway);
      return [...groupByLabel(colorway, 'lot').values()].map(lot => {
        const [longest] = lot;
        const strandCount = getStrandCount(longest.yarn.weight, need.weight);
        const option = {
          yarn: longest.yarn,
          entryCount: lot.length,
          lotYards: sumYards(lot),
          strandCount,
          neededYards: projectYarn.yardsNeeded * (strandCount ?? 1),
        };
        const fit = getFit(option, colorwayYards);
        return {
          option: { ...option, fit },
          rank: OPTION_FITS.indexOf(fit),
          cost: getWarningCost(longest, need) + getColorCost(longest, need),
        };
      });
    })
    .sort(
      (first, second) => first.rank - second.rank || first.cost - second.cost,
    )
    .map(({ option }) => option);
}
