import { convertToCentiyards } from '../yarn/length.ts';
import type { YarnWeight } from '../yarn/weights.ts';

export const MAX_PALETTE_COLORS = 5;

interface YarnEntry {
  weight: YarnWeight;
  colorHex: string;
  yardsNeeded: number;
  heldTogether?: boolean;
}

/** Entries of equal length keep their order. */
function sortLongestFirst(yarns: readonly YarnEntry[]): YarnEntry[] {
  return [...yarns].sort(
    (first, second) =>
      convertToCentiyards(second.yardsNeeded) -
      convertToCentiyards(first.yardsNeeded),
  );
}

/**
 * The weight with the most length in all, or the first of several such. Yarns held together count as one yarn of
 * `heldWeight`, of which each is one of two strands. `yarns` must not be empty.
 */
export function getMainWeight(
  yarns: readonly YarnEntry[],
  heldWeight?: YarnWeight | null,
): YarnWeight {
  const lengths = new Map<YarnWeight, number>();
  for (const yarn of yarns) {
    const isHeld = heldWeight && yarn.heldTogether;
    const weight = isHeld ? heldWeight : yarn.weight;
    const length = convertToCentiyards(yarn.yardsNeeded) / (isHeld ? 2 : 1);
    lengths.set(weight, (lengths.get(weight) ?? 0) + length);
  }
  return [...lengths].sort(([, first], [, second]) => second - first)[0][0];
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
