import { convertToCentiyards } from '../yarn/length.ts';
import type { YarnWeight } from '../yarn/weights.ts';

export const MAX_PALETTE_COLORS = 5;

interface YarnEntry {
  weight: YarnWeight;
  colorHex: string;
  yardsNeeded: number;
}

/** Entries of equal length keep their order. */
function sortLongestFirst(yarns: readonly YarnEntry[]): YarnEntry[] {
  return [...yarns].sort(
    (first, second) =>
      convertToCentiyards(second.yardsNeeded) -
      convertToCentiyards(first.yardsNeeded),
  );
}

/** The weight of the longest entry. `yarns` must not be empty. */
export function getMainWeight(yarns: readonly YarnEntry[]): YarnWeight {
  return sortLongestFirst(yarns)[0].weight;
}

/** The distinct colors of the longest entries. */
export function getPalette(yarns: readonly YarnEntry[]): string[] {
  const colors = new Set(sortLongestFirst(yarns).map(yarn => yarn.colorHex));
  return [...colors].slice(0, MAX_PALETTE_COLORS);
}

/** The sum of the entries, to a hundredth of a yard. */
export function getTotalYards(yarns: readonly YarnEntry[]): number {
  return (
    convertToCentiyards(
      yarns.reduce((sum, yarn) => sum + yarn.yardsNeeded, 0),
    ) / 100
  );
}
