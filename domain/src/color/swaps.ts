import { isUsedUp } from '../stash/quantity.ts';
import type { StashYarn } from '../stash/records.ts';
import { CLOSE_MATCH_DELTA_E } from './distance.ts';
import { NAMED_COLORS, type NamedColor } from './names.ts';
import { rankByColor, type ColorMatch } from './nearest.ts';
import { MAX_EXTRACTED_COLORS } from './palette.ts';

const MAX_SWAP_RESULTS = 10;

export function findNearestYarns(
  yarns: readonly StashYarn[],
  targetHex: string,
): ColorMatch<StashYarn>[] {
  const availableYarns = yarns.filter(yarn => !isUsedUp(yarn));
  return rankByColor(availableYarns, targetHex, yarn => yarn.colorHex).slice(
    0,
    MAX_SWAP_RESULTS,
  );
}

export function findNearestNamedColors(
  targetHex: string,
): ColorMatch<NamedColor>[] {
  return rankByColor(NAMED_COLORS, targetHex, color => color.hex).slice(
    0,
    MAX_SWAP_RESULTS,
  );
}

/** Puts `hex` into `palette`, in place of a close match or, if the palette is full, of its last color. */
export function includeColor(
  palette: readonly string[],
  hex: string,
): string[] {
  const [nearest] = rankByColor(palette, hex, color => color);
  return nearest && nearest.deltaE <= CLOSE_MATCH_DELTA_E
    ? palette.map(color => (color === nearest.item ? hex : color))
    : [...palette.slice(0, MAX_EXTRACTED_COLORS - 1), hex];
}
