import { coversLength } from '../yarn/length.ts';

export interface YarnQuantity {
  yardsPerSkein: number;
  skeins: number;
}

export interface YarnUsage {
  stashYarnId?: string | null;
  yardsNeeded: number;
}

/** Unrounded. Compare the result with `coversLength`. */
export function getTotalYards(yarn: YarnQuantity): number {
  return yarn.yardsPerSkein * yarn.skeins;
}

/** The length that no notebook entry has set aside. */
export function getFreeYards(
  yarn: YarnQuantity & { reservedYards: number },
): number {
  const totalYards = getTotalYards(yarn);
  return coversLength(yarn.reservedYards, totalYards)
    ? 0
    : totalYards - yarn.reservedYards;
}

export function isUsedUp(yarn: Pick<YarnQuantity, 'skeins'>): boolean {
  return yarn.skeins === 0;
}

/** Unrounded: 80 g of a 113 g, 420 yd skein is 297 yd, but 0.71 skeins would be 298. */
export function convertGramsToSkeins(
  grams: number,
  gramsPerSkein: number,
): number {
  return grams / gramsPerSkein;
}

/** A project may list one stash yarn more than once. */
export function sumUsedYards(
  usages: readonly YarnUsage[],
  stashYarnId: string,
): number {
  return usages
    .filter(usage => usage.stashYarnId === stashYarnId)
    .reduce((sum, usage) => sum + usage.yardsNeeded, 0);
}

/** Returns exactly 0 when `usedYards` covers the yarn, so float error leaves no remnant. */
export function getRemainingSkeins(
  yarn: YarnQuantity,
  usedYards: number,
): number {
  const totalYards = getTotalYards(yarn);
  return coversLength(usedYards, totalYards)
    ? 0
    : (totalYards - usedYards) / yarn.yardsPerSkein;
}
