import {
  convertHexToLab,
  getDeltaE,
  SIMILAR_DELTA_E,
  type Lab,
} from '../color/distance.ts';
import { getFreeYards } from '../stash/quantity.ts';
import type { StashYarn } from '../stash/records.ts';
import { coversLength } from '../yarn/length.ts';
import {
  getColorPairKey,
  type ContrastLevel,
  type KalSupplies,
  type KalYarn,
} from './supplies.ts';

export type KitYarn = Pick<
  StashYarn,
  'id' | 'weight' | 'colorHex' | 'yardsPerSkein' | 'skeins' | 'reservedYards'
>;

/** One yarn for each of the KAL's colors, in order. Null where the stash has none that fits. */
export type Kit<Yarn> = (Yarn | null)[];

export const MAX_KIT_COUNT = 4;

/** Bounds the search for each kit, which is exponential in the number of colors. */
const MAX_SEARCH_STEPS = 100_000;
/** Colorwork reads by lightness, as in a black-and-white photo, so a change of hue alone is not enough. */
const HIGH_LIGHTNESS_DIFFERENCE = 35;
const LOW_LIGHTNESS_DIFFERENCE = 15;
/** Below this, two yarns are the same color to the eye. */
const DISTINCT_DELTA_E = 5;

interface Candidate<Yarn> {
  yarn: Yarn;
  lab: Lab;
}

/** Without a `level`, the two need only be different colors. */
export function meetsContrast(
  first: Lab,
  second: Lab,
  level?: ContrastLevel,
): boolean {
  const lightnessDifference = Math.abs(first.l - second.l);
  const deltaE = getDeltaE(first, second);
  switch (level) {
    case 'high':
      return lightnessDifference >= HIGH_LIGHTNESS_DIFFERENCE;
    case 'medium':
      return deltaE > SIMILAR_DELTA_E;
    case 'low':
      return (
        lightnessDifference <= LOW_LIGHTNESS_DIFFERENCE &&
        deltaE >= DISTINCT_DELTA_E
      );
    default:
      return deltaE >= DISTINCT_DELTA_E;
  }
}

/** The yarns of the right weight with enough length that is not set aside, shortest first. */
export function listFittingYarns<Yarn extends KitYarn>(
  need: KalYarn,
  stash: readonly Yarn[],
): Yarn[] {
  return stash
    .filter(
      yarn =>
        yarn.weight === need.weight &&
        coversLength(getFreeYards(yarn), need.yardsNeeded),
    )
    .sort((first, second) => getFreeYards(first) - getFreeYards(second));
}

function countYarns(kit: Kit<unknown>): number {
  return kit.filter(Boolean).length;
}

/** A depth-first search for the assignment that fills the most colors. `levels[a][b]` is the contrast asked of a pair. */
function findFullestKit<Yarn>(
  candidatesByColor: Candidate<Yarn>[][],
  levels: (ContrastLevel | undefined)[][],
): Kit<Yarn> {
  let best: Kit<Candidate<Yarn>> = [];
  let stepCount = 0;

  function extendKit(chosen: Kit<Candidate<Yarn>>): void {
    const index = chosen.length;
    if (countYarns(chosen) > countYarns(best)) {
      best = chosen;
    }
    const maxCount =
      countYarns(chosen) +
      candidatesByColor.slice(index).filter(list => list.length > 0).length;
    const canImprove = () =>
      stepCount++ < MAX_SEARCH_STEPS && maxCount > countYarns(best);
    for (const candidate of candidatesByColor[index] ?? []) {
      if (!canImprove()) {
        return;
      }
      if (
        chosen.every(
          (other, otherIndex) =>
            !other ||
            meetsContrast(candidate.lab, other.lab, levels[index][otherIndex]),
        )
      ) {
        extendKit([...chosen, candidate]);
      }
    }
    if (canImprove()) {
      extendKit([...chosen, null]);
    }
  }

  extendKit([]);
  return candidatesByColor.map((_list, index) => best[index]?.yarn ?? null);
}

/** Proposes the fullest kits that the stash allows. Each prefers yarns that no earlier one uses. */
export function proposeKits<Yarn extends KitYarn>(
  { yarns: needs, contrasts }: Pick<KalSupplies, 'yarns' | 'contrasts'>,
  stash: readonly Yarn[],
): Kit<Yarn>[] {
  const levelsByPair = new Map(
    contrasts.map(contrast => [getColorPairKey(contrast), contrast.level]),
  );
  const levels = needs.map((_first, firstIndex) =>
    needs.map((_second, secondIndex) =>
      levelsByPair.get(getColorPairKey({ firstIndex, secondIndex })),
    ),
  );
  const candidatesByColor = needs.map(need =>
    listFittingYarns(need, stash).flatMap(yarn =>
      yarn.colorHex ? { yarn, lab: convertHexToLab(yarn.colorHex) } : [],
    ),
  );
  const kits: Kit<Yarn>[] = [];
  while (kits.length < MAX_KIT_COUNT) {
    const usedYarns = new Set([null, ...kits.flat()]);
    const unusedFirst = candidatesByColor.map(list =>
      [...list].sort(
        (first, second) =>
          Number(usedYarns.has(first.yarn)) -
          Number(usedYarns.has(second.yarn)),
      ),
    );
    const kit = findFullestKit(unusedFirst, levels);
    if (kit.every(yarn => usedYarns.has(yarn))) {
      break;
    }
    kits.push(kit);
  }
  return kits.sort((first, second) => countYarns(second) - countYarns(first));
}
